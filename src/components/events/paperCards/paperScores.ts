import { listHoleScores, MAX_STROKES } from '@fairpace/domain';

import type { PaperCardsRequest, PlayerCard } from '@/api/generated';

type PaperScore = PaperCardsRequest['scores'][number];

/** The text of each cell, by `getCellKey`. */
export type CellTexts = Record<string, string>;

const PICKED_UP_TEXT = 'X';

export function getCellKey(roundId: string, holeNumber: number): string {
  return `${roundId} ${holeNumber}`;
}

/** 0 and a dash are the other ways in which golfers mark a pick-up. */
export function normalizeCellText(text: string): string {
  return /^[x0-]$/i.test(text.trim()) ? PICKED_UP_TEXT : text.trim();
}

/** Null for a blank cell, and undefined for text that is no score. */
export function parseCellText(text: string): PaperScore['strokes'] | undefined {
  if (text === '') return null;
  if (text === PICKED_UP_TEXT) return 'picked_up';
  const strokes = /^\d+$/.test(text) ? Number(text) : NaN;
  return strokes >= 1 && strokes <= MAX_STROKES ? strokes : undefined;
}

/** Whether the next cell can take the focus. A 1 can still become 10 to 15. */
export function isCellComplete(text: string): boolean {
  return text !== '1' && Boolean(parseCellText(text));
}

export function getSavedTexts(cards: PlayerCard[]): CellTexts {
  const cells = cards.flatMap((card) =>
    listHoleScores(card).map(({ holeNumber, status, strokes }) => {
      const texts = {
        holed: String(strokes),
        picked_up: PICKED_UP_TEXT,
        skipped: '',
        unscored: '',
      };
      return [getCellKey(card.roundId, holeNumber), texts[status]] as const;
    }),
  );
  return Object.fromEntries(cells);
}

/** The scores of the `typedTexts` that differ from the cards. */
export function listChangedScores(cards: PlayerCard[], typedTexts: CellTexts): PaperScore[] {
  const savedTexts = getSavedTexts(cards);
  return cards.flatMap(({ roundId, holes }) =>
    holes.flatMap(({ number: holeNumber }) => {
      const key = getCellKey(roundId, holeNumber);
      const text = typedTexts[key];
      const strokes =
        text === undefined || text === savedTexts[key] ? undefined : parseCellText(text);
      return strokes === undefined ? [] : { roundId, holeNumber, strokes };
    }),
  );
}
