import { randomUUID } from 'node:crypto';

import { GUEST_NAME } from '@fairpace/domain';
import type { INestApplicationContext } from '@nestjs/common';

import { SessionsService } from '#server/auth/sessions.service';
import { Database } from '#server/database/database';
import { clubMemberships, type ClubRole, users } from '#server/database/schema/index';

export interface Actor {
  id: string;
  email: string;
  displayName: string;
  token: string;
}

interface ActorOptions {
  displayName: string;
  passwordHash?: string;
  membership?: { clubId: string; role: ClubRole };
}

/** A guest session that has not joined `guestFlightId`. */
export async function createGuestActor(
  app: INestApplicationContext,
  guestFlightId: string = randomUUID(),
): Promise<Actor> {
  const [id, displayName] = [randomUUID(), GUEST_NAME];
  await app.get(Database).client.insert(users).values({ id, displayName, guestFlightId });
  const { token } = await app.get(SessionsService).startSession(id, 'guest');
  return { id, email: `${id}@example.com`, displayName, token };
}

/** A verified, signed-in user. */
export async function createActor(
  app: INestApplicationContext,
  { membership, ...values }: ActorOptions,
): Promise<Actor> {
  const { client } = app.get(Database);
  const id = randomUUID();
  const email = `${randomUUID()}@example.com`;
  await client
    .insert(users)
    .values({ ...values, id, email, emailVerifiedAt: Date.now(), handicap: 12 });
  if (membership) await client.insert(clubMemberships).values({ ...membership, userId: id });
  const { token } = await app.get(SessionsService).startSession(id, 'password');
  return { id, email, displayName: values.displayName, token };
}
