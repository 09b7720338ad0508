import { randomUUID } from 'node:crypto';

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
