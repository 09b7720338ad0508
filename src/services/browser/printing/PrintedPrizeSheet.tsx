import type { ReactElement } from 'react';

import type { PrizesPrintJob } from '../types';
import PrintedTable from './PrintedTable';

export default function PrintedPrizeSheet({
  title,
  subtitle,
  isProvisional,
  isOnePrizePerPlayer,
  sections,
}: PrizesPrintJob): ReactElement {
  return (
    <PrintedTable
      caption={isProvisional ? 'Provisional prizes' : 'Prizes'}
      title={title}
      subtitle={subtitle}
      columnTitles={['Prize', 'Winner', 'Result']}
    >
      {sections.map((section) => [
        <tr key={section.title}>
          <td colSpan={3}>
            <h2>{section.title}</h2>
          </td>
        </tr>,
        ...section.prizes.map(({ prize, winner, result }, index) => (
          <tr key={index}>
            <td>{prize}</td>
            <td className="name">{winner}</td>
            <td>{result}</td>
          </tr>
        )),
      ])}
      {isOnePrizePerPlayer && (
        <tr>
          <td colSpan={3}>
            One prize per player, apart from contests: each takes their best, and the next in line
            moves up.
          </td>
        </tr>
      )}
    </PrintedTable>
  );
}
