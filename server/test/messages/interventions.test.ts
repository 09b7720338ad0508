import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getFlight, postCommand } from '../support/flights.ts';
import {
  createFlightWithMarshal,
  listInterventions,
  listMessages,
  sendMessage,
} from '../support/messages.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function dispatchMarshal(staff, flight, id = randomUUID()) {
  return staff.api.post(`/flights/${flight.id}/dispatches`).send({ id });
}

function sendSkipRequest(staff, flight, overrides = {}) {
  return staff.api
    .post(`/flights/${flight.id}/skip-requests`)
    .send({ id: randomUUID(), holeNumber: 2, ...overrides });
}

function answerSkipRequest(user, message, answer) {
  return user.api
    .post(`/flights/${message.flightId}/skip-requests/${message.id}/answer`)
    .send({ answer });
}

async function createSkipRequest() {
  const fixture = await createFlightWithMarshal(server);
  const { body: message } = await sendSkipRequest(fixture.marshal, fixture.flight).expect(200);
  return { ...fixture, message };
}

async function listHoleSources(user, flight) {
  const { progress } = await getFlight(user, flight);
  return progress.holeLogs.map((holeLog) => holeLog.source);
}

describe('a dispatch', () => {
  it('is logged once with the staff name and the hole', async () => {
    const { marshal, flight } = await createFlightWithMarshal(server);
    const { body: intervention } = await dispatchMarshal(marshal, flight);

    await dispatchMarshal(marshal, flight, intervention.id).expect(200, intervention);

    expect(await listInterventions(marshal, flight)).toMatchObject([
      { type: 'dispatched', staffName: 'Dana Moss', holeNumber: 2 },
    ]);
  });

  it("reaches the club's other staff", async () => {
    const { course, marshal, flight } = await createFlightWithMarshal(server);
    const connection = await connectSocket(server, course.club.admin);

    await dispatchMarshal(marshal, flight);

    expect((await connection.waitForEvent('intervention:new')).flightId).toBe(flight.id);
  });
});

describe('a skip request', () => {
  it('is logged and leaves the flight on its hole', async () => {
    const { marshal, flight } = await createSkipRequest();

    expect(await listInterventions(marshal, flight)).toMatchObject([{ type: 'skip' }]);
    expect(await listHoleSources(marshal, flight)).toEqual(['gps', 'gps']);
  });

  it('is rejected for a hole that the flight is not on', async () => {
    const { marshal, flight } = await createFlightWithMarshal(server);

    const { body } = await sendSkipRequest(marshal, flight, { holeNumber: 1 }).expect(409);

    expect(body).toMatchObject({ code: 'hole_not_skippable', params: { holeLabel: '1' } });
    expect(await listMessages(marshal, flight)).toEqual([]);
  });

  it('moves the flight to the next hole when accepted', async () => {
    const { golfer, flight, message } = await createSkipRequest();

    const { body } = await answerSkipRequest(golfer, message, 'accepted').expect(200);

    expect(body).toMatchObject({ skipAnswer: 'accepted', ackAt: expect.any(Number) });
    expect(await listHoleSources(golfer, flight)).toEqual(['gps', 'skipped', 'manual']);
  });

  it("marks the hole as skipped on every player's card when accepted", async () => {
    const { golfer, flight, message } = await createSkipRequest();

    await answerSkipRequest(golfer, message, 'accepted');

    const { body } = await golfer.api.get(`/flights/${flight.id}/scorecard`);
    const skippedRound = { entries: [{ holeNumber: 2, status: 'skipped' }] };
    expect(body.players).toMatchObject([skippedRound, skippedRound]);
  });

  it('does not move the flight again when the acceptance is repeated', async () => {
    const { golfer, flight, message } = await createSkipRequest();
    await answerSkipRequest(golfer, message, 'accepted');
    await postCommand(golfer, flight, { type: 'set_hole', holeNumber: 2, at: Date.now() });

    await answerSkipRequest(golfer, message, 'accepted').expect(200);

    expect(await listHoleSources(golfer, flight)).toEqual(['gps', 'manual']);
  });

  it('lapses when the flight leaves its hole', async () => {
    const { golfer, flight, message } = await createSkipRequest();
    await postCommand(golfer, flight, { type: 'set_hole', holeNumber: 3, at: Date.now() });

    const { body } = await answerSkipRequest(golfer, message, 'accepted').expect(200);

    expect(body.skipAnswer).toBe('lapsed');
    expect(await listHoleSources(golfer, flight)).toEqual(['gps', 'gps', 'manual']);
  });

  it('stays declined after a later acceptance', async () => {
    const { golfer, flight, message } = await createSkipRequest();
    await answerSkipRequest(golfer, message, 'declined');

    const { body } = await answerSkipRequest(golfer, message, 'accepted').expect(200);

    expect(body.skipAnswer).toBe('declined');
    expect(await listHoleSources(golfer, flight)).toEqual(['gps', 'gps']);
  });

  it('can be repeated by staff after the flight has moved on', async () => {
    const { marshal, golfer, flight, message } = await createSkipRequest();
    await answerSkipRequest(golfer, message, 'accepted');

    const { body } = await sendSkipRequest(marshal, flight, { id: message.id }).expect(200);

    expect(body.skipAnswer).toBe('accepted');
  });

  it('cannot be accepted by staff', async () => {
    const { marshal, message } = await createSkipRequest();

    const { status } = await answerSkipRequest(marshal, message, 'accepted');

    expect(status).toBe(403);
  });

  it('is not found for an ordinary message', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    const { body: message } = await sendMessage(marshal, flight);

    const { status } = await answerSkipRequest(golfer, message, 'accepted');

    expect(status).toBe(404);
  });
});

it('names the hole of a skip request as its tee sign does', async () => {
  const nines = [{ name: 'Red' }, { name: 'White' }];
  const { marshal, flight } = await createFlightWithMarshal(server, { nines });

  const { body: message } = await sendSkipRequest(marshal, flight).expect(200);

  expect(message.body).toBe('Please skip the rest of Red 2.');
});
