import type { ReactElement } from 'react';

import type { FlightsPrintJob } from '../types';
import PrintedPlayers from './PrintedPlayers';
import PrintedTable from './PrintedTable';

export default function PrintedStartSheet({
  title,
  subtitle,
  flights,
}: FlightsPrintJob): ReactElement {
  return (
    <PrintedTable
      caption="Start sheet"
      title={title}
      subtitle={subtitle}
      columnTitles={['Time', 'Hole', 'Players']}
    >
      {flights.map(({ id, teeTime, startHole, players }) => (
        <tr key={id}>
          <td className="figure">{teeTime}</td>
          <td className="figure">{startHole}</td>
          <td className="wide">
            <PrintedPlayers players={players} className="players" />
          </td>
        </tr>
      ))}
    </PrintedTable>
  );
}
