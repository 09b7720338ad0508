import { calculateShotgunCapacity, drawFlights } from '@fairpace/domain';
import { countBy, range } from 'es-toolkit';

import type { DrawRequest, Hole } from '@/api/generated';
import { formatClockTime, formatCount, toLocalDate, toTimestamp } from '@/utils';

interface DrawPreview {
  isPossible: boolean;
  title: string;
  message: string;
}

interface DrawInput {
  playerCount: number;
  date: string;
  holes: Pick<Hole, 'number' | 'par'>[];
}

/** Describes the flights that `request` would give. Times are local, so the UTC offset is 0. */
export function previewDraw(
  request: DrawRequest,
  { playerCount, date, holes }: DrawInput,
): DrawPreview {
  const firstTeeTime = toTimestamp(date, request.firstLocalTime, 0);
  const flights = drawFlights(range(playerCount), { ...request, firstTeeTime, holes });
  if (!flights) {
    const capacity = calculateShotgunCapacity(holes.length, request.flightSize);
    return {
      isPossible: false,
      title: `This shotgun holds ${capacity} of your ${playerCount} players`,
      message: 'Use larger flights, or start from two tees.',
    };
  }

  const lastTeeTime = Math.max(firstTeeTime, ...flights.map(({ teeTime }) => teeTime));
  if (toLocalDate(lastTeeTime, 0) !== date) {
    return {
      isPossible: false,
      title: 'The last flight would start after midnight',
      message: 'Start earlier, closer together or from two tees.',
    };
  }

  const sizes = Object.entries(countBy(flights, ({ players }) => players.length))
    .reverse()
    .map(([size, flightCount]) => `${formatCount(flightCount, 'flight')} of ${size}`);
  return {
    isPossible: true,
    title: sizes.join(' and '),
    message: `The last flight tees off at ${formatClockTime(lastTeeTime, 0)}.`,
  };
}
