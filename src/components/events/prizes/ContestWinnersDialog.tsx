import { getHoleLabel, isActiveParticipant } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { ContestResult, EventHeader, StartSheet } from '@/api/generated';
import { Column, combineQueries, Dialog, QueryView, SkeletonList, Text } from '@/components/common';
import { FormError, Select } from '@/components/forms';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { useContests, useSetContestWinner } from '@/hooks/events/usePrizes';
import { useStartSheet } from '@/hooks/events/useStartSheet';
import { compareNames, formatContestDistance, formatCount, formatHoleName } from '@/utils';

import { listParticipants } from '../flights/startSheet';
import { formatContest } from '../wording';

interface ContestWinnersDialogProps {
  event: EventHeader;
  onDismiss: () => void;
}

export default function ContestWinnersDialog({
  event,
  onDismiss,
}: ContestWinnersDialogProps): ReactElement {
  const unit = useDistanceUnit();
  const query = combineQueries(useContests(event.id), useStartSheet(event.id));
  const { mutate, error } = useSetContestWinner(event.id);

  function renderContest(contest: ContestResult, sheet: StartSheet): ReactElement {
    const { holeNumber, type, entries, winner } = contest;
    const formatMark = (meters: number | null): string =>
      formatContestDistance(type, meters ?? 0, unit);
    const participants = listParticipants(sheet).sort(compareNames);
    const entrants = entries.flatMap(({ participantId, distanceMeters }) => ({
      value: participantId,
      label: participants.find(({ id }) => id === participantId)?.name ?? '',
      description: formatMark(distanceMeters),
    }));
    const others = participants
      .filter(
        (participant) =>
          isActiveParticipant(participant) &&
          entries.every(({ participantId }) => participantId !== participant.id),
      )
      .map(({ id, name }) => ({ value: id, label: name }));
    const [best] = entries;

    return (
      <Column key={holeNumber} gap="sm">
        <Text variant="titleMedium" headingLevel={3}>
          {formatContest(contest, event)}
        </Text>
        <Select<string | null>
          label={`Winner on ${formatHoleName(getHoleLabel(event, holeNumber))}`}
          options={[{ value: null, label: 'Not confirmed' }, ...entrants, ...others]}
          value={winner?.participantId ?? null}
          hint={
            best
              ? `Best of ${formatCount(entries.length, 'entry', 'entries')}: ${best.name}, ${formatMark(best.distanceMeters)}`
              : 'Nobody has entered a distance.'
          }
          onChange={(participantId) => mutate({ holeNumber, participantId })}
        />
      </Column>
    );
  }

  return (
    <Dialog
      title="Contest winners"
      description="Check each against its marker on the course, then choose the winner."
      maxWidth={520}
      onDismiss={onDismiss}
      notice={Boolean(error) && <FormError error={error} />}
    >
      <QueryView query={query} skeleton={<SkeletonList variant="rows" count={2} />}>
        {([contests, sheet]) => contests.map((contest) => renderContest(contest, sheet))}
      </QueryView>
    </Dialog>
  );
}
