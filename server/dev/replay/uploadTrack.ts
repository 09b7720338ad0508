import { randomUUID } from 'node:crypto';

import {
  type CourseDraft,
  type FlightProgress,
  MAX_FIXES_PER_REQUEST,
  type Timestamp,
} from '@fairpace/domain';
import { chunk } from 'es-toolkit';

import type { SignInResponse } from '#server/auth/auth.schemas';
import type { CourseSetup } from '#server/courses/courseSetup.schemas';
import type { Flight } from '#server/flights/schemas/flights.schemas';

import type { ApiClient } from '../apiClient.ts';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../seed/logins.ts';
import type { ReplayStep } from './detectHoles.ts';

async function publishCourse(api: ApiClient, course: CourseDraft): Promise<string> {
  const { token, user } = await api.sendRequest<SignInResponse>('POST', '/auth/login', {
    email: DEMO_LOGINS.heronLakes.admin.email,
    password: DEMO_PASSWORD,
  });
  const admin = api.withToken(token);
  const id = randomUUID();
  const { revision } = await admin.sendRequest<CourseSetup>(
    'POST',
    `/clubs/${user.clubs[0]?.id}/courses`,
    { id, course },
  );
  await admin.sendRequest('POST', `/courses/${id}/publish`, { revision });
  return id;
}

/** A new account, because a demo golfer can be in another flight. */
async function registerGolfer(api: ApiClient): Promise<ApiClient> {
  const { token } = await api.sendRequest<SignInResponse>('POST', '/auth/register', {
    email: `replay-${randomUUID()}@example.com`,
    password: DEMO_PASSWORD,
    displayName: 'Replay Golfer',
    handicap: null,
  });
  return api.withToken(token);
}

/** Publishes `course` in the first demo club and plays `steps` on it. */
export async function uploadTrack(
  api: ApiClient,
  course: CourseDraft,
  steps: ReplayStep[],
  teeTime: Timestamp,
): Promise<FlightProgress> {
  const courseId = await publishCourse(api, course);
  const golfer = await registerGolfer(api);
  const flightId = randomUUID();
  await golfer.sendRequest('POST', '/flights', { id: flightId, courseId, teeTime });
  const commandIndex = Math.max(
    0,
    steps.findIndex((step) => step.command),
  );
  for (const part of [steps.slice(0, commandIndex), steps.slice(commandIndex)]) {
    const command = part[0]?.command;
    if (command) await golfer.sendRequest('POST', `/flights/${flightId}/commands`, command);
    for (const batch of chunk(part, MAX_FIXES_PER_REQUEST))
      await golfer.sendRequest('POST', '/fixes', { flightId, fixes: batch.map(({ fix }) => fix) });
  }
  const { progress } = await golfer.sendRequest<Flight>('GET', `/flights/${flightId}`);
  return progress;
}
