import {
  CLEARED_SCORE,
  type HoleScore,
  type ScoreChanges,
  scoreChangesSchema,
} from '@fairpace/domain';
import * as z from 'zod';

interface CorrectionValues extends Pick<HoleScore, 'strokes' | 'putts' | 'penalties' | 'fairway'> {
  outcome: 'holed' | 'picked_up' | 'cleared';
}

export function getCorrectionValues({
  status,
  strokes,
  putts,
  penalties,
  fairway,
}: HoleScore): CorrectionValues {
  return {
    outcome: status === 'picked_up' ? 'picked_up' : 'holed',
    strokes: status === 'holed' ? strokes : null,
    putts,
    penalties,
    fairway,
  };
}

function toScoreChanges({ outcome, ...values }: CorrectionValues): ScoreChanges {
  if (outcome === 'cleared') return CLEARED_SCORE;
  if (outcome === 'picked_up')
    return { strokes: 'picked_up', putts: null, fairway: values.fairway };
  // Null would clear the score, so a blank field becomes a value that the schema refuses.
  return { ...values, strokes: values.strokes ?? NaN };
}

export const correctionSchema = z
  .custom<CorrectionValues>()
  .transform(toScoreChanges)
  .pipe(scoreChangesSchema);
