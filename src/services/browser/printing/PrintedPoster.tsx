import type { ReactElement } from 'react';
import QRCode from 'react-qr-code';

import type { PosterPrintJob } from '../types';

const QR_CODE_SIZE_PIXELS = 340;
const STEPS = ['Scan the code', 'Choose your tee time', 'Tap “Start my round”'];

export default function PrintedPoster({ title, code, joinUrl }: PosterPrintJob): ReactElement {
  return (
    <article className="poster">
      <header>
        <p className="overline">Welcome to</p>
        <h2>{title}</h2>
      </header>
      <h1>Free distances and scorecard for your round</h1>
      <QRCode value={joinUrl} size={QR_CODE_SIZE_PIXELS} level="M" />
      <p>
        Or enter <span className="figure code">{code}</span> in the Fairpace app
      </p>
      <ol>
        {STEPS.map((step) => (
          <li key={step}>{step}</li>
        ))}
      </ol>
      <p className="detail">
        No account needed, and one phone per group is enough. The club sees where your group is
        until the round ends, and you hear at once if play is suspended.
      </p>
    </article>
  );
}
