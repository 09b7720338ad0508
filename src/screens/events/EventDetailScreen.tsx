import { type ReactElement, useEffect } from 'react';

import { isRejectedRequest } from '@/api/errors';
import { QueryView, SkeletonTable } from '@/components/common';
import EventPage from '@/components/events/page/EventPage';
import { ConsolePage } from '@/components/layout';
import { useEvent } from '@/hooks/events/useEvents';
import { useResolvedStaffScope } from '@/hooks/staff/useStaffScope';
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

  // The sidebar reads its club and course from the route, and a link can omit them.
  useEffect(() => {
    if (event && event.courseId !== courseId)
      navigation.setParams({ clubId: event.clubId, courseId: event.courseId });
  }, [navigation, event, courseId]);

  if (!event || !course) {
    return (
      <ConsolePage title="Event" onBack={openList}>
        <QueryView<unknown>
          query={event ? coursesQuery : query}
          skeleton={<SkeletonTable />}
          onBack={openList}
        >
          {() => null}
        </QueryView>
      </ConsolePage>
    );
  }
  return (
    <EventPage
      key={event.id}
      onOpenEvent={(id) =>
        navigation.replace('EventDetail', {
          clubId: event.clubId,
          courseId: event.courseId,
          eventId: id,
        })
      }
      event={event}
      course={course}
      selection={selection}
      onSelect={(params) => navigation.setParams(params)}
      onBack={openList}
    />
  );
}
