import { chunk, range } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { StartSheet, StartSheetFlight } from '@/api/generated';
import {
  cardListStyles,
  Column,
  type MenuItem,
  PagedList,
  Row,
  useLayoutWidth,
} from '@/components/common';

import NoMatchView from '../NoMatchView';
import { matchesSearch } from '../search';
import type { EventProps } from '../types';
import FlightCard from './FlightCard';
import MoveBar from './MoveBar';
import UnassignedPlayers from './UnassignedPlayers';
import { usePlayerMover } from './usePlayerMover';

interface FlightGridProps extends EventProps {
  sheet: StartSheet;
  searchText: string;
  listMenuItems: (flight: StartSheetFlight) => MenuItem[];
  /** Should clear `searchText`, which would hide the flights that the player can move to. */
  onSelectPlayer: () => void;
}

const MIN_CARD_WIDTH = 340;
const INITIAL_ROW_COUNT = 4;
/** Rows are tall and have many controls, so fewer are kept mounted than by default. */
const RENDERED_SCREEN_COUNT = 5;

export default function FlightGrid({
  event,
  course,
  sheet,
  searchText,
  listMenuItems,
  onSelectPlayer,
}: FlightGridProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const playerMover = usePlayerMover(event.id, sheet, onSelectPlayer);
  const mover = event.status === 'closed' ? undefined : playerMover;
  const columnCount = Math.max(1, Math.floor(width / MIN_CARD_WIDTH));
  const unassignedPlayers = sheet.unassignedParticipants.filter(({ name }) =>
    matchesSearch(name, searchText),
  );
  const flights = sheet.flights.filter(
    ({ participants }) =>
      searchText === '' || participants.some(({ name }) => matchesSearch(name, searchText)),
  );

  function renderRow(rowFlights: StartSheetFlight[]): ReactElement {
    return (
      <Row gap="md" align="stretch">
        {range(columnCount).map((index) => {
          const flight = rowFlights[index];
          return (
            <Column key={flight?.id ?? index} flex={1}>
              {flight && (
                <FlightCard
                  flight={flight}
                  course={event}
                  menuItems={listMenuItems(flight)}
                  mover={mover}
                />
              )}
            </Column>
          );
        })}
      </Row>
    );
  }

  return (
    <>
      <PagedList
        isFlush
        data={chunk(flights, columnCount)}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDERED_SCREEN_COUNT}
        onLayout={onLayout}
        style={cardListStyles.list}
        contentContainerStyle={cardListStyles.content}
        ListHeaderComponent={
          mover && unassignedPlayers.length > 0 ? (
            <UnassignedPlayers players={unassignedPlayers} mover={mover} />
          ) : null
        }
        ListEmptyComponent={unassignedPlayers.length === 0 ? <NoMatchView /> : null}
      />
      {mover?.selectedPlayer && (
        <MoveBar event={event} course={course} player={mover.selectedPlayer} mover={mover} />
      )}
    </>
  );
}
