import type { CourseDraft, Gender, Rating, TeeCard, TeeSet } from '../types.ts';

export type CardRowName = 'length' | 'par' | 'strokeIndex';

export interface CardKey {
  teeSetId: string;
  gender: Gender;
}

const NO_RATING: Rating = { courseRating: null, slope: null };
const CARD_FIELDS = { par: 'pars', strokeIndex: 'strokeIndexes' } as const;

function updateTeeSet(
  course: CourseDraft,
  teeSetId: string,
  update: (teeSet: TeeSet) => Partial<TeeSet>,
): CourseDraft {
  const teeSets = course.teeSets.map((teeSet) =>
    teeSet.id === teeSetId ? { ...teeSet, ...update(teeSet) } : teeSet,
  );
  return { ...course, teeSets };
}

/** Adds the women's card where it is missing. */
function updateCard(
  course: CourseDraft,
  { teeSetId, gender }: CardKey,
  update: (card: TeeCard) => Partial<TeeCard>,
): CourseDraft {
  return updateTeeSet(course, teeSetId, (teeSet) => {
    if (gender === 'men') return update(teeSet);
    const card = teeSet.womensCard ?? NO_RATING;
    return { womensCard: { ...card, ...update(card) } };
  });
}

export function getTeeCard(
  { teeSets }: CourseDraft,
  { teeSetId, gender }: CardKey,
): TeeCard | null {
  const teeSet = teeSets.find(({ id }) => id === teeSetId);
  return (gender === 'men' ? teeSet : teeSet?.womensCard) ?? null;
}

/** The first tee set's men's card holds the holes' own values, which the other cards inherit. */
function isMainCard({ teeSets }: CourseDraft, { teeSetId, gender }: CardKey): boolean {
  return gender === 'men' && teeSets[0]?.id === teeSetId;
}

/** One value for each hole: null where it is missing or inherited. Lengths are in metres. */
export function getCardRow(
  course: CourseDraft,
  key: CardKey,
  rowName: CardRowName,
): (number | null)[] {
  const lengths = course.teeSets.find(({ id }) => id === key.teeSetId)?.lengthsMeters;
  return course.holes.map((hole, index) => {
    if (rowName === 'length') return lengths?.[index] ?? null;
    const ownValue = getTeeCard(course, key)?.[CARD_FIELDS[rowName]]?.[index];
    return ownValue ?? (isMainCard(course, key) ? hole[rowName] : null);
  });
}

/** Writes `values` along the row from `firstIndex`, and drops those past the last hole. */
export function setCardValues(
  course: CourseDraft,
  key: CardKey,
  rowName: CardRowName,
  values: readonly (number | null)[],
  firstIndex = 0,
): CourseDraft {
  const row = getCardRow(course, key, rowName).map((value, index) => {
    const newValue = values[index - firstIndex];
    return newValue === undefined ? value : newValue;
  });
  if (rowName === 'length')
    return updateTeeSet(course, key.teeSetId, () => ({ lengthsMeters: row }));
  if (!isMainCard(course, key))
    return updateCard(course, key, () => ({ [CARD_FIELDS[rowName]]: row }));

  const holes = course.holes.map((hole, index) => ({ ...hole, [rowName]: row[index] }));
  return updateCard({ ...course, holes }, key, () => ({ [CARD_FIELDS[rowName]]: [] }));
}

/** A null `nineIndex` selects the rating of the whole course. */
export function getCardRating(course: CourseDraft, key: CardKey, nineIndex: number | null): Rating {
  const card = getTeeCard(course, key);
  const { courseRating, slope } =
    (nineIndex === null ? card : card?.nineRatings?.[nineIndex]) ?? NO_RATING;
  return { courseRating, slope };
}

export function setCardRating(
  course: CourseDraft,
  key: CardKey,
  nineIndex: number | null,
  changes: Partial<Rating>,
): CourseDraft {
  if (nineIndex === null) return updateCard(course, key, () => changes);
  const nineRatings = [0, 1].map((index) => ({
    ...getCardRating(course, key, index),
    ...(index === nineIndex && changes),
  }));
  return updateCard(course, key, () => ({ nineRatings }));
}

export function setHasWomensCard(
  course: CourseDraft,
  teeSetId: string,
  hasCard: boolean,
): CourseDraft {
  return updateTeeSet(course, teeSetId, ({ womensCard }) => ({
    womensCard: hasCard ? (womensCard ?? NO_RATING) : null,
  }));
}
