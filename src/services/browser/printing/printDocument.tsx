import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import type { PrintJob } from '../types';
import PrintedFlightCards from './PrintedFlightCards';
import PrintedPlayerList from './PrintedPlayerList';
import PrintedStartSheet from './PrintedStartSheet';
import { PRINT_CONTAINER_ID, PRINT_STYLES } from './printStyles';

const LAYOUTS = {
  startSheet: PrintedStartSheet,
  playerList: PrintedPlayerList,
  flightCards: PrintedFlightCards,
};

const container = document.body.appendChild(document.createElement('div'));
container.id = PRINT_CONTAINER_ID;
const root = createRoot(container);

/** Opens the browser's print dialog, with `job` in place of the page. */
export function printDocument(job: PrintJob): void {
  const Layout = LAYOUTS[job.layout];
  flushSync(() =>
    root.render(
      <>
        <style>{PRINT_STYLES}</style>
        <Layout {...job} />
      </>,
    ),
  );
  window.addEventListener('afterprint', () => root.render(null), { once: true });
  window.print();
}
