import { calculateShotgunCapacity, drawTeamFlights } from '@fairpace/domain';
import { countBy } from 'es-toolkit';

import type { DrawRequest, EventDetail, Hole, Participant } from '@/api/generated';
import { formatClockTime, formatCount, toLocalDate, toTimestamp } from '@/utils';

interface DrawPreview {
  isPossible: boolean;
  title: string;
  message: string;
}

interface DrawInput {
  players: Pick<Participant, 'team'>[];
  event: Pick<EventDetail, 'date' | 'format'>;
  holes: Pick<Hole, 'number' | 'par'>[];
}

/** Describes the flights that `request` would give. Times are local, so the UTC offset is 0. */
export function previewDraw(
  request: DrawRequest,
  { players, event, holes }: DrawInput,
): DrawPreview {
  const { date } = event;
  const firstTeeTime = toTimestamp(date, request.firstLocalTime, 0);
  const flights = drawTeamFlights(players, { ...request, event, firstTeeTime, holes });
  if (!flights) {
    const capacity = calculateShotgunCapacity(holes.length, request.flightSize);
    return {
      isPossible: false,
      title: `This shotgun holds ${capacity} of your ${players.length} players`,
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

  const sizes = Object.entries(countBy(flights, (flight) => flight.players.length))
    .reverse()
    .map(([size, flightCount]) => `${formatCount(flightCount, 'flight')} of ${size}`);
  return {
    isPossible: true,
    title: sizes.join(' and '),
    message: `The last flight tees off at ${formatClockTime(lastTeeTime, 0)}.`,
  };
}
