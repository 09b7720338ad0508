import type { INestApplicationContext } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '#server/database/database';
import { clubs, users } from '#server/database/schema/index';

import { createHeronLakesCourse, createSaltmarshLinksCourse } from '../demoCourses/index.ts';
import { seedAlderPark } from './alderPark.ts';
import { seedClub, seedSimulatedGolfers } from './clubs.ts';
import { seedEvents } from './events.ts';
import { seedHistory } from './history.ts';
import { DEMO_LOGINS } from './logins.ts';
import { seedClubSponsor } from './sponsors.ts';
import { seedTeeSheet } from './teeSheet.ts';

async function seedDemoData(app: INestApplicationContext): Promise<void> {
  const heronLakes = await seedClub(app, {
    name: 'Heron Lakes Golf Club',
    course: createHeronLakesCourse(),
    logins: DEMO_LOGINS.heronLakes,
  });
  const saltmarshLinks = await seedClub(app, {
    name: 'Saltmarsh Golf Club',
    course: createSaltmarshLinksCourse(),
    logins: DEMO_LOGINS.saltmarshLinks,
  });
  await seedSimulatedGolfers(app, heronLakes.course.name);
  await seedSimulatedGolfers(app, saltmarshLinks.course.name);
  await seedHistory(app, heronLakes);
  await seedHistory(app, saltmarshLinks);
  await seedAlderPark(app);
  await seedClubSponsor(app, heronLakes.course.clubId);
  await seedEvents(app, heronLakes);
  await seedTeeSheet(app, heronLakes.course);
}

/** Seeds everything or nothing. Returns false for a database that has a user or a club, or is being seeded. */
export function seedEmptyDatabase(app: INestApplicationContext): Promise<boolean> {
  const database = app.get(Database);
  return database.runInTransaction(async () => {
    const { client } = database;
    // Waiting for another process's seed could exceed the query timeout.
    const { rows } = await client.execute(
      sql`select pg_try_advisory_xact_lock(hashtext('fairpace_seed')) as locked`,
    );
    if (!rows[0]?.locked) return false;
    if ((await client.$count(users)) > 0 || (await client.$count(clubs)) > 0) return false;
    await seedDemoData(app);
    return true;
  });
}
