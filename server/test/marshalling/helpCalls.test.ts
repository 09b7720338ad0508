import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@fairpace/domain';
import { expect, it } from 'vitest';

import { callForHelp, getMarshallingStatus, startDuty } from '../support/marshalling.ts';
import { createFlightWithMarshal } from '../support/messages.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function createCall() {
  const fixture = await createFlightWithMarshal(server);
  const { golfer, flight, course, marshal } = fixture;
  const id = randomUUID();
  await callForHelp(golfer, flight, { id, position: course.holes[1].tee });
  const path = `/flights/${flight.id}/help/${id}`;
  const claimCall = (staff, isTaken) =>
    staff.api.put(`${path}/claim`).send({ isTaken }).expect(204);
  return {
    ...fixture,
    id,
    path,
    claimCall,
    getStatus: () => getMarshallingStatus(marshal, course),
  };
}

it('alerts the staff with the hole and position', async () => {
  const { golfer, course, getStatus } = await createCall();

  expect(await getStatus()).toMatchObject({
    helpCalls: [{ position: course.holes[1].tee }],
    alerts: [{ title: 'Call for help: injury', body: `${golfer.displayName}, hole 2` }],
  });
});

it.each([true, false])('tells the golfer that isStaffOnDuty is %s', async (isStaffOnDuty) => {
  const { golfer, flight, marshal, course } = await createFlightWithMarshal(server);
  if (isStaffOnDuty) await startDuty(marshal, course);

  expect(await callForHelp(golfer, flight)).toMatchObject({ isStaffOnDuty });
});

it('shows the staff when a delayed call was made', async () => {
  const { golfer, flight, marshal, course } = await createFlightWithMarshal(server);
  const calledAt = Date.now() - 20 * MS_PER_MINUTE;

  await callForHelp(golfer, flight, { calledAt });

  expect((await getMarshallingStatus(marshal, course)).helpCalls).toMatchObject([{ calledAt }]);
});

it('refuses a call that is over an hour old', async () => {
  const { golfer, flight } = await createFlightWithMarshal(server);

  const { body } = await golfer.api
    .put(`/flights/${flight.id}/help/${randomUUID()}`)
    .send({ reason: 'cart', position: null, calledAt: Date.now() - 61 * MS_PER_MINUTE });

  expect(body.code).toBe('help_call_expired');
});

it('lists one call after a repeated request and a second call', async () => {
  const { golfer, flight, id, getStatus } = await createCall();

  await callForHelp(golfer, flight, { id });
  await callForHelp(golfer, flight);

  expect((await getStatus()).helpCalls).toHaveLength(1);
});

it('stays with the first member of staff who takes it', async () => {
  const { marshal, course, claimCall, getStatus } = await createCall();
  await claimCall(marshal, true);

  await claimCall(course.club.admin, true);

  expect(await getStatus()).toMatchObject({
    helpCalls: [{ takenBy: { userId: marshal.id } }],
    alerts: [],
  });
});

it('is open again after it is handed back', async () => {
  const { marshal, claimCall, getStatus } = await createCall();
  await claimCall(marshal, true);

  await claimCall(marshal, false);

  expect((await getStatus()).alerts).toHaveLength(1);
});

it('leaves the list when the golfer cancels it', async () => {
  const { golfer, path, getStatus } = await createCall();

  await golfer.api.delete(path).expect(200);

  expect((await getStatus()).helpCalls).toEqual([]);
});

it("is deleted with the caller's account", async () => {
  const { golfer, getStatus } = await createCall();

  await golfer.api.post('/me/deletion');

  expect((await getStatus()).helpCalls).toEqual([]);
});
