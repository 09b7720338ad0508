import type { EventDetail } from '@/api/generated';

import type { EventTab } from '../types';

interface EventTabItem {
  key: EventTab;
  label: string;
  count?: number;
}

const FIRST_TAB_LABELS = { draft: 'Get ready', live: 'Live', closed: 'Results' };

/** With `isCompact`, the labels are shortened so that all five fit a phone's width. */
export function listEventTabs(
  event: EventDetail,
  sponsorCount: number | undefined,
  isCompact: boolean,
): EventTabItem[] {
  const tabs: EventTabItem[] = [
    { key: 'live', label: FIRST_TAB_LABELS[event.status] },
    {
      key: 'participants',
      label: isCompact ? 'Players' : 'Participants',
      count: event.participantCount,
    },
    { key: 'flights', label: 'Flights', count: event.flightCount },
    { key: 'sponsors', label: 'Sponsors', count: sponsorCount },
    { key: 'settings', label: 'Settings' },
  ];
  return isCompact ? tabs.map(({ key, label }) => ({ key, label })) : tabs;
}
