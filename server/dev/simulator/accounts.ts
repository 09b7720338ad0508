import { kebabCase } from 'es-toolkit';

import type { SignInResponse } from '#server/auth/auth.schemas';

import { type ApiClient, ApiResponseError } from '../apiClient.ts';
import { DEMO_PASSWORD } from '../seed/logins.ts';
import { drawPlayer } from '../simulation/players.ts';
import { createRandomSource } from '../simulation/random.ts';

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiResponseError && error.status === 401;
}

export async function signIn(api: ApiClient, email: string): Promise<ApiClient> {
  const credentials = { email, password: DEMO_PASSWORD };
  const { token } = await api.sendRequest<SignInResponse>('POST', '/auth/login', credentials);
  return api.withToken(token);
}

/** Registers the course's fictional golfer with this index on first use. */
export async function signInGolfer(
  api: ApiClient,
  courseName: string,
  accountIndex: number,
): Promise<ApiClient> {
  const email = `${kebabCase(courseName)}-golfer-${accountIndex}@example.com`;
  try {
    return await signIn(api, email);
  } catch (error) {
    if (!isUnauthorizedError(error)) throw error;
    const { name, handicap } = drawPlayer(createRandomSource('golfer', email));
    const account = { email, password: DEMO_PASSWORD, displayName: name, handicap };
    const { token } = await api.sendRequest<SignInResponse>('POST', '/auth/register', account);
    return api.withToken(token);
  }
}
