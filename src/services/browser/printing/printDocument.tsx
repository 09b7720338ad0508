import type { ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import type { PrintJob } from '../types';
import PrintedFlightCards from './PrintedFlightCards';
import PrintedPlayerList from './PrintedPlayerList';
import PrintedPoster from './PrintedPoster';
import PrintedPrizeSheet from './PrintedPrizeSheet';
import PrintedStartSheet from './PrintedStartSheet';
import PrintedTeeSheet from './PrintedTeeSheet';
import PrintedWeeklyReport from './PrintedWeeklyReport';
import { PRINT_CONTAINER_ID, PRINT_STYLES } from './printStyles';

const LAYOUTS = {
  startSheet: PrintedStartSheet,
  playerList: PrintedPlayerList,
  flightCards: PrintedFlightCards,
};

const container = document.body.appendChild(document.createElement('div'));
container.id = PRINT_CONTAINER_ID;
const root = createRoot(container);

function renderJob(job: PrintJob): ReactElement {
  if (job.layout === 'prizeSheet') return <PrintedPrizeSheet {...job} />;
  if (job.layout === 'teeSheet') return <PrintedTeeSheet {...job} />;
  if (job.layout === 'poster') return <PrintedPoster {...job} />;
  if (job.layout === 'weeklyReport') return <PrintedWeeklyReport {...job} />;
  const Layout = LAYOUTS[job.layout];
  return <Layout {...job} />;
}

/** Opens the browser's print dialog, with `job` in place of the page. */
export function printDocument(job: PrintJob): void {
  flushSync(() =>
    root.render(
      <>
        <style>{PRINT_STYLES}</style>
        {renderJob(job)}
      </>,
    ),
  );
  window.addEventListener('afterprint', () => root.render(null), { once: true });
  window.print();
}
