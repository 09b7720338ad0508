import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import QRCode from 'react-qr-code';

import type { FlightsPrintJob } from '../types';
import PrintedPlayers from './PrintedPlayers';

const CARDS_PER_ROW = 2;
const QR_CODE_SIZE_PIXELS = 116;

export default function PrintedFlightCards({
  title,
  subtitle,
  flights,
}: FlightsPrintJob): ReactElement[] {
  return chunk(flights, CARDS_PER_ROW).map((rowFlights, rowIndex) => (
    <div key={rowIndex} className="card-row">
      {rowFlights.map(({ id, teeTime, startHole, players, code, joinUrl }) => (
        <article key={id} className="card">
          <header>
            <h2>{title}</h2>
            <p className="detail">{subtitle}</p>
          </header>
          <div className="start">
            <div>
              <p className="overline">Tee time</p>
              <p className="figure">{teeTime}</p>
            </div>
            <div>
              <p className="overline">Hole</p>
              <p className="figure">{startHole}</p>
            </div>
          </div>
          <PrintedPlayers players={players} />
          <footer>
            <QRCode value={joinUrl} size={QR_CODE_SIZE_PIXELS} level="M" />
            <div>
              <p className="overline">Flight code</p>
              <p className="figure code">{code}</p>
              <p className="detail">
                Scan this, or enter the code in Fairpace under Start round. Then pick your name.
              </p>
            </div>
          </footer>
        </article>
      ))}
    </div>
  ));
}
