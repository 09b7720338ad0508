import {
  getHoleLabel,
  getScoringMethod,
  type HoleScore,
  isHolingOutRequired,
} from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { EventDetail, PlayerCard } from '@/api/generated';
import { Notice, TileGrid } from '@/components/common';
import { FormDialog, NumberField, SegmentedField } from '@/components/forms';
import { useCorrectScore, useUnlockScore } from '@/hooks/events/useLeaderboard';
import { formatHoleName } from '@/utils';

import { correctionSchema, getCorrectionValues } from './correctionForm';

interface CorrectionDialogProps {
  event: EventDetail;
  card: PlayerCard;
  score: HoleScore;
  onDismiss: () => void;
}

const OUTCOME_OPTIONS = [
  { value: 'holed', label: 'Holed out' },
  { value: 'picked_up', label: 'Picked up' },
  { value: 'cleared', label: 'No score' },
];

function describePickUp(event: EventDetail): string {
  if (getScoringMethod(event) === 'points') return 'Scores no points.';
  return isHolingOutRequired(event)
    ? 'Leaves this card without a score on the hole.'
    : 'Counts as a net double bogey.';
}

const FAIRWAY_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'hit', label: 'Hit' },
  { value: 'right', label: 'Right' },
  { value: null, label: 'Unknown' },
];

export default function CorrectionDialog({
  event,
  card,
  score,
  onDismiss,
}: CorrectionDialogProps): ReactElement {
  const { holeNumber, par } = score;
  const { mutate, isPending, error } = useCorrectScore(event.id);
  const unlock = useUnlockScore(event.id);
  const outcomeHints = {
    holed: undefined,
    picked_up: describePickUp(event),
    cleared: 'The flight can enter a score again.',
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: getCorrectionValues(score),
  });
  const outcome = useWatch({ control, name: 'outcome' });
  const submitForm = handleSubmit((changes) =>
    mutate({ ...changes, roundId: card.roundId, holeNumber }, { onSuccess: onDismiss }),
  );
  const countProps = {
    control,
    inputMode: 'numeric',
    onSubmitEditing: () => submitForm(),
  } as const;

  return (
    <FormDialog
      title={`Correct ${formatHoleName(getHoleLabel(event, holeNumber))}`}
      description={`${card.name}, par ${par}. The card records your name and the time, and the flight can no longer change this score.`}
      control={control}
      error={error ?? unlock.error}
      onDismiss={onDismiss}
      action={{ label: 'Save correction', isBusy: isPending, onPress: submitForm }}
    >
      {score.isLocked && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          action={{
            label: 'Unlock',
            isBusy: unlock.isPending,
            onPress: () =>
              unlock.mutate({ roundId: card.roundId, holeNumber }, { onSuccess: onDismiss }),
          }}
        >
          Unlock this score to let the flight change it.
        </Notice>
      )}
      <SegmentedField
        control={control}
        name="outcome"
        label="Result"
        options={OUTCOME_OPTIONS}
        hint={outcomeHints[outcome]}
      />
      {outcome === 'holed' && (
        <TileGrid minTileWidth={96}>
          <NumberField {...countProps} name="strokes" label="Strokes" autoFocus />
          <NumberField {...countProps} name="putts" label="Putts" />
          <NumberField {...countProps} name="penalties" label="Penalties" />
        </TileGrid>
      )}
      {outcome !== 'cleared' && score.fairway !== 'na' && (
        <SegmentedField
          control={control}
          name="fairway"
          label="Fairway"
          options={FAIRWAY_OPTIONS}
        />
      )}
    </FormDialog>
  );
}
