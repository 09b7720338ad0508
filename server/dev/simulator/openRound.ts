import type { Timestamp } from '@fairpace/domain';
import { range } from 'es-toolkit';

import type { ActiveFlight, Flight } from '#server/flights/flights.schemas';

import type { ApiClient } from '../apiClient.ts';
import { drawPlayer } from '../simulation/players.ts';
import { createRandomSource, drawItem, drawUuid } from '../simulation/random.ts';

/** Each value is equally likely. */
const GUEST_COUNTS = [1, 2, 2, 3, 3, 3, 3, 3];

/** An earlier run can have stopped while the account's previous flight was playing. */
export async function finishPreviousFlight(api: ApiClient, teeTime: Timestamp): Promise<void> {
  const { flight } = await api.sendRequest<ActiveFlight>('GET', '/me/active-flight');
  if (flight && flight.plan.teeTime < teeTime)
    await api.sendRequest('POST', `/flights/${flight.id}/commands`, { type: 'finish' });
}

/** The ids derive from the tee time, so a repeated call returns the same flight. */
export async function startOpenRound(
  api: ApiClient,
  courseId: string,
  teeTime: Timestamp,
): Promise<Flight> {
  const random = createRandomSource('open round', courseId, teeTime);
  const id = drawUuid(random);
  const guests = range(drawItem(GUEST_COUNTS, random)).map(() => ({
    roundId: drawUuid(random),
    ...drawPlayer(random),
  }));

  let flight = await api.sendRequest<Flight>('POST', '/flights', { id, courseId, teeTime });
  for (const guest of guests.slice(flight.players.length - 1))
    flight = await api.sendRequest<Flight>('POST', `/flights/${id}/guests`, guest);
  return flight;
}
