import type { CourseSummary, EventDetail } from '@/api/generated';

export interface EventProps {
  event: EventDetail;
  course: CourseSummary;
}

export type EventTab = 'live' | 'participants' | 'flights' | 'sponsors' | 'settings';

/** The state of the event page that is kept in the URL. */
export interface EventSelection {
  tab?: string;
  /** 'course' selects the map where it does not fit beside the leaderboard. */
  view?: string;
  participantId?: string;
  flightId?: string;
}
