import type { ReactElement } from 'react';

import type { ReportPrintJob } from '../types';
import PrintedHoleChart from './PrintedHoleChart';

export default function PrintedWeeklyReport({
  title,
  subtitle,
  items,
  days,
  holes,
}: ReportPrintJob): ReactElement {
  return (
    <article className="report">
      <header>
        <p className="overline">Weekly report · {subtitle}</p>
        <h1>{title}</h1>
      </header>
      <div className="findings">
        {items.map(({ label, value, detail }) => (
          <section key={label}>
            <p className="overline">{label}</p>
            <h2>{value}</h2>
            <p>{detail}</p>
          </section>
        ))}
      </div>
      {holes.some((hole) => hole.delayMinutes + hole.waitMinutes > 0) && (
        <section>
          <h2>Minutes lost on each hole</h2>
          <PrintedHoleChart holes={holes} />
        </section>
      )}
      {days.length > 0 && (
        <section>
          <h2>Day by day</h2>
          <table>
            <thead>
              <tr>
                <th>Day</th>
                <th>Timed rounds</th>
                <th>Average round</th>
                <th>Waiting</th>
              </tr>
            </thead>
            <tbody>
              {days.map(({ name, flightCount, round, waiting }) => (
                <tr key={name}>
                  <td className="name">{name}</td>
                  <td>{flightCount}</td>
                  <td>{round}</td>
                  <td>{waiting}</td>
                </tr>
              ))}
            </tbody>
          </table>
        </section>
      )}
    </article>
  );
}
