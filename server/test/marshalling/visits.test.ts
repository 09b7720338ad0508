import { randomUUID } from 'node:crypto';

import { MS_PER_MINUTE } from '@fairpace/domain';
import { expect, it } from 'vitest';

import {
  createEventFlight,
  createFlightWithMarshal,
  listInterventions,
} from '../support/messages.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function logVisit(staff, flight, overrides = {}) {
  return staff.api
    .post(`/flights/${flight.id}/visits`)
    .send({ id: randomUUID(), outcome: 'first_warning', note: 'Two beginners', ...overrides })
    .expect(204);
}

it('is logged once, on the hole where it happened offline', async () => {
  const { marshal, flight } = await createFlightWithMarshal(server);
  const visit = { id: randomUUID(), at: Date.now() - 10 * MS_PER_MINUTE };

  await logVisit(marshal, flight, visit);
  await logVisit(marshal, flight, visit);

  expect(await listInterventions(marshal, flight)).toMatchObject([
    { type: 'visit', outcome: 'first_warning', note: 'Two beginners', holeNumber: 1 },
  ]);
});

it('can be undone', async () => {
  const { marshal, flight } = await createFlightWithMarshal(server);
  const id = randomUUID();
  await logVisit(marshal, flight, { id });

  await marshal.api.delete(`/flights/${flight.id}/visits/${id}`).expect(204);

  expect(await listInterventions(marshal, flight)).toEqual([]);
});

it('hides its note from an organiser', async () => {
  const { marshal, course } = await createFlightWithMarshal(server);
  const { organiser, eventFlight } = await createEventFlight(server, course);

  await logVisit(marshal, eventFlight);

  expect(await listInterventions(organiser, eventFlight)).toMatchObject([{ note: null }]);
});

it.each(['golfer', 'marshal'])('loses its note when the %s deletes their account', async (role) => {
  const fixture = await createFlightWithMarshal(server);
  await logVisit(fixture.marshal, fixture.flight);

  await fixture[role].api.post('/me/deletion');

  expect(await listInterventions(fixture.course.club.admin, fixture.flight)).toMatchObject([
    { note: null },
  ]);
});
