import type { ReactElement } from 'react';

import { compareNames } from '@/utils';

import type { FlightsPrintJob } from '../types';
import PrintedTable from './PrintedTable';

export default function PrintedPlayerList({
  title,
  subtitle,
  flights,
}: FlightsPrintJob): ReactElement {
  const rows = flights
    .flatMap((flight) => flight.players.map((player) => ({ flight, player })))
    .sort((first, second) => compareNames(first.player, second.player));

  return (
    <PrintedTable
      caption="Players A to Z"
      title={title}
      subtitle={subtitle}
      columnTitles={['Player', 'Plays off', 'Tee', 'Time', 'Hole']}
    >
      {rows.map(({ flight, player }) => (
        <tr key={player.id}>
          <td className="name">{player.name}</td>
          <td>{player.playingHandicap}</td>
          <td>{player.teeSetName}</td>
          <td className="name">{flight.teeTime}</td>
          <td className="name">{flight.startHole}</td>
        </tr>
      ))}
    </PrintedTable>
  );
}
