import { expect, it } from 'vitest';

import {
  createEventWithFlights,
  getEventResource,
  joinAsParticipant,
  listLeaderboardRows,
  scoreParticipant,
} from '../support/events.ts';
import { getFlight } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function setClosure(event, holeNumber, isClosed) {
  return event.api.post(`${event.path}/hole-closures`).send({ holeNumber, isClosed });
}

/** Ann has 4 strokes on hole 1 and 9 on hole 2. */
async function createEventInPlay() {
  const event = await createEventWithFlights(server);
  const golfer = await joinAsParticipant(server, event, event.ann);
  await scoreParticipant(golfer, event.ann, 1, { strokes: 4 }).expect(200);
  await scoreParticipant(golfer, event.ann, 2, { strokes: 9 }).expect(200);
  return event;
}

async function getLeaderTotals(event) {
  return (await listLeaderboardRows(event))[0];
}

it('leaves a cancelled hole out of the result of those who played it', async () => {
  const event = await createEventInPlay();

  await setClosure(event, 2, true).expect(200);

  expect(await getLeaderTotals(event)).toMatchObject({ gross: 4 });
});

it('counts its scores again when the hole is restored', async () => {
  const event = await createEventInPlay();
  await setClosure(event, 2, true).expect(200);

  await setClosure(event, 2, false).expect(200);

  expect(await getLeaderTotals(event)).toMatchObject({ gross: 13 });
});

it('takes the hole off the route of a flight that has not reached it', async () => {
  const event = await createEventInPlay();
  const golfer = await joinAsParticipant(server, event, event.cat);

  await setClosure(event, 2, true).expect(200);

  expect((await getFlight(golfer, event.flights[1])).plan.closedHoleNumbers).toEqual([2]);
});

it('keeps an earlier closure', async () => {
  const event = await createEventInPlay();
  await setClosure(event, 2, true);

  await setClosure(event, 7, true);

  expect((await getEventResource(event, 'flights')).closedHoleNumbers).toEqual([2, 7]);
});

it('refuses a fifth hole of a nine', async () => {
  const event = await createEventInPlay();
  for (const holeNumber of [3, 4, 5, 6]) await setClosure(event, holeNumber, true).expect(200);

  expect((await setClosure(event, 7, true)).status).toBe(400);
});
