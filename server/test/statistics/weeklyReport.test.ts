import { MS_PER_DAY } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { MailService } from '../../src/mail/mail.service.ts';
import { SubscriptionsService } from '../../src/reports/subscriptions.service.ts';
import {
  createPastFlights,
  FIRST_TEE_TIME,
  getStatistics,
  useNineHoleCourse,
} from '../support/statistics.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const course = useNineHoleCourse(server);

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** One flight a day from Monday 1 June. Those of the second week lose 10 minutes on hole 2. */
function createTwoWeeks() {
  const flights = range(14).map((dayIndex) => ({
    players: ['Kim Lee'],
    usesCarts: dayIndex === 13,
    extraMinutes: { 2: dayIndex < 7 ? 0 : 10 },
  }));
  return createPastFlights(server, course, flights);
}

describe('a comparison', () => {
  const WEEKS = {
    from: '2026-06-08',
    to: '2026-06-14',
    otherFrom: '2026-06-01',
    otherTo: '2026-06-07',
  };

  it('gives the difference in round time with its samples', async () => {
    await createTwoWeeks();

    const { differences } = await getStatistics(course, 'comparison', WEEKS);

    expect(differences[0]).toMatchObject({
      period: { mean: 136, flightCount: 7, dayCount: 7 },
      otherPeriod: { mean: 126 },
      difference: 10,
    });
  });

  it.each([
    [{ days: 'weekends' }, 2],
    [{ transport: 'carts' }, 1],
    [{ groupSize: 1 }, 7],
    [{ groupSize: 4 }, 0],
    [{ play: 'events' }, 0],
  ])('keeps, for %o, %d flights', async (filters, expectedCount) => {
    await createTwoWeeks();

    const { differences } = await getStatistics(course, 'comparison', { ...WEEKS, ...filters });

    expect(differences[0].period.flightCount).toBe(expectedCount);
  });
});

it('reports the week that contains a date', async () => {
  await createTwoWeeks();

  const { body } = await course.club.admin.api.get(
    `/courses/${course.id}/weekly-report?date=2026-06-10`,
  );

  expect(body.items.slice(0, 3)).toMatchObject([
    { value: '2:16', detail: 'Over 7 flights. 10 min slower than the week before (7 flights).' },
    { label: 'Groups tracked' },
    { value: 'Hole 2' },
  ]);
});

describe("an admin's e-mail", () => {
  async function subscribeUntilMonday() {
    await createTwoWeeks();
    const service = server.app.get(SubscriptionsService);
    vi.useFakeTimers({ toFake: ['Date'], now: FIRST_TEE_TIME + 10 * MS_PER_DAY });
    await service.setSubscription(course.club.admin.id, course.id, true);
    vi.setSystemTime(FIRST_TEE_TIME + 14 * MS_PER_DAY);
    return service;
  }

  function listReports() {
    return server.inbox.mails.filter(({ recipient }) => recipient === course.club.admin.email);
  }

  it('is sent once when several processes run the job', async () => {
    const service = await subscribeUntilMonday();

    await Promise.all([service.sendDueReports(), service.sendDueReports()]);
    await service.sendDueReports();

    expect(listReports()).toMatchObject([
      { subject: 'Pace of play at Heron Lakes, week to 14 June' },
    ]);
  });

  it('is sent by the next run after a failure', async () => {
    const service = await subscribeUntilMonday();
    vi.spyOn(server.app.get(MailService), 'sendMail').mockRejectedValueOnce(
      new Error('SMTP is down'),
    );
    await service.sendDueReports();

    await service.sendDueReports();

    expect(listReports()).toHaveLength(1);
  });

  it('is switched off by its link, without signing in', async () => {
    const service = await subscribeUntilMonday();
    await service.sendDueReports();
    const [, token] = /stop-report#token=(\S+)/.exec(listReports()[0].text);

    await server.api.post('/weekly-report/unsubscribe').send({ token }).expect(204);

    expect(await service.getSubscription(course.club.admin.id, course.id)).toEqual({
      isSubscribed: false,
    });
  });
});
