import type { ReactElement } from 'react';

import type { FlightsAhead } from '@/api/generated';
import { Notice, Strong } from '@/components/common';
import { formatDuration, formatTeeName } from '@/utils';

import { describeDelaySource } from './aheadWording';

interface QueueNoticeProps {
  flightsAhead: FlightsAhead;
  /** Undefined on the last hole. */
  nextHoleLabel: string | undefined;
}

/** The source of the delay, and the likely wait on the next tee. */
export default function QueueNotice({
  flightsAhead,
  nextHoleLabel,
}: QueueNoticeProps): ReactElement | null {
  const { delayCause, nextTeeWaitMinutes } = flightsAhead.pace;
  const delaySource = describeDelaySource(flightsAhead);
  const tone = delayCause === 'own_pace' ? 'warning' : 'info';
  const hasFlightAhead = flightsAhead.flights.length > 0;
  if (!hasFlightAhead || nextTeeWaitMinutes === null || nextHoleLabel === undefined)
    return delaySource === null ? null : <Notice tone={tone}>{delaySource}</Notice>;

  const teeName = `the ${formatTeeName(nextHoleLabel)}`;
  return (
    <Notice tone={tone}>
      {delaySource !== null && `${delaySource} `}
      {Math.round(nextTeeWaitMinutes) > 0 ? (
        <>
          Expect to wait about <Strong>{formatDuration(nextTeeWaitMinutes)}</Strong> on {teeName}.
        </>
      ) : (
        `No wait expected on ${teeName}.`
      )}
    </Notice>
  );
}
