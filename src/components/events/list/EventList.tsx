import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDetail, EventStatus } from '@/api/generated';
import { cardListStyles, PagedList, Text } from '@/components/common';
import { spacing } from '@/theme';

import EventCard from './EventCard';

interface EventListProps {
  events: EventDetail[];
  onOpen: (event: EventDetail) => void;
}

const SECTIONS: { status: EventStatus; title: string; dateOrder: 'asc' | 'desc' }[] = [
  { status: 'live', title: 'Live', dateOrder: 'asc' },
  { status: 'draft', title: 'In preparation', dateOrder: 'asc' },
  { status: 'closed', title: 'Results', dateOrder: 'desc' },
];

export default function EventList({ events, onOpen }: EventListProps): ReactElement {
  const items = SECTIONS.flatMap(({ status, title, dateOrder }) =>
    orderBy(
      events.filter((event) => event.status === status),
      ['date'],
      [dateOrder],
    ).map((event, index) => ({
      event,
      sectionTitle: index === 0 ? title : undefined,
    })),
  );

  return (
    <PagedList
      isFlush
      data={items}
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
