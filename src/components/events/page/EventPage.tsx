import type { ReactElement } from 'react';

import { CardScrollView, useBreakpoint } from '@/components/common';
import { ConsolePage, PageTabs } from '@/components/layout';
import SponsorManager from '@/components/sponsors/SponsorManager';
import { useManagedSponsors } from '@/hooks/sponsors/useSponsors';
import { formatEventFormat, formatLocalDate, joinDetails } from '@/utils';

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
import { listEventTabs } from './eventTabs';
import LateScoresNotice from './LateScoresNotice';

interface EventPageProps extends EventProps {
  selection: EventSelection;
  /** Merges its argument into `selection`. */
  onSelect: (selection: EventSelection) => void;
  onBack: () => void;
  onOpenEvent: (eventId: string) => void;
}

export default function EventPage({
  event,
  course,
  selection,
  onSelect,
  onBack,
  onOpenEvent,
}: EventPageProps): ReactElement {
  const breakpoint = useBreakpoint();
  const isCompact = breakpoint === 'compact';
  const sponsorScope = { clubId: event.clubId, eventId: event.id };
  const sponsorCount = useManagedSponsors(sponsorScope).data?.length;
  const tabs = listEventTabs(event, sponsorCount, isCompact);
  const activeTab = tabs.find(({ key }) => key === selection.tab)?.key ?? 'live';
  const isCourseVisible = useIsCoursePanelVisible(selection) && activeTab === 'live';
  // On a phone, a thread and the keyboard need the height of the tabs.
  const isThreadFullPage =
    isCompact && event.status === 'live' && activeTab === 'live' && Boolean(selection.flightId);
  const openTab = (tab: EventTab): void => onSelect({ tab });
  const openCard = (participantId?: string): void => onSelect({ participantId });
  const shortDate = formatLocalDate(event.date, 'short');
  const subtitles = {
    compact: joinDetails(describeEventStatus(event), shortDate),
    medium: joinDetails(formatEventFormat(event), shortDate),
    expanded: describeEvent(event),
  };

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
          courses={[course]}
          isReadOnly={event.status === 'closed'}
        />
      </CardScrollView>
    ),
    settings: <SettingsTab event={event} course={course} onDeleted={onBack} />,
  };

  return (
    <ConsolePage
      title={event.name}
      subtitle={subtitles[breakpoint]}
      isHeaderCompact={isCompact}
      layout="fixed"
      onBack={isThreadFullPage ? () => onSelect({ flightId: undefined }) : onBack}
      actions={
        <EventActions
          event={event}
          course={course}
          onOpenEvent={onOpenEvent}
          onOpenCard={openCard}
        />
      }
    >
      {!isThreadFullPage && <PageTabs tabs={tabs} activeKey={activeTab} onSelect={openTab} />}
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
          key={selection.participantId}
          event={event}
          course={course}
          participantId={selection.participantId}
          onDismiss={() => openCard(undefined)}
        />
      )}
    </ConsolePage>
  );
}
