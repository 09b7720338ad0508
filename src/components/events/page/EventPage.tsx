import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';

import { CardScrollView, useBreakpoint } from '@/components/common';
import { ConsolePage, PageTabs } from '@/components/layout';
import SponsorManager from '@/components/sponsors/SponsorManager';
import { useManagedSponsors } from '@/hooks/useSponsors';
import { formatLocalDate, joinDetails } from '@/utils';

import PlayerDialog from '../card/PlayerDialog';
import FlightsTab from '../flights/FlightsTab';
import LiveTab from '../live/LiveTab';
import ReplyAlerts from '../live/ReplyAlerts';
import { useIsCoursePanelVisible } from '../live/useIsCoursePanelVisible';
import ParticipantsTab from '../participants/ParticipantsTab';
import SettingsTab from '../settings/SettingsTab';
import type { EventProps, EventSelection, EventTab } from '../types';
import { describeEvent, describeEventStatus } from '../wording';
import DraftChecklist from './DraftChecklist';
import EventActions from './EventActions';
import LateScoresNotice from './LateScoresNotice';

interface EventPageProps extends EventProps {
  selection: EventSelection;
  /** Merges its argument into `selection`. */
  onSelect: (selection: EventSelection) => void;
  onBack: () => void;
}

const FIRST_TAB_LABELS = { draft: 'Get ready', live: 'Live', closed: 'Results' };

export default function EventPage({
  event,
  course,
  selection,
  onSelect,
  onBack,
}: EventPageProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const sponsorScope = { clubId: event.clubId, eventId: event.id };
  const sponsorCount = useManagedSponsors(sponsorScope).data?.length;
  const tabs: { key: EventTab; label: string; count?: number }[] = [
    { key: 'live', label: FIRST_TAB_LABELS[event.status] },
    { key: 'participants', label: 'Participants', count: event.participantCount },
    { key: 'flights', label: 'Flights', count: event.flightCount },
    { key: 'sponsors', label: 'Sponsors', count: sponsorCount },
    { key: 'settings', label: 'Settings' },
  ];
  const activeTab = tabs.find(({ key }) => key === selection.tab)?.key ?? 'live';
  const isCourseVisible = useIsCoursePanelVisible(selection) && activeTab === 'live';
  // On a phone, a thread and the keyboard need the height of the tabs.
  const isThreadFullPage =
    isCompact && event.status === 'live' && activeTab === 'live' && Boolean(selection.flightId);
  const openTab = (tab: EventTab): void => onSelect({ tab });
  const openCard = (participantId?: string): void => onSelect({ participantId });

  const contents: Record<EventTab, ReactElement> = {
    live:
      event.status === 'draft' ? (
        <DraftChecklist event={event} sponsorCount={sponsorCount ?? 0} onOpenTab={openTab} />
      ) : (
        <LiveTab event={event} selection={selection} onSelect={onSelect} />
      ),
    participants: <ParticipantsTab event={event} course={course} onOpenCard={openCard} />,
    flights: <FlightsTab event={event} course={course} onOpenTab={openTab} />,
    sponsors: (
      <CardScrollView>
        <SponsorManager
          {...sponsorScope}
          holeCount={event.holeCount}
          isReadOnly={event.status === 'closed'}
        />
      </CardScrollView>
    ),
    settings: <SettingsTab event={event} course={course} onDeleted={onBack} />,
  };

  return (
    <ConsolePage
      title={event.name}
      subtitle={
        isCompact
          ? joinDetails(describeEventStatus(event), formatLocalDate(event.date, 'short'))
          : describeEvent(event)
      }
      isHeaderCompact={isCompact}
      layout="fixed"
      onBack={isThreadFullPage ? () => onSelect({ flightId: undefined }) : onBack}
      actions={<EventActions event={event} onOpenCard={openCard} />}
    >
      {!isThreadFullPage && (
        <PageTabs
          tabs={isCompact ? tabs.map((tab) => omit(tab, ['count'])) : tabs}
          activeKey={activeTab}
          onSelect={openTab}
        />
      )}
      {event.status !== 'draft' && <LateScoresNotice event={event} course={course} />}
      {contents[activeTab]}
      {event.status === 'live' && !isCourseVisible && (
        <ReplyAlerts
          eventId={event.id}
          onOpenFlight={(flightId) => onSelect({ tab: 'live', view: 'course', flightId })}
        />
      )}
      {selection.participantId !== undefined && (
        <PlayerDialog
          event={event}
          course={course}
          participantId={selection.participantId}
          onDismiss={() => openCard(undefined)}
        />
      )}
    </ConsolePage>
  );
}
