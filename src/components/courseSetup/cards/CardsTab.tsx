import {
  type CourseProblem,
  type Gender,
  getCardRating,
  getTeeCard,
  listNines,
  setCardRating,
  setHasWomensCard,
} from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import {
  Button,
  Card,
  EmptyView,
  FilterChip,
  Row,
  SectionHeading,
  SegmentedChoice,
  TileGrid,
  useConfirm,
  useToast,
} from '@/components/common';
import { useDistanceUnit } from '@/hooks/account/usePreferences';

import { getNineTitle } from '../courseWording';
import ProblemNotice from '../problems/ProblemNotice';
import { getProblemView } from '../setupTabs';
import type { CourseForm } from '../useCourseForm';
import CardGrid from './CardGrid';
import { applyCellEdit, listCardRows } from './cardRows';
import PasteCardDialog from './PasteCardDialog';
import RatingFields from './RatingFields';

interface CardsTabProps {
  form: CourseForm;
  problems: CourseProblem[];
}

const GENDER_OPTIONS = [
  { value: 'men', label: 'Men' },
  { value: 'women', label: 'Women' },
] as const;

export default function CardsTab({
  form: { draft, editDraft },
  problems,
}: CardsTabProps): ReactElement | null {
  const unit = useDistanceUnit();
  const confirm = useConfirm();
  const showToast = useToast();
  const [selectedId, setSelectedId] = useState<string>();
  const [gender, setGender] = useState<Gender>('men');
  const [isPasting, setIsPasting] = useState(false);
  const teeSet = draft.teeSets.find(({ id }) => id === selectedId) ?? draft.teeSets[0];
  if (!teeSet) return null;

  const key = { teeSetId: teeSet.id, gender };
  const nineIndexes = [...listNines(draft).keys()];
  const rows = listCardRows(draft, key, unit);
  const addWomensCard = (): void =>
    editDraft((course) => setHasWomensCard(course, key.teeSetId, true));

  async function removeWomensCard(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove the women’s card?',
      message: 'Women then play these tees with the men’s pars and rating.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) editDraft((course) => setHasWomensCard(course, key.teeSetId, false));
  }

  const content = getTeeCard(draft, key) ? (
    <Card
      key={`${teeSet.id} ${gender}`}
      title={`${teeSet.name} tees, ${gender}`}
      subtitle="Grey values come from the first card and the map. Paste a row into its first cell."
      trailing={
        gender === 'women' && (
          <Button label="Remove card" variant="text" onPress={removeWomensCard} />
        )
      }
    >
      {nineIndexes.map((nineIndex) => (
        <CardGrid
          key={nineIndex}
          title={getNineTitle(draft, nineIndex)}
          nineIndex={nineIndex}
          rows={rows}
          onEdit={(edit) => editDraft((course) => applyCellEdit(course, key, edit, unit))}
        />
      ))}
      <TileGrid minTileWidth={260}>
        {[null, ...(nineIndexes.length > 1 ? nineIndexes : [])].map((nineIndex) => (
          <RatingFields
            key={String(nineIndex)}
            title={
              nineIndex === null ? `All ${draft.holeCount} holes` : getNineTitle(draft, nineIndex)
            }
            rating={getCardRating(draft, key, nineIndex)}
            onChange={(changes) =>
              editDraft((course) => setCardRating(course, key, nineIndex, changes))
            }
          />
        ))}
      </TileGrid>
    </Card>
  ) : (
    <EmptyView
      illustration="scorecard"
      title={`No women’s card for the ${teeSet.name} tees`}
      message="Women who play these tees get the men’s pars and rating, so their handicaps can be too low."
      action={{ label: 'Add a women’s card', icon: 'plus', onPress: addWomensCard }}
    />
  );

  return (
    <>
      <SectionHeading
        title="Cards"
        subtitle="Rating and slope are optional. They turn a handicap into strokes."
        trailing={
          <Button
            label="Paste a card"
            icon="content-copy"
            variant="tonal"
            onPress={() => setIsPasting(true)}
          />
        }
      />
      <Row wrap justify="space-between">
        <Row wrap gap="md" role="group" aria-label="Tee set">
          {draft.teeSets.map(({ id, name }) => (
            <FilterChip
              key={id}
              label={name}
              isSelected={id === teeSet.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </Row>
        <SegmentedChoice
          label="Card"
          options={GENDER_OPTIONS}
          value={gender}
          onChange={setGender}
        />
      </Row>
      <ProblemNotice
        problems={problems.filter((problem) => getProblemView(problem).tab === 'cards')}
      />
      {content}
      {isPasting && (
        <PasteCardDialog
          course={draft}
          onApply={(course) => {
            editDraft(() => course);
            setIsPasting(false);
            showToast('Pasted. Check the cards, then save.');
          }}
          onDismiss={() => setIsPasting(false)}
        />
      )}
    </>
  );
}
