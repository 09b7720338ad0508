import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createSaltmarshLinksCourse } from '../../dev/demoCourses/index.ts';
import { listHoleWays, serializeOsmXml } from '../../dev/demoCourses/osmFiles.ts';
import { createClub, createUser } from '../support/accounts.ts';
import { buildCourse, createCourse } from '../support/courses.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const OSM_FILE = serializeOsmXml(createSaltmarshLinksCourse().holes.flatMap(listHoleWays));

function previewFile(club, content) {
  return club.admin.api
    .post(`/clubs/${club.id}/course-previews`)
    .attach('file', Buffer.from(content), 'course');
}

it('previews a file without saving it', async () => {
  const club = await createClub(server);

  const preview = await previewFile(club, OSM_FILE);

  expect(preview.body).toMatchObject([{ course: { holeCount: 9 }, warnings: [] }]);
  await club.admin.api.get(`/clubs/${club.id}/courses`).expect(200, []);
});

it('gives a golfer an imported course once it is published', async () => {
  const [club, golfer, id] = [await createClub(server), await createUser(server), randomUUID()];
  const [{ course }] = (await previewFile(club, OSM_FILE)).body;

  await club.admin.api.post(`/clubs/${club.id}/courses`).send({ id, course }).expect(200);
  await club.admin.api.post(`/courses/${id}/publish`).send({ revision: 1 }).expect(200);

  const { body } = await golfer.api.get(`/courses/${id}`);
  expect(body.holes.map((hole) => hole.parTimeMin)).toEqual([14, 14, 11, 17, 14, 14, 11, 17, 14]);
});

it("returns the importer's error", async () => {
  const response = await previewFile(await createClub(server), OSM_FILE.slice(0, 500));

  expect([response.status, response.body.code]).toEqual([422, 'course_file_malformed']);
});

it('names the limit for a file over 20 MB', async () => {
  const { body } = await previewFile(await createClub(server), Buffer.alloc(20_971_521));

  expect(body).toMatchObject({ code: 'payload_too_large', params: { limitBytes: 20_971_520 } });
});

it('exports a file that imports back to the same course', async () => {
  const { id, club } = await createCourse(server);

  const download = await club.admin.api.get(`/courses/${id}/geojson`);

  expect(download.headers['content-disposition']).toBe(
    'attachment; filename="heron-lakes.geojson"',
  );
  expect((await previewFile(club, download.text)).body[0].course).toMatchObject(buildCourse());
});

it('gives a golfer the scenery, and only an admin the unassigned shapes', async () => {
  const { centre, holes } = buildCourse();
  const scenery = [{ type: 'tree', points: [centre] }];
  const unassignedShapes = [{ type: 'green', polygon: holes[0].greenPolygon, innerRings: [] }];
  const { id, club } = await createCourse(server, undefined, { scenery, unassignedShapes });

  const { body: course } = await (await createUser(server)).api.get(`/courses/${id}`);
  const { body: setup } = await club.admin.api.get(`/courses/${id}/setup`);

  expect([course.scenery, course.unassignedShapes]).toEqual([scenery, undefined]);
  expect(setup.course).toMatchObject({ scenery, unassignedShapes });
});
