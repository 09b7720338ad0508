import { beforeAll, describe, expect, it, vi } from 'vitest';

import { createSaltmarshLinksCourse } from '../../dev/demoCourses/index.ts';
import { ConditionsRepository } from '../../src/courses/state/conditions.repository.ts';
import { CoursesRepository } from '../../src/courses/courses.repository.ts';
import { CoursesService } from '../../src/courses/courses.service.ts';
import { Database } from '../../src/database/database.ts';
import { createClub, createStaff, createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function searchNames(golfer, search) {
  const { body } = await golfer.api.get('/courses').query({ search }).expect(200);
  return body.map(({ name }) => name);
}

describe('search', () => {
  beforeAll(() => createCourse(server, undefined, { name: "St. Émile's Park", town: 'Tromsø' }));

  it.each(['EMILES', 'st émile', 'tromso', 'tromsø park'])(
    'finds a course by %j',
    async (search) => {
      expect(await searchNames(await createUser(server), search)).toEqual(["St. Émile's Park"]);
    },
  );

  it("finds a course by its club's name", async () => {
    await createCourse(server, await createClub(server, 'Sügar Creek'), { name: 'Jones / Trent' });

    expect(await searchNames(await createUser(server), 'sugar trent')).toEqual(['Jones / Trent']);
  });

  it('treats SQL wildcards as separators', async () => {
    expect(await searchNames(await createUser(server), 'z%_\\\u0000')).toEqual([]);
  });

  it("lists the golfer's own recent courses first", async () => {
    const [golfer, otherGolfer] = [await createUser(server), await createUser(server)];
    await createCourse(server, undefined, { name: 'Alder', town: 'Fenby' });
    await createFlight(
      server,
      await createCourse(server, undefined, { name: 'Willow', town: 'Fenby' }),
      [golfer],
    );

    expect(await searchNames(golfer, 'fenby')).toEqual(['Willow', 'Alder']);
    expect(await searchNames(otherGolfer, 'fenby')).toEqual(['Alder', 'Willow']);
  });

  it("returns the tee set of the golfer's latest round", async () => {
    const golfer = await createUser(server);
    const teeSets = ['yellow', 'red'].map((id) => ({
      id,
      name: id,
      colour: id,
      courseRating: null,
      slope: null,
    }));
    const course = await createCourse(server, undefined, { name: 'Rowan', teeSets });
    await createFlight(server, course, [golfer], { teeSetId: 'red' });
    await createFlight(server, course, [golfer], { teeSetId: 'yellow', teeTime: 0 });

    const { body } = await golfer.api.get('/courses?search=rowan');

    expect(body[0].lastTeeSetId).toBe('red');
  });

  it('returns the first tee as the centre of a course without one', async () => {
    const golfer = await createUser(server);
    const course = await createCourse(server, undefined, { name: 'Larch', centre: null });

    const { body } = await golfer.api.get('/courses?search=larch');

    expect(body[0].centre).toEqual(course.holes[0].tee);
  });
});

describe('a draft', () => {
  it('is invisible to golfers', async () => {
    const { id } = await createCourse(server, undefined, { name: 'Secret', isPublished: false });
    const golfer = await createUser(server);

    expect(await searchNames(golfer, 'secret')).toEqual([]);
    await golfer.api.get(`/courses/${id}`).expect(404);
    await golfer.api.get(`/courses/${id}/flags`).expect(404);
  });

  it("is listed for the club's staff", async () => {
    const { id, club } = await createCourse(server, undefined, {
      isPublished: false,
      timeZone: 'Asia/Tokyo',
    });
    const organiser = await createStaff(server, club, 'organiser');

    const { body } = await organiser.api.get(`/clubs/${club.id}/courses`);

    expect(body).toMatchObject([{ id, isPublished: false, par: 72, utcOffsetMinutes: 540 }]);
  });
});

it('shows an unpublished course only to golfers with a round on it', async () => {
  const [course, player, otherGolfer] = [
    await createCourse(server),
    await createUser(server),
    await createUser(server),
  ];
  await createFlight(server, course, [player]);

  await course.club.admin.api.post(`/courses/${course.id}/unpublish`).expect(200);

  expect((await player.api.get(`/courses/${course.id}`)).status).toBe(200);
  expect((await otherGolfer.api.get(`/courses/${course.id}`)).status).toBe(404);
});

describe('the course cache', () => {
  it('runs no query for a cached revision', async () => {
    const { id } = await createCourse(server);
    const setup = await server.app.get(CoursesRepository).findSetup(id);
    const findSetup = vi.fn().mockResolvedValue(setup);
    const service = new CoursesService(
      { findSetup },
      server.app.get(ConditionsRepository),
      server.app.get(Database),
    );

    await service.getPublishedCourse(id, 1);
    await service.getPublishedCourse(id, 1);

    expect(findSetup).toHaveBeenCalledOnce();
  });

  it('holds no fairways, although the API returns them', async () => {
    const { id, club } = await createCourse(server, undefined, createSaltmarshLinksCourse());

    const cachedCourse = await server.app.get(CoursesService).getPublishedCourse(id);

    expect(cachedCourse.holes[0].fairways).toBeUndefined();
    expect((await club.admin.api.get(`/courses/${id}`)).body.holes[0].fairways).toHaveLength(1);
  });

  it('returns the new revision of a course that was fetched before an edit', async () => {
    const { id, club } = await createCourse(server);
    await club.admin.api.get(`/courses/${id}`).expect(200);

    await club.admin.api
      .put(`/courses/${id}/par-times`)
      .send({ parTimes: [{ holeNumber: 1, parTimeMin: 20 }] });

    expect((await club.admin.api.get(`/courses/${id}`)).body.holes[0].parTimeMin).toBe(20);
  });

  it('sees a change from another process', async () => {
    const { id, club } = await createCourse(server);
    const service = new CoursesService(
      server.app.get(CoursesRepository),
      server.app.get(ConditionsRepository),
      server.app.get(Database),
    );
    await service.getOpenCourse(id);

    await club.admin.api.post(`/courses/${id}/unpublish`);

    await expect(service.getOpenCourse(id)).rejects.toMatchObject({ code: 'not_found' });
  });
});
