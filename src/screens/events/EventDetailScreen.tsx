import type { ReactElement } from 'react';

import { isRejectedRequest } from '@/api/errors';
import { QueryView } from '@/components/common';
import EventPage from '@/components/events/page/EventPage';
import TableSkeleton from '@/components/events/TableSkeleton';
import { ConsolePage } from '@/components/layout';
import { useEvent } from '@/hooks/useEvents';
import { useResolvedStaffScope } from '@/hooks/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';

export default function EventDetailScreen({
  navigation,
  route,
}: StaffScreenProps<'EventDetail'>): ReactElement {
  const { eventId, clubId, courseId, ...selection } = route.params;
  const query = useEvent(eventId);
  const event = isRejectedRequest(query.error) ? undefined : query.data;
  const { course, coursesQuery } = useResolvedStaffScope(event ?? route.params);
  const openList = (): void => navigation.popTo('EventList', { clubId, courseId });

  if (!event || !course) {
    return (
      <ConsolePage title="Event" onBack={openList}>
        <QueryView<unknown>
          query={event ? coursesQuery : query}
          skeleton={<TableSkeleton />}
          onBack={openList}
        >
          {() => null}
        </QueryView>
      </ConsolePage>
    );
  }
  return (
    <EventPage
      event={event}
      course={course}
      selection={selection}
      onSelect={(params) => navigation.setParams(params)}
      onBack={openList}
    />
  );
}
