import { getScoringMethod } from '@fairpace/domain';
import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { EventDetail, IncompleteCard } from '@/api/generated';
import {
  type DataTableColumn,
  Dialog,
  Icon,
  Notice,
  QueryView,
  SkeletonList,
  useToast,
  DialogTable,
} from '@/components/common';
import { FormError } from '@/components/forms';
import { useSetEventStatus } from '@/hooks/events/useEvents';
import { useIncompleteCards, useLeaderboard } from '@/hooks/events/useLeaderboard';
import { formatCount, formatCourseHoleRanges } from '@/utils';

interface CloseEventDialogProps {
  event: EventDetail;
  onOpenCard: (participantId: string) => void;
  onDismiss: () => void;
}

function createColumns(event: EventDetail): DataTableColumn<IncompleteCard>[] {
  return [
    { title: 'Card', variant: 'titleSmall', renderCell: ({ name }) => name },
    {
      title: 'Missing',
      renderCell: ({ thru, missingHoleNumbers }) =>
        thru === 0 ? 'Every hole' : formatCourseHoleRanges(event, missingHoleNumbers),
    },
    { title: 'Open', width: 44, align: 'right', renderCell: () => <Icon name="chevron-right" /> },
  ];
}

export default function CloseEventDialog({
  event,
  onOpenCard,
  onDismiss,
}: CloseEventDialogProps): ReactElement {
  const showToast = useToast();
  const query = useIncompleteCards(event.id);
  const { mutate, isPending, error } = useSetEventStatus(event.id);
  const unconfirmedNames =
    useLeaderboard(event.id)
      .data?.rows.filter(
        (row) => row.position !== null && row.thru === row.holeCount && !row.isConfirmed,
      )
      .map(({ name }) => name) ?? [];
  const hasIncompleteCards = Boolean(query.data?.length);

  function handleClosed(): void {
    onDismiss();
    showToast('Event closed. The result is final.');
  }

  return (
    <Dialog
      title={`Close ${event.name}?`}
      description="Closing locks the scores and shows everyone the result. You can reopen the event later."
      maxWidth={560}
      onDismiss={onDismiss}
      notice={Boolean(error) && <FormError error={error} />}
      action={{
        label: hasIncompleteCards ? 'Close anyway' : 'Close event',
        isBusy: isPending,
        isDisabled: !query.data,
        onPress: () =>
          mutate(
            { status: 'closed', acceptIncompleteCards: hasIncompleteCards },
            { onSuccess: handleClosed },
          ),
      }}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList variant="rows" count={2} />}
        isEmpty={(cards) => cards.length === 0}
        empty={<Notice tone="ok">Every card is complete.</Notice>}
      >
        {(cards) => (
          <>
            <Notice tone="warning" title={formatCount(cards.length, 'incomplete card')}>
              {getScoringMethod(event) === 'points'
                ? 'A hole without a score gives no points.'
                : 'An incomplete card is not ranked.'}{' '}
              Open a card to enter the missing scores, or to mark the player as withdrawn or a
              no-show.
            </Notice>
            <DialogTable
              label="Incomplete cards"
              columns={createColumns(event)}
              items={orderBy(cards, ['thru', 'name'], ['desc', 'asc'])}
              getKey={({ participantId }) => participantId}
              onRowPress={({ participantId }) => onOpenCard(participantId)}
            />
          </>
        )}
      </QueryView>
      {unconfirmedNames.length > 0 && (
        <Notice
          title={`${formatCount(unconfirmedNames.length, 'card')} not confirmed`}
        >{`${unconfirmedNames.join(', ')}. These cards count all the same.`}</Notice>
      )}
    </Dialog>
  );
}
