import type { HoleScore } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { PlayerCard } from '@/api/generated';
import { TileGrid } from '@/components/common';
import { FormDialog, NumberField, SegmentedField } from '@/components/forms';
import { useCorrectScore } from '@/hooks/useLeaderboard';

import { correctionSchema, getCorrectionValues } from './correctionForm';

interface CorrectionDialogProps {
  eventId: string;
  card: PlayerCard;
  score: HoleScore;
  onDismiss: () => void;
}

const OUTCOME_OPTIONS = [
  { value: 'holed', label: 'Holed out' },
  { value: 'picked_up', label: 'Picked up' },
  { value: 'cleared', label: 'No score' },
];

const OUTCOME_HINTS = {
  holed: undefined,
  picked_up: 'Counts as a net double bogey.',
  cleared: 'Leaves the card incomplete.',
};

const FAIRWAY_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'hit', label: 'Hit' },
  { value: 'right', label: 'Right' },
  { value: null, label: 'Unknown' },
];

export default function CorrectionDialog({
  eventId,
  card,
  score,
  onDismiss,
}: CorrectionDialogProps): ReactElement {
  const { holeNumber, par } = score;
  const { mutate, isPending, error } = useCorrectScore(eventId);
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
      title={`Correct hole ${holeNumber}`}
      description={`${card.name}, par ${par}. The card records your name and the time, and the flight can no longer change this hole.`}
      control={control}
      error={error}
      onDismiss={onDismiss}
      action={{ label: 'Save correction', isBusy: isPending, onPress: submitForm }}
    >
      <SegmentedField
        control={control}
        name="outcome"
        label="Result"
        options={OUTCOME_OPTIONS}
        hint={OUTCOME_HINTS[outcome]}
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
