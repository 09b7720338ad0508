import { type ReactElement, useState } from 'react';

import type { EventDetail, EventStatus } from '@/api/generated';
import { useBreakpoint } from '@/components/common';
import { useResultsExport } from '@/hooks/useLeaderboard';

import ActionBar, { type Action } from '../ActionBar';
import ClubhouseLinkDialog from '../clubhouse/ClubhouseLinkDialog';
import EventStatusChip from '../EventStatusChip';
import CloseEventDialog from './CloseEventDialog';
import EventCodeDialog from './EventCodeDialog';
import { useGoLiveAction } from './useGoLiveAction';

interface EventActionsProps {
  event: EventDetail;
  onOpenCard: (participantId: string) => void;
}

export default function EventActions({ event, onOpenCard }: EventActionsProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const [openDialog, setOpenDialog] = useState<'code' | 'clubhouse' | 'close'>();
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
  const actions: Record<EventStatus, Action[]> = {
    draft: [{ ...goLiveAction, variant: 'primary' }, clubhouseAction, codeAction],
    live: [{ ...closeAction, variant: 'primary' }, clubhouseAction, codeAction, exportAction],
    closed: [{ ...exportAction, variant: 'primary' }, clubhouseAction, goLiveAction],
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
      {openDialog === 'close' && (
        <CloseEventDialog event={event} onOpenCard={onOpenCard} onDismiss={closeDialog} />
      )}
    </>
  );
}
