import { FIX_INTERVAL_MS, MS_PER_SECOND } from '@fairpace/domain';
import { delay, retry } from 'es-toolkit';

import { ApiClient } from './apiClient.ts';
import { createHeronLakesCourse, createSaltmarshLinksCourse } from './demoCourses/index.ts';
import { type ClubLogins, DEMO_LOGINS } from './seed/logins.ts';
import { CourseSimulator } from './simulator/courseSimulator.ts';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:3000';

const api = new ApiClient(API_URL);

async function waitUntilServerIsReady(): Promise<void> {
  await retry(() => api.sendRequest('GET', '/health/ready'), { delay: MS_PER_SECOND });
}

async function playCourse(courseName: string, logins: ClubLogins): Promise<never> {
  await waitUntilServerIsReady();
  const simulator = await CourseSimulator.connectToCourse(api, courseName, logins.marshal.email);
  await simulator.playUntil(Date.now());
  console.log(`Flights are playing at ${courseName}.`);
  for (;;) {
    await delay(FIX_INTERVAL_MS - (Date.now() % FIX_INTERVAL_MS));
    await simulator.playUntil(Date.now());
  }
}

/** The development server restarts on every edit, and its database can be replaced. */
async function playCourseWithRestarts(courseName: string, logins: ClubLogins): Promise<never> {
  for (;;) {
    await playCourse(courseName, logins).catch((error: unknown) => {
      console.warn(`Reconnecting ${courseName} after: ${String(error)}`);
    });
    await delay(FIX_INTERVAL_MS);
  }
}

console.log(`Waiting for the server at API_URL ${API_URL}.`);
await Promise.all([
  playCourseWithRestarts(createHeronLakesCourse().name, DEMO_LOGINS.heronLakes),
  playCourseWithRestarts(createSaltmarshLinksCourse().name, DEMO_LOGINS.saltmarshLinks),
]);
