import type { ScoreInput } from '../progress/types.ts';
import type { ScoreEdit } from './scoreEntry.ts';

/** What a score edit tells the hole detector. Putts and other details tell it nothing new. */
export function listScoreInputs(
  holeNumber: number,
  { strokes, editedAt }: Pick<ScoreEdit, 'strokes' | 'editedAt'>,
): ScoreInput[] {
  if (strokes === undefined) return [];
  return [{ type: 'score', at: editedAt, ...(strokes && { holeNumber }) }];
}
