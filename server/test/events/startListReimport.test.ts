import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createEvent, getEventResource, sendStartList } from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const CSV = 'Name,Time\nKim Dahl,08:00\nGuest,08:00\nGuest,08:00\nLee Novak,08:30\nGuest,08:30';

async function listFlights(event) {
  const { flights, utcOffsetMinutes } = await getEventResource(event, 'flights');
  return flights.map(({ code, teeTime, participants }) => ({
    code,
    localTime: new Date(teeTime + utcOffsetMinutes * 60_000).toISOString().slice(11, 16),
    playerCount: participants.length,
  }));
}

async function createDelayedEvent() {
  const event = await createEvent(server);
  await sendStartList(event, 'import', CSV);
  await event.api.post(`${event.path}/delays`).send({ id: randomUUID(), minutes: 30 }).expect(200);
  return { ...event, flights: await listFlights(event) };
}

it.each([
  ['the same file', CSV],
  ['a file that includes the delay', CSV.replaceAll('08:30', '09:00').replaceAll('08:00', '08:30')],
])('keeps the delay, codes and guests for %s', async (_description, csv) => {
  const event = await createDelayedEvent();

  await sendStartList(event, 'import', csv);

  expect(await listFlights(event)).toEqual(event.flights);
});

it('keeps the code and the delay of a flight that the file moves', async () => {
  const event = await createDelayedEvent();

  await sendStartList(event, 'import', CSV.replaceAll('08:30', '08:40'));

  expect((await listFlights(event))[1]).toEqual({ ...event.flights[1], localTime: '09:10' });
});

it('delays a new flight like its neighbour, once', async () => {
  const event = await createDelayedEvent();

  await sendStartList(event, 'import', `${CSV}\nAri Stone,08:40`);
  await sendStartList(event, 'import', `${CSV}\nAri Stone,08:40`);

  expect((await listFlights(event))[2]).toMatchObject({ localTime: '09:10', playerCount: 1 });
});

it('does not adjust a course handicap for slope', async () => {
  const event = await createEvent(server);

  await sendStartList(event, 'import', 'Name,Course Handicap,Time\nAl,14,08:00\nBo,23,08:00');

  expect(await getEventResource(event, 'participants')).toMatchObject([
    { handicap: null, playingHandicap: 14 },
    { handicap: null, playingHandicap: 23 },
  ]);
});

it('stores a plus handicap as a negative number', async () => {
  const event = await createEvent(server);

  await sendStartList(event, 'import', 'Name,Index\nAl,+2.3');

  expect(await getEventResource(event, 'participants')).toMatchObject([{ handicap: -2.3 }]);
});
