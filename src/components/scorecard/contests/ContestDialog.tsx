import { scoreFieldsSchema } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { ScorecardContest } from '@/api/generated';
import { Notice } from '@/components/common';
import { FormDialog, NumberField } from '@/components/forms';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { CONTEST_NAMES, getContestUnit } from '@/utils';

import type { PlayerScore } from '../playerColumns';

interface ContestDialogProps {
  flightId: string;
  contest: ScorecardContest;
  players: PlayerScore[];
  onDismiss: () => void;
}

const CONDITIONS = {
  nearest_pin: 'Measure from the hole to a tee shot that stopped on the green.',
  longest_drive: 'Enter the length of a drive that stopped on the fairway.',
};

const distancesSchema = z.object({
  distances: z.array(scoreFieldsSchema.shape.contestMeters.unwrap()),
});

export function getContestMeters({ card, score }: PlayerScore): number | null {
  return (
    card.entries.find(({ holeNumber }) => holeNumber === score.holeNumber)?.contestMeters ?? null
  );
}

/** An entry is part of the hole's score, so it needs no signal. */
export default function ContestDialog({
  flightId,
  contest: { type, holeNumber },
  players: allPlayers,
  onDismiss,
}: ContestDialogProps): ReactElement {
  const { saveScore } = useFlightActions();
  const unit = getContestUnit(type, useDistanceUnit());
  // The fields are by index, so a change of players while typing must not shift them.
  const [players] = useState(() => allPlayers.filter(({ score }) => !score.isLocked));
  const savedDistances = players
    .map(getContestMeters)
    .map((meters) => meters && round(meters / unit.meters, 2));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(distancesSchema),
    defaultValues: { distances: savedDistances },
  });

  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn: async ({ distances }: z.infer<typeof distancesSchema>) => {
      for (const [index, { card }] of players.entries()) {
        const distance = distances[index] ?? null;
        if (distance !== savedDistances[index])
          await saveScore(flightId, card, holeNumber, {
            contestMeters: distance && distance * unit.meters,
          });
      }
    },
    onSuccess: onDismiss,
  });

  return (
    <FormDialog
      title={CONTEST_NAMES[type]}
      description={`${CONDITIONS[type]} Leave the others blank. The organiser confirms the winner.`}
      control={control}
      error={error}
      onDismiss={onDismiss}
      action={{
        label: 'Save',
        isBusy: isPending,
        onPress: handleSubmit((values) => mutate(values)),
      }}
    >
      {players.map(({ card, label }, index) => (
        <NumberField
          key={card.roundId}
          control={control}
          name={`distances.${index}`}
          label={label}
          unit={unit.symbol}
        />
      ))}
      {players.length < allPlayers.length && (
        <Notice>For a score that the organiser corrected, tell them the distance.</Notice>
      )}
    </FormDialog>
  );
}
