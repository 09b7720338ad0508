import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { messages, users } from '../../src/database/schema/index.ts';
import { MessagesService } from '../../src/messages/messages.service.ts';
import { createUser } from '../support/accounts.ts';
import { createFlight, postFixes } from '../support/flights.ts';
import {
  acknowledgeMessage,
  createEventFlight,
  createFlightWithMarshal,
  listInterventions,
  listMessages,
  sendMessage,
} from '../support/messages.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function sendReply(golfer, flight, overrides = {}) {
  return golfer.api
    .post(`/flights/${flight.id}/replies`)
    .send({ id: randomUUID(), body: 'Looking for a ball', ...overrides });
}

describe('a staff message', () => {
  it("reaches the flight's players without the sender's user id", async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    const connection = await connectSocket(server, golfer);

    await sendMessage(marshal, flight, { template: 'close_gap' }).expect(200);

    const { message } = await connection.waitForEvent('message:new');
    expect(message).toMatchObject({
      body: 'Please close the gap',
      template: 'close_gap',
      senderRole: 'marshal',
      ackAt: null,
    });
    expect(JSON.stringify(message)).not.toContain(marshal.id);
  });

  it("reaches the organiser only for the event's flights", async () => {
    const { course, marshal, flight } = await createFlightWithMarshal(server);
    const { organiser, eventFlight } = await createEventFlight(server, course);
    const connection = await connectSocket(server, organiser);

    await sendMessage(marshal, flight);
    await sendMessage(marshal, eventFlight);

    expect((await connection.waitForEvent('message:new')).message.flightId).toBe(eventFlight.id);
  });

  it("carries the organiser's role", async () => {
    const { course } = await createFlightWithMarshal(server);
    const { organiser, eventFlight } = await createEventFlight(server, course);

    const { body } = await sendMessage(organiser, eventFlight).expect(200);

    expect(body.senderRole).toBe('organiser');
  });

  it('is stored and logged once when the request is repeated concurrently', async () => {
    const { marshal, flight } = await createFlightWithMarshal(server);
    const id = randomUUID();

    const responses = await Promise.all([1, 2].map(() => sendMessage(marshal, flight, { id })));

    expect(responses[1].body).toEqual(responses[0].body);
    expect(await listMessages(marshal, flight)).toHaveLength(1);
    expect(await listInterventions(marshal, flight)).toMatchObject([{ type: 'message' }]);
  });

  it("is rejected with the id of another flight's message", async () => {
    const { course, marshal, flight } = await createFlightWithMarshal(server);
    const otherFlight = await createFlight(server, course, ['Lee Novak']);
    const { body: message } = await sendMessage(marshal, otherFlight);

    const { body } = await sendMessage(marshal, flight, { id: message.id }).expect(409);

    expect(body.code).toBe('duplicate_id');
  });

  it.each([
    ['a blank body', ' '],
    ['281 characters', 'x'.repeat(281)],
    ['a NUL character', 'a\0b'],
  ])('is rejected with %s', async (_description, text) => {
    const { marshal, flight } = await createFlightWithMarshal(server);

    const { body } = await sendMessage(marshal, flight, { body: text }).expect(400);

    expect(body.code).toBe('invalid_input');
  });
});

describe('an acknowledgement', () => {
  it('reaches the staff', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    const { body: message } = await sendMessage(marshal, flight);
    const connection = await connectSocket(server, marshal);

    await acknowledgeMessage(golfer, flight, message).expect(200);

    expect(await connection.waitForEvent('message:ack')).toMatchObject({
      message: { id: message.id, ackAt: expect.any(Number) },
    });
  });

  it('keeps its first time when repeated', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    const { body: message } = await sendMessage(marshal, flight);
    await acknowledgeMessage(golfer, flight, message, { at: message.sentAt + 1 });

    const { body } = await acknowledgeMessage(golfer, flight, message).expect(200);

    expect(body.ackAt).toBe(message.sentAt + 1);
  });

  it('never precedes the message', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    const { body: message } = await sendMessage(marshal, flight);

    const { body } = await acknowledgeMessage(golfer, flight, message, { at: 0 });

    expect(body.ackAt).toBe(message.sentAt);
  });

  it('removes the message from the response of POST /fixes', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    const { body: message } = await sendMessage(marshal, flight);
    await sendMessage(marshal, flight, { body: 'Thank you' });
    await sendReply(golfer, flight, { readMessageIds: [] });

    await acknowledgeMessage(golfer, flight, message);

    const { body } = await postFixes(golfer, flight, []);
    expect(body.messages).toMatchObject([{ body: 'Thank you' }]);
  });

  it("does not apply to another flight's message", async () => {
    const { course, marshal, golfer, flight } = await createFlightWithMarshal(server);
    const otherFlight = await createFlight(server, course, ['Lee Novak']);
    const { body: message } = await sendMessage(marshal, otherFlight);

    await acknowledgeMessage(golfer, flight, message).expect(404);

    expect(await listMessages(marshal, otherFlight)).toMatchObject([{ ackAt: null }]);
  });
});

describe('a reply', () => {
  it('keeps the time at which it was written offline', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    const sentAt = Date.now() - 10 * MS_PER_MINUTE;
    await sendMessage(marshal, flight);

    await sendReply(golfer, flight, { sentAt }).expect(200);

    expect(await listMessages(marshal, flight)).toMatchObject([
      { senderRole: 'golfer', sentAt },
      { senderRole: 'marshal' },
    ]);
  });

  it('names its author', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    await sendMessage(marshal, flight);

    await sendReply(golfer, flight);

    const names = (await listMessages(marshal, flight)).map(({ senderName }) => senderName);
    expect(names).toEqual([null, golfer.displayName]);
  });

  it.each([
    ['acknowledges an earlier staff message', {}, expect.any(Number)],
    ['leaves a message that the phone had not shown', { readMessageIds: [] }, null],
  ])('%s', async (_name, overrides, expectedAckAt) => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    await sendMessage(marshal, flight);

    await sendReply(golfer, flight, overrides);

    expect((await listMessages(marshal, flight))[0].ackAt).toEqual(expectedAckAt);
  });

  it('has a future time clamped to now', async () => {
    const { golfer, flight } = await createFlightWithMarshal(server);

    const { body } = await sendReply(golfer, flight, { sentAt: Date.now() + MS_PER_HOUR });

    expect(body.sentAt).toBeLessThanOrEqual(Date.now());
  });

  it('is marked read without acknowledging staff messages', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    await sendMessage(marshal, flight);
    await sendReply(golfer, flight, { readMessageIds: [] });

    await marshal.api.post(`/flights/${flight.id}/replies/read`).expect(204);

    expect(await listMessages(golfer, flight)).toMatchObject([
      { ackAt: null },
      { ackAt: expect.any(Number) },
    ]);
  });

  it('is not stored when the account was deleted after authentication', async () => {
    const { marshal, golfer, flight } = await createFlightWithMarshal(server);
    await server.database
      .update(users)
      .set({ deletionRequestedAt: Date.now() })
      .where(eq(users.id, golfer.id));

    const result = server.app
      .get(MessagesService)
      .sendReply(flight.id, golfer.id, { id: randomUUID(), body: 'We need help' });

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await listMessages(marshal, flight)).toEqual([]);
  });

  it('is rejected past 200 replies', async () => {
    const { golfer, flight } = await createFlightWithMarshal(server);
    const reply = { flightId: flight.id, fromUserId: golfer.id, senderRole: 'golfer', sentAt: 1 };
    await server.database.insert(messages).values(Array(200).fill(reply));

    const { body } = await sendReply(golfer, flight).expect(409);

    expect(body).toMatchObject({ code: 'too_many_replies', params: { limit: 200 } });
    expect(await listMessages(golfer, flight)).toHaveLength(200);
  });
});

describe('access', () => {
  it("hides the thread from other golfers, other clubs and other events' organisers", async () => {
    const { course, flight } = await createFlightWithMarshal(server);
    const { marshal: otherMarshal } = await createFlightWithMarshal(server);
    const { organiser } = await createEventFlight(server, course);
    const outsiders = [await createUser(server), otherMarshal, organiser];

    const responses = await Promise.all(
      outsiders.map((user) => user.api.get(`/flights/${flight.id}/messages`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  it('does not let a golfer write as staff', async () => {
    const { golfer, flight } = await createFlightWithMarshal(server);

    const { status } = await sendMessage(golfer, flight);

    expect(status).toBe(403);
  });
});
