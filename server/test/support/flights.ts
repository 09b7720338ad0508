import { FlightPlayersService } from '../../src/flights/players/flightPlayers.service.ts';
import { FlightProgressService } from '../../src/flights/record/flightProgress.service.ts';
import { FlightsService } from '../../src/flights/scheduling/flights.service.ts';

/**
 * Replaces the flight's hole logs. Each needs `holeNumber` and `enteredAt`, and ends when the next
 * one starts. The flight is playing, or finished when the last log has a `leftAt`.
 */
export async function setHoleLogs(server, flight, logs, progressOverrides = {}) {
  await server.app.get(FlightProgressService).changeFlight(flight.id, ({ progress }, { holes }) => {
    const holeLogs = logs.map((log, index) => ({
      holeId: holes[log.holeNumber - 1].id,
      leftAt: logs[index + 1]?.enteredAt ?? null,
      parTimeMin: holes[log.holeNumber - 1].parTimeMin,
      source: 'gps',
      isEstimated: false,
      breakEndsAt: null,
      ...log,
    }));
    const finishedAt = holeLogs.at(-1)?.leftAt ?? null;
    const activeStatus = logs.length > 0 ? 'playing' : 'waiting';
    const status = finishedAt ? 'finished' : activeStatus;
    const placement = logs.length > 0 ? 'gps' : 'none';
    return {
      progress: { ...progress, holeLogs, status, placement, finishedAt, ...progressOverrides },
      isBaselinePending: true,
    };
  });
}

/**
 * A flight whose `players` are users or guest names. `flight.rounds` has their rounds in that order.
 * `overrides` takes plan values, `eventId`, `holeLogs` (see `setHoleLogs`) and `progress` values.
 */
export async function createFlight(server, course, players, overrides = {}) {
  const { holeLogs = [], progress, ...values } = overrides;
  const flight = await server.app.get(FlightsService).insertFlight(course, {
    teeTime: holeLogs[0]?.enteredAt ?? Date.now(),
    startHole: holeLogs[0]?.holeNumber ?? 1,
    holeCount: course.holeCount,
    teeSetId: course.teeSets[0].id,
    ...values,
  });
  const rounds = [];
  for (const player of players) {
    const identity =
      typeof player === 'string'
        ? { guestName: player }
        : { userId: player.id, handicap: player.handicap };
    rounds.push(await server.app.get(FlightPlayersService).addPlayer(flight.id, identity));
  }
  if (holeLogs.length > 0 || progress) await setHoleLogs(server, flight, holeLogs, progress);
  return { ...flight, rounds };
}

export function createFix(point, at = Date.now()) {
  return { lat: point.lat, lng: point.lng, at, accuracyMeters: 5 };
}

export function postFixes(user, flight, fixes, options = {}) {
  return user.api.post('/fixes').send({ flightId: flight.id, fixes, ...options });
}

export function postCommand(user, flight, command) {
  return user.api.post(`/flights/${flight.id}/commands`).send(command);
}

export async function getFlight(user, flight) {
  const { body } = await user.api.get(`/flights/${flight.id}`).expect(200);
  return body;
}
