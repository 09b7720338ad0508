import { type ReactElement, useState } from 'react';

import type { EventStatus } from '@/api/generated';
import { useBreakpoint } from '@/components/common';
import { useResultsExport } from '@/hooks/events/useLeaderboard';

import ActionBar, { type Action } from '../ActionBar';
import ClubhouseLinkDialog from '../clubhouse/ClubhouseLinkDialog';
import EventStatusChip from '../EventStatusChip';
import ContestWinnersDialog from '../prizes/ContestWinnersDialog';
import PrizeSheetDialog from '../prizes/PrizeSheetDialog';
import DuplicateEventDialog from '../settings/DuplicateEventDialog';
import type { EventProps } from '../types';
import CloseEventDialog from './CloseEventDialog';
import EventCodeDialog from './EventCodeDialog';
import { useGoLiveAction } from './useGoLiveAction';

interface EventActionsProps extends EventProps {
  onOpenEvent: (eventId: string) => void;
  onOpenCard: (participantId: string) => void;
}

export default function EventActions({
  event,
  course,
  onOpenCard,
  onOpenEvent,
}: EventActionsProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const [openDialog, setOpenDialog] = useState<
    'code' | 'clubhouse' | 'close' | 'prizes' | 'contests' | 'duplicate'
  >();
  const { exportResults, isExporting } = useResultsExport(event);
  const closeDialog = (): void => setOpenDialog(undefined);

  const goLiveAction = useGoLiveAction(event);
  const closeAction: Action = { label: 'Close event', onPress: () => setOpenDialog('close') };
  const codeAction: Action = {
    label: `Event code ${event.code}`,
    icon: 'qrcode',
    onPress: () => setOpenDialog('code'),
  };
  const clubhouseAction: Action = {
    label: 'Clubhouse screen',
    icon: 'television',
    onPress: () => setOpenDialog('clubhouse'),
  };
  const exportAction: Action = {
    label: 'Export results',
    icon: 'download',
    isBusy: isExporting,
    onPress: exportResults,
  };
  const prizesAction: Action = {
    label: 'Prize sheet',
    icon: 'medal-outline',
    onPress: () => setOpenDialog('prizes'),
  };
  const contestActions: Action[] =
    event.contests.length > 0
      ? [
          {
            label: 'Contest winners',
            icon: 'flag-outline',
            onPress: () => setOpenDialog('contests'),
          },
        ]
      : [];
  const duplicateAction: Action = {
    label: 'Duplicate',
    icon: 'content-copy',
    onPress: () => setOpenDialog('duplicate'),
  };
  const actions: Record<EventStatus, Action[]> = {
    draft: [{ ...goLiveAction, variant: 'primary' }, clubhouseAction, codeAction, duplicateAction],
    live: [
      { ...closeAction, variant: 'primary' },
      clubhouseAction,
      codeAction,
      exportAction,
      ...contestActions,
      prizesAction,
      duplicateAction,
    ],
    closed: [
      { ...exportAction, variant: 'primary' },
      prizesAction,
      clubhouseAction,
      ...contestActions,
      goLiveAction,
      duplicateAction,
    ],
  };

  return (
    <>
      {!isCompact && <EventStatusChip event={event} />}
      <ActionBar
        actions={actions[event.status]}
        buttonCounts={{ compact: 0, medium: 1, expanded: 3 }}
        menuLabel="More event actions"
      />
      {openDialog === 'code' && <EventCodeDialog event={event} onDismiss={closeDialog} />}
      {openDialog === 'clubhouse' && <ClubhouseLinkDialog event={event} onDismiss={closeDialog} />}
      {openDialog === 'prizes' && <PrizeSheetDialog event={event} onDismiss={closeDialog} />}
      {openDialog === 'contests' && <ContestWinnersDialog event={event} onDismiss={closeDialog} />}
      {openDialog === 'duplicate' && (
        <DuplicateEventDialog
          event={event}
          course={course}
          onDuplicated={onOpenEvent}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'close' && (
        <CloseEventDialog event={event} onOpenCard={onOpenCard} onDismiss={closeDialog} />
      )}
    </>
  );
}
