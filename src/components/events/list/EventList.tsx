import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDetail, EventStatus } from '@/api/generated';
import { cardListStyles, PagedList, type Paging, Text } from '@/components/common';
import { spacing } from '@/theme';

import EventCard from './EventCard';

interface EventListProps {
  /** Ordered by status. */
  events: EventDetail[];
  paging: Paging;
  onOpen: (event: EventDetail) => void;
}

const SECTION_TITLES: Record<EventStatus, string> = {
  live: 'Live',
  draft: 'In preparation',
  closed: 'Results',
};

export default function EventList({ events, paging, onOpen }: EventListProps): ReactElement {
  const items = events.map((event, index) => ({
    event,
    sectionTitle:
      event.status === events[index - 1]?.status ? undefined : SECTION_TITLES[event.status],
  }));

  return (
    <PagedList
      isFlush
      data={items}
      paging={paging}
      keyExtractor={({ event }) => event.id}
      style={cardListStyles.list}
      contentContainerStyle={cardListStyles.content}
      renderItem={({ item: { event, sectionTitle } }) => (
        <>
          {sectionTitle !== undefined && (
            <Text variant="overline" color="onSurfaceVariant" headingLevel={2} style={styles.title}>
              {sectionTitle}
            </Text>
          )}
          <EventCard event={event} onPress={() => onOpen(event)} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
});
