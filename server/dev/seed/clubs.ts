import { randomUUID } from 'node:crypto';

import { type CourseDraft, movePoint, MS_PER_DAY } from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';
import * as argon2 from '@node-rs/argon2';
import { once, range, uniq } from 'es-toolkit';

import { ClubsRepository } from '#server/clubs/clubs.repository';
import type { PublishedCourse } from '#server/courses/courses.schemas';
import { CoursesService } from '#server/courses/courses.service';
import { CourseSetupService } from '#server/courses/setup/courseSetup.service';
import { FlagsRepository } from '#server/courses/state/flags.repository';
import { getLocalDate } from '#server/courses/localTime';
import type { ClubRole } from '#server/database/schema/index';
import { UsersRepository } from '#server/users/users.repository';

import { createSimulatedLogin } from '../simulator/accounts.ts';
import { ACCOUNT_COUNT } from '../simulator/teeSheet.ts';
import { type ClubLogins, DEMO_PASSWORD, type DemoLogin } from './logins.ts';

const FLAG_DAY_COUNT = 30;
const FLAG_OFFSET_METERS = 7;
/** Shares no factor with 360, so that flags differ between holes and between days. */
const FLAG_ROTATION_DEGREES = 137;

interface DemoClub {
  name: string;
  course: CourseDraft;
  logins: ClubLogins;
}

export interface SeededClub {
  course: PublishedCourse;
  golferId: string;
  marshalId: string;
  adminId: string;
  organiserId: string;
}

const hashDemoPassword = once(() => argon2.hash(DEMO_PASSWORD));

async function seedUser(app: INestApplicationContext, login: DemoLogin): Promise<string> {
  const user = await app.get(UsersRepository).insertUser({
    ...login,
    emailVerifiedAt: Date.now(),
    passwordHash: await hashDemoPassword(),
  });
  if (!user) throw new Error(`An account with email ${login.email} exists`);
  return user.id;
}

async function seedFlags(app: INestApplicationContext, course: PublishedCourse): Promise<void> {
  const dates = uniq(
    range(FLAG_DAY_COUNT).map((dayIndex) =>
      getLocalDate(Date.now() + dayIndex * MS_PER_DAY, course.timeZone),
    ),
  );
  await app.get(FlagsRepository).insertFlags(
    dates.flatMap((date, dayIndex) =>
      course.holes.map(({ id, number, greenCentre }) => ({
        holeId: id,
        date,
        point: movePoint(
          greenCentre,
          FLAG_OFFSET_METERS,
          (dayIndex + number) * FLAG_ROTATION_DEGREES,
        ),
      })),
    ),
  );
}

export async function seedCourse(
  app: INestApplicationContext,
  clubId: string,
  course: CourseDraft,
): Promise<PublishedCourse> {
  const setup = app.get(CourseSetupService);
  const draft = await setup.createCourse(clubId, { id: randomUUID(), course });
  await setup.publishCourse(draft.id, draft.revision);
  return app.get(CoursesService).getPublishedCourse(draft.id);
}

/** A club with one published course, its daily flags and a login for each role. */
export async function seedClub(
  app: INestApplicationContext,
  { name, course, logins }: DemoClub,
): Promise<SeededClub> {
  const clubs = app.get(ClubsRepository);
  const { id: clubId } = await clubs.insertClub(name);

  async function seedStaff(role: ClubRole): Promise<string> {
    const userId = await seedUser(app, logins[role]);
    await clubs.insertMembership({ clubId, userId, role });
    return userId;
  }

  const publishedCourse = await seedCourse(app, clubId, course);
  await seedFlags(app, publishedCourse);

  return {
    course: publishedCourse,
    golferId: await seedUser(app, logins.golfer),
    marshalId: await seedStaff('marshal'),
    adminId: await seedStaff('admin'),
    organiserId: await seedStaff('organiser'),
  };
}

export async function seedSimulatedGolfers(
  app: INestApplicationContext,
  courseName: string,
): Promise<void> {
  for (const accountIndex of range(ACCOUNT_COUNT))
    await seedUser(app, createSimulatedLogin(courseName, accountIndex));
}
