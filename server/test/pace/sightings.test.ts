import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createLondonCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { createPlayingFlight, getTimeAgo, NOW, useFixedClock } from '../support/pace.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
useFixedClock();

/** A flight at par time on hole 6, a group without a phone, and a flight at +16 on hole 3. */
async function createDelay({ isGroupKnown = true } = {}) {
  const course = await createLondonCourse(server);
  const ahead = await createPlayingFlight(server, course, ['Ari Stone'], [72, 58, 41, 30, 16, 2]);
  const group = isGroupKnown
    ? await createFlight(server, course, ['Pat Reyes'], { teeTime: getTimeAgo(62) })
    : { id: `${ahead.id}+1` };
  const behind = await createPlayingFlight(server, course, ['Lee Novak'], [52, 30, 5]);
  return { course, ahead, group, behind };
}

async function getOverview(course) {
  const { body } = await course.club.admin.api.get(`/courses/${course.id}/flights`).expect(200);
  return body;
}

function putSighting(course, body, id = randomUUID()) {
  return course.club.admin.api.put(`/courses/${course.id}/sightings/${id}`).send(body);
}

describe('a delay behind a group without a phone', () => {
  it('is a section, and names no flight', async () => {
    const { course, ahead, group, behind } = await createDelay();

    const { flights, delaySections } = await getOverview(course);

    expect(flights.map(({ pace }) => pace.delayCause)).not.toContain('own_pace');
    expect(delaySections).toMatchObject([
      { flightAheadId: ahead.id, flightBehindId: behind.id, groupIds: [group.id, behind.id] },
    ]);
  });
});

describe('PUT /courses/:courseId/sightings/:sightingId', () => {
  it('moves the estimate, and names the group that was seen late', async () => {
    const { course, group } = await createDelay();

    await putSighting(course, { groupId: group.id, holeNumber: 3 }).expect(204);

    expect((await getOverview(course)).flights[1]).toMatchObject({
      estimate: { holeNumber: 3, lastSighting: { holeNumber: 3, at: NOW } },
      pace: { delayCause: 'own_pace', delayEvidence: 'sighting' },
    });
  });

  it('back-dates a sighting that is sent again', async () => {
    const { course, group } = await createDelay();
    const id = randomUUID();
    await putSighting(course, { groupId: group.id, holeNumber: 3 }, id);

    await putSighting(course, { groupId: group.id, holeNumber: 3, at: getTimeAgo(20) }, id);

    const { estimate } = (await getOverview(course)).flights[1];
    expect(estimate.lastSighting).toEqual({ id, holeNumber: 3, at: getTimeAgo(20) });
  });

  it('accepts an inferred group', async () => {
    const { course, group } = await createDelay({ isGroupKnown: false });

    await putSighting(course, { groupId: group.id, holeNumber: 3 }).expect(204);

    expect((await getOverview(course)).inferredGroups).toMatchObject([
      { id: group.id, estimate: { holeNumber: 3 } },
    ]);
  });

  it('rejects a time before the group started', async () => {
    const { course, group } = await createDelay();

    const { body } = await putSighting(course, {
      groupId: group.id,
      holeNumber: 3,
      at: getTimeAgo(120),
    });

    expect(body).toMatchObject({ code: 'invalid_input', params: { path: 'at' } });
  });

  it("rejects another club's flight", async () => {
    const { group } = await createDelay();

    await putSighting(await createLondonCourse(server), {
      groupId: group.id,
      holeNumber: 3,
    }).expect(404);
  });
});

describe('DELETE /courses/:courseId/sightings/:sightingId', () => {
  it('restores the section', async () => {
    const { course, group } = await createDelay();
    const id = randomUUID();
    await putSighting(course, { groupId: group.id, holeNumber: 3 }, id);

    await course.club.admin.api.delete(`/courses/${course.id}/sightings/${id}`).expect(204);

    expect((await getOverview(course)).delaySections).toHaveLength(1);
  });
});
