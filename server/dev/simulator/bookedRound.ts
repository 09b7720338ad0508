import type { Timestamp } from '@fairpace/domain';

import type { ActiveFlight, Flight } from '#server/flights/schemas/flights.schemas';

import type { ApiClient } from '../apiClient.ts';
import { createRandomSource, drawUuid } from '../simulation/random.ts';
import type { SheetGroup } from './bookings.ts';

/** An earlier run can have stopped while the account's previous flight was playing. */
export async function finishPreviousFlight(api: ApiClient, teeTime: Timestamp): Promise<void> {
  const { flight } = await api.sendRequest<ActiveFlight>('GET', '/me/active-flight');
  if (flight && flight.plan.teeTime < teeTime)
    await api.sendRequest('POST', `/flights/${flight.id}/commands`, { type: 'finish' });
}

/** The booking's first player joins, and adds the others as guests. It can be repeated. */
export async function joinBooking(
  api: ApiClient,
  { id, code, players }: SheetGroup,
): Promise<Flight> {
  let flight = await api.sendRequest<Flight>('POST', '/flights/join', { code });
  for (const [index, { name, handicap }] of players.entries()) {
    if (index < flight.players.length) continue;
    const guest = { roundId: drawUuid(createRandomSource('guest', id, index)), name, handicap };
    flight = await api.sendRequest<Flight>('POST', `/flights/${id}/guests`, guest);
  }
  return flight;
}
