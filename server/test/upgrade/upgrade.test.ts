// Each directory of `releases` was written by that release's own server and must not change:
// `database.sql` is `pg_dump --data-only --column-inserts`, and `responses.json` is what the server
// then answered, except what depends on the clock. The 1.x releases hold a plain course, a nine
// played twice, and three combinations of three nines that were entered as separate courses. The
// 2.x releases hold what their API scenario wrote, without its deletions.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { cloneDeepWith, partition, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { SessionsService } from '../../src/auth/sessions.service.ts';
import { createApiClient } from '../support/accounts.ts';
import { parseText } from '../support/courseFiles.ts';
import { restoreDatabase } from '../support/releases.ts';
import { useTestServer } from '../support/testServer.ts';

function readReleaseFile(version, name) {
  return readFileSync(path.join(import.meta.dirname, 'releases', version, name), 'utf8');
}

/** These lists have grown: by a kind of intervention, and by a sponsored hole's other numbers. */
const EXTENDED_LIST_KEYS = ['interventions', 'holeNumbers'];

function createExpectedBody(body) {
  return cloneDeepWith(body, (value, key) =>
    EXTENDED_LIST_KEYS.includes(key) && Array.isArray(value)
      ? expect.arrayContaining(value)
      : undefined,
  );
}

describe.each([
  ['1.0.0', 1],
  ['1.1.1', 3],
  ['2.0.0', 22],
  ['2.1.0', 24],
])('the database of release %s', (version, migrationCount) => {
  const server = useTestServer({}, (url) =>
    restoreDatabase(url, migrationCount, readReleaseFile(version, 'database.sql')),
  );
  const [exports, responses] = partition(
    JSON.parse(readReleaseFile(version, 'responses.json')),
    (response) => response.path.endsWith('/geojson'),
  );

  async function requestAs(userId, requestPath) {
    const { token } = await server.app.get(SessionsService).startSession(userId, 'password');
    return (await createApiClient(server, token).get(requestPath).expect(200)).body;
  }

  function findCourseResponse(name) {
    return responses.find(({ body }) => body.name === name && body.teeSets);
  }

  function getCourse(name) {
    const { userId, path: coursePath } = findCourseResponse(name);
    return requestAs(userId, coursePath);
  }

  it.each(responses)(
    'answers $path for $subject as before',
    async ({ userId, path: requestPath, body }) => {
      expect(await requestAs(userId, requestPath)).toMatchObject(createExpectedBody(body));
    },
  );

  it.each(exports)('has an export of $subject that still imports', ({ subject, body }) => {
    const [{ course }] = parseText(JSON.stringify(body));

    const expectedHoles = findCourseResponse(subject).body.holes.map(
      ({ par, strokeIndex, tee, greenCentre }) => ({ par, strokeIndex, tee, greenCentre }),
    );
    expect(course).toMatchObject({ ...body.fairpace, holes: expectedHoles });
  });

  it('finds each golfer who has played', async () => {
    const { rows } = await server.database.execute(sql`
      select distinct club_id, club_memberships.user_id as admin_id, display_name
      from rounds
      join users on users.id = rounds.user_id
      join flights on flights.id = flight_id
      join courses on courses.id = course_id
      join club_memberships using (club_id)
      where role = 'admin' and participant_id is null and removal_reason is null
        and deletion_requested_at is null and display_name <> 'Guest'`);

    expect(rows).not.toHaveLength(0);
    for (const { club_id: clubId, admin_id: adminId, display_name: name } of rows) {
      const query = new URLSearchParams({ search: name });
      expect(await requestAs(adminId, `/clubs/${clubId}/golfers?${query}`)).toContainEqual(
        expect.objectContaining({ name }),
      );
    }
  });

  it('opens each stored day in Day review, with every tracked flight explained', async () => {
    const { rows } = await server.database.execute(sql`
      select course_id, play_date::text, min(user_id::text) as admin_id,
        array_agg(distinct flights.id::text) as flight_ids
      from flights
      join hole_logs on flight_id = flights.id
      join courses on courses.id = course_id
      join club_memberships using (club_id)
      where role = 'admin' and placement = 'gps'
      group by 1, 2`);

    expect(rows).not.toHaveLength(0);
    for (const row of rows) {
      const dayPath = `/courses/${row.course_id}/days/${row.play_date}`;
      const { flights } = await requestAs(row.admin_id, dayPath);
      const explainedFlights = flights.filter(({ explanation, holes }) => explanation && holes[0]);
      expect(explainedFlights.map(({ id }) => id)).toEqual(expect.arrayContaining(row.flight_ids));
      expect(await requestAs(row.admin_id, `${dayPath}/tracks`)).toBeInstanceOf(Array);
    }
  });

  describe.runIf(version.startsWith('1.'))('with courses from before nines', () => {
    it('makes a repeated nine one nine', async () => {
      const { holes } = await getCourse('Saltmarsh Links');

      expect(uniq(holes.map(({ id }) => id))).toHaveLength(9);
    });

    it('makes separate combinations share their nines, named after the courses', async () => {
      const redWhite = await getCourse('Alder Park Red/White');
      const blueRed = await getCourse('Alder Park Blue/Red');

      expect(blueRed.holes[12]).toMatchObject({ id: redWhite.holes[3].id, label: 'Red 4' });
    });

    it('leaves the holes of a plain course their numbers', async () => {
      expect((await getCourse('Heron Lakes')).holes[12].label).toBe('13');
    });
  });
});
