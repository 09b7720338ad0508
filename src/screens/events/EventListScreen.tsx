import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { EventDetail } from '@/api/generated';
import { Button, type ButtonProps, EmptyView, QueryView } from '@/components/common';
import EventList from '@/components/events/list/EventList';
import CreateEventDialog from '@/components/events/settings/CreateEventDialog';
import { ConsolePage } from '@/components/layout';
import { useEvents } from '@/hooks/events/useEvents';
import { useStaffScope } from '@/hooks/staff/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';

export default function EventListScreen({
  navigation,
}: StaffScreenProps<'EventList'>): ReactElement {
  const { club, course, courses } = useStaffScope();
  const query = useEvents(club.id, useIsFocused());
  const [isCreating, setIsCreating] = useState(false);
  const publishedCourses = courses.filter(({ isPublished }) => isPublished);
  const initialCourse = course?.isPublished ? course : publishedCourses[0];
  const createAction: ButtonProps | undefined = initialCourse && {
    label: 'New event',
    icon: 'plus',
    onPress: () => setIsCreating(true),
  };

  function openEvent({ id, clubId, courseId }: EventDetail): void {
    setIsCreating(false);
    navigation.navigate('EventDetail', { clubId, courseId, eventId: id });
  }

  return (
    <ConsolePage
      title="Events"
      subtitle={club.name}
      layout="fixed"
      actions={createAction && Boolean(query.data?.length) && <Button {...createAction} />}
    >
      <QueryView
        query={query}
        isEmpty={(events) => events.length === 0}
        empty={
          <EmptyView
            illustration="trophy"
            title="No events yet"
            message={
              createAction
                ? 'Import a start list, draw the flights and follow the leaderboard live.'
                : "You can create one as soon as your club's admin has published a course."
            }
            action={createAction}
          />
        }
      >
        {(events) => <EventList events={events} paging={query} onOpen={openEvent} />}
      </QueryView>
      {isCreating && initialCourse && (
        <CreateEventDialog
          courses={publishedCourses}
          initialCourse={initialCourse}
          onCreated={openEvent}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </ConsolePage>
  );
}
