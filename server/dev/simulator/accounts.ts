import { kebabCase } from 'es-toolkit';

import type { SignInResponse } from '#server/auth/auth.schemas';

import { type ApiClient, ApiResponseError } from '../apiClient.ts';
import { DEMO_PASSWORD, type DemoLogin } from '../seed/logins.ts';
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

export function createSimulatedLogin(courseName: string, accountIndex: number): DemoLogin {
  const email = `${kebabCase(courseName)}-golfer-${accountIndex}@example.com`;
  const { name, handicap } = drawPlayer(createRandomSource('golfer', email));
  return { email, displayName: name, handicap };
}

/** The seed creates these accounts. One that is missing, as after a deletion, is registered. */
export async function signInGolfer(
  api: ApiClient,
  courseName: string,
  accountIndex: number,
): Promise<ApiClient> {
  const login = createSimulatedLogin(courseName, accountIndex);
  try {
    return await signIn(api, login.email);
  } catch (error) {
    if (!isUnauthorizedError(error)) throw error;
    const account = { ...login, password: DEMO_PASSWORD };
    const { token } = await api.sendRequest<SignInResponse>('POST', '/auth/register', account);
    return api.withToken(token);
  }
}
