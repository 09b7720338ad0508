import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { EmptyView, QueryView, Skeleton, TileGrid } from '@/components/common';
import { useStartSheet } from '@/hooks/events/useStartSheet';

import type { EventProps, EventTab } from '../types';
import StartSheetEditor from './StartSheetEditor';

interface FlightsTabProps extends EventProps {
  onOpenTab: (tab: EventTab) => void;
}

export default function FlightsTab({ event, course, onOpenTab }: FlightsTabProps): ReactElement {
  const query = useStartSheet(event.id);

  return (
    <QueryView
      query={query}
      skeleton={
        <TileGrid minTileWidth={320}>
          {range(3).map((index) => (
            <Skeleton key={index} height={256} radius="card" />
          ))}
        </TileGrid>
      }
      isEmpty={({ flights, unassignedParticipants }) =>
        flights.length === 0 && unassignedParticipants.length === 0
      }
      empty={
        <EmptyView
          illustration="people"
          title="No one to draw yet"
          message="Add the participants first, then draw them into flights."
          action={{ label: 'Open participants', onPress: () => onOpenTab('participants') }}
        />
      }
    >
      {(sheet) => <StartSheetEditor event={event} course={course} sheet={sheet} />}
    </QueryView>
  );
}
