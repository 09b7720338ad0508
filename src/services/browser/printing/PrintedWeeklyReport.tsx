import type { ReactElement } from 'react';

import type { ReportPrintJob } from '../types';

export default function PrintedWeeklyReport({
  title,
  subtitle,
  items,
}: ReportPrintJob): ReactElement {
  return (
    <>
      <h1>{title}</h1>
      <p className="detail">Weekly report, {subtitle}</p>
      <table>
        <tbody>
          {items.map(({ label, value, detail }) => (
            <tr key={label}>
              <td>
                <p className="overline">{label}</p>
                <h2>{value}</h2>
                <p>{detail}</p>
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}
