import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR } from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';
import * as argon2 from '@node-rs/argon2';

import { generateCode, generateToken, hashToken } from '#server/access/tokens';
import type { PublishedCourse } from '#server/courses/courses.schemas';
import { Database } from '#server/database/database';
import { type ClubRole, invitations, loginTokens } from '#server/database/schema/index';

import { type Actor, createActor, createGuestActor } from './actors.ts';

export const SCENARIO_PASSWORD = 'scenario password';

export type ActorName =
  /** Plays in the event flight `flightId`. */
  | 'player'
  /** Plays in another flight of the same event. */
  | 'otherPlayer'
  /** Plays in `openFlightId`, which belongs to no event. */
  | 'openPlayer'
  /** Joins and leaves `openFlightId`. */
  | 'visitor'
  /** Signs in with a password, links and codes. */
  | 'accountOwner'
  /** A guest who creates an account. */
  | 'registeringGuest'
  /** Signs out. */
  | 'leavingUser'
  | 'marshal'
  /** Loses the role. */
  | 'leavingMarshal'
  | 'admin'
  | 'organiser';

interface MailedSecrets {
  magicToken: string;
  magicCode: string;
  verificationToken: string;
  invitationToken: string;
}

/** A day at one course, on which `SCENARIO_STEPS` calls every operation of the API. */
export interface Scenario {
  course: PublishedCourse;
  actors: Record<ActorName, Actor>;
  secrets: MailedSecrets;
  /** Ids and codes by name. They fill the path parameter of the same name. */
  values: Record<string, string>;
}

async function insertMailedSecrets(
  app: INestApplicationContext,
  clubId: string,
  email: string,
): Promise<MailedSecrets> {
  const secrets = {
    magicToken: generateToken(),
    magicCode: generateCode(),
    verificationToken: generateToken(),
    invitationToken: generateToken(),
  };
  const validity = { email, expiresAt: Date.now() + MS_PER_HOUR };
  const { client } = app.get(Database);
  await client.insert(loginTokens).values([
    { ...validity, purpose: 'magic_link', tokenHash: hashToken(secrets.magicToken) },
    {
      ...validity,
      purpose: 'magic_link',
      tokenHash: hashToken(generateToken()),
      codeHash: hashToken(secrets.magicCode),
    },
    { ...validity, purpose: 'verification', tokenHash: hashToken(secrets.verificationToken) },
  ]);
  await client.insert(invitations).values({
    ...validity,
    clubId,
    role: 'marshal',
    tokenHash: hashToken(secrets.invitationToken),
    sentAt: Date.now(),
  });
  return secrets;
}

export async function createScenario(
  app: INestApplicationContext,
  course: PublishedCourse,
): Promise<Scenario> {
  const { clubId } = course;
  const createGolfer = (displayName: string): Promise<Actor> => createActor(app, { displayName });
  const createStaff = (role: ClubRole): Promise<Actor> =>
    createActor(app, { displayName: 'Dana Moss', membership: { clubId, role } });

  const actors = {
    player: await createGolfer('Zinnia Quarrington'),
    otherPlayer: await createGolfer('Robin Ashby'),
    openPlayer: await createGolfer('Sam Ferreira'),
    visitor: await createGolfer('Kim Dahl'),
    registeringGuest: await createGuestActor(app),
    leavingUser: await createGolfer('Lee Novak'),
    accountOwner: await createActor(app, {
      displayName: 'Ari Stone',
      passwordHash: await argon2.hash(SCENARIO_PASSWORD),
    }),
    marshal: await createStaff('marshal'),
    leavingMarshal: await createStaff('marshal'),
    admin: await createStaff('admin'),
    organiser: await createStaff('organiser'),
  };
  return {
    course,
    actors,
    secrets: await insertMailedSecrets(app, clubId, actors.accountOwner.email),
    values: {
      clubId,
      courseId: course.id,
      draftCourseId: randomUUID(),
      eventId: randomUUID(),
      flightId: randomUUID(),
      otherFlightId: randomUUID(),
      openFlightId: randomUUID(),
      participantId: randomUUID(),
      otherParticipantId: randomUUID(),
      guestRoundId: randomUUID(),
      messageId: randomUUID(),
      skipRequestId: randomUUID(),
      delayId: randomUUID(),
      suspensionId: randomUUID(),
      sponsorId: randomUUID(),
      eventSponsorId: randomUUID(),
      draftEventId: randomUUID(),
      draftFlightId: randomUUID(),
      guestRequestKey: randomUUID(),
      holeNumber: '1',
    },
  };
}
