import { removeTeeSet } from '@fairpace/domain';
import { expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import {
  createEvent,
  createEventWithFlights,
  joinAsParticipant,
  saveParticipant,
  scoreParticipant,
} from '../support/events.ts';
import { createFlight } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function editCourse({ id, club }, changeDraft) {
  const { body } = await club.admin.api.get(`/courses/${id}/setup`);
  return club.admin.api
    .put(`/courses/${id}/setup`)
    .send({ revision: body.revision, course: changeDraft(body.course) });
}

async function raiseFirstPar(course) {
  const { status } = await editCourse(course, (draft) => ({
    ...draft,
    holes: draft.holes.with(0, { ...draft.holes[0], par: 5 }),
  }));
  expect(status).toBe(200);
}

it("keeps the pars of a guest's round that a user takes over after an edit", async () => {
  const [course, user] = [await createCourse(server), await createUser(server)];
  const { code, rounds } = await createFlight(server, course, ['Pat Reyes'], {
    holeLogs: [{ holeNumber: 1, enteredAt: Date.now() }],
  });
  await raiseFirstPar(course);

  await user.api.post('/flights/join').send({ code, guestRoundId: rounds[0].id }).expect(200);

  const { body } = await user.api.get(`/rounds/${rounds[0].id}/scores`);
  expect(body.holes[0].par).toBe(4);
});

it("calculates a scored round's playing handicap from the pars that it was played with", async () => {
  const event = await createEventWithFlights(server, {
    teeSetId: 'white',
    handicapAllowancePercent: 85,
  });
  const golfer = await joinAsParticipant(server, event, event.ann);
  await scoreParticipant(golfer, event.ann, 1, { strokes: 4 }).expect(200);
  await raiseFirstPar(event.course);

  const { body } = await saveParticipant(event, { ...event.ann, handicap: 27.7 });

  expect(body.playingHandicap).toBe(26);
});

it("refuses to remove the tee set of an open event's participant", async () => {
  const event = await createEvent(server);
  await saveParticipant(event, { teeSetId: 'white' }).expect(200);

  const { body } = await editCourse(event.course, (draft) => removeTeeSet(draft, 'white'));

  expect(body).toMatchObject({ code: 'course_in_play', params: { field: 'teeSets' } });
});
