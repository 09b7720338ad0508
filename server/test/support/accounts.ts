import { randomUUID } from 'node:crypto';

import request from 'supertest';

import { SessionsService } from '../../src/auth/sessions.service.ts';
import { clubMemberships, clubs, users } from '../../src/database/schema/index.ts';

export const PASSWORD = 'correct horse battery';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createApiClient(server, token) {
  return request.agent(server.url).auth(token, { type: 'bearer' });
}

/** A verified, signed-in user without a password. `user.api` sends requests with their token. */
export async function createUser(server, overrides = {}) {
  const [user] = await server.database
    .insert(users)
    .values({
      email: createEmail(),
      emailVerifiedAt: Date.now(),
      displayName: 'Alex Moreau',
      handicap: 12,
      ...overrides,
    })
    .returning();
  const { token } = await server.app.get(SessionsService).startSession(user.id, 'password');
  return { ...user, token, api: createApiClient(server, token) };
}

/** An unverified user who registered through the API with `PASSWORD`. */
export async function registerUser(server, overrides = {}) {
  const { body } = await server.api
    .post('/auth/register')
    .send({
      email: createEmail(),
      password: PASSWORD,
      displayName: 'Alex Moreau',
      handicap: 12,
      ...overrides,
    })
    .expect(200);
  return { ...body.user, token: body.token, api: createApiClient(server, body.token) };
}

export async function createStaff(server, club, role, overrides = {}) {
  const user = await createUser(server, { displayName: 'Dana Moss', ...overrides });
  await server.database.insert(clubMemberships).values({ userId: user.id, clubId: club.id, role });
  return user;
}

/** A club with one admin, `club.admin`. */
export async function createClub(server, name = 'Heron Lakes Golf Club') {
  const [club] = await server.database.insert(clubs).values({ name }).returning();
  return { ...club, admin: await createStaff(server, club, 'admin') };
}
