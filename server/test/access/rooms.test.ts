import { beforeAll, expect, it } from 'vitest';

import { EVENT_PREPARATION_STEPS } from '../../dev/scenario/eventSteps.ts';
import { PLAY_STEPS } from '../../dev/scenario/playSteps.ts';
import { runStep } from '../../dev/scenario/runStep.ts';
import { RealtimeService } from '../../src/realtime/realtime.service.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';
import { ROOM_MEMBERS } from './accessMatrix.ts';
import { ANY_SESSION } from './callerGroups.ts';
import { createScenarioWithCallers } from './callers.ts';

const server = useTestServer();
let scenario;
let callers;

async function prepareEvent() {
  ({ scenario, callers } = await createScenarioWithCallers(server));
  for (const step of EVENT_PREPARATION_STEPS) await runStep(server.url, scenario, step);
}

/** The callers whose sockets receive `text` while `act` runs. */
async function listRecipients(text, act) {
  const connections = await Promise.all(
    ANY_SESSION.map((name) => connectSocket(server, callers[name])),
  );
  await act();

  // A socket delivers in order, so everything has arrived once this last event has.
  const userRooms = ANY_SESSION.map((name) => `user:${callers[name].id}`);
  server.app.get(RealtimeService).emitEvent(userRooms, 'test:end', {});
  await Promise.all(connections.map((connection) => connection.waitForEvent('test:end')));
  return ANY_SESSION.filter((_name, index) =>
    JSON.stringify(connections[index].events).includes(text),
  );
}

beforeAll(prepareEvent);

it.each(['anonymous', 'deletedUser'])('rejects the socket of %s', async (callerName) => {
  await expect(connectSocket(server, callers[callerName])).rejects.toThrow('unauthenticated');
});

it.each(Object.keys(ROOM_MEMBERS))(
  'the %s room holds exactly the callers in its row',
  async (roomType) => {
    const [resourceType] = roomType.split('-');
    const room = `${roomType}:${scenario.values[`${resourceType}Id`]}`;

    const recipients = await listRecipients('test:probe', () =>
      server.app.get(RealtimeService).emitEvent([room], 'test:probe', {}),
    );

    expect(recipients).toEqual(ROOM_MEMBERS[roomType]);
  },
);

it("sends a flight's events only to its player, the club's staff and its organiser", async () => {
  const recipients = await listRecipients(scenario.values.flightId, async () => {
    for (const step of PLAY_STEPS) await runStep(server.url, scenario, step);
  });

  expect(recipients).toEqual(['player', 'marshal', 'admin', 'organiser']);
});
