import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import {
  createEvent,
  createEventWithFlights,
  getEventResource,
  joinAsParticipant,
  saveParticipant,
  scoreParticipant,
  sendStartList,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const CSV = 'Name,Email,Handicap,Time\nKim Dahl,kim@example.com,9.9,08:00\nLee Novak,,17.8,08:10';

function createLargeCsv(playerCount) {
  const rows = range(playerCount).map((index) => {
    const minute = Math.floor(index / 4);
    return `Golfer ${index},${6 + Math.floor(minute / 50)}:${10 + (minute % 50)}`;
  });
  return ['Name,Time', ...rows].join('\n');
}

it('reads an uploaded file into rows and a mapping', async () => {
  const event = await createEvent(server);

  const { body } = await event.api
    .post(`${event.path}/start-list/file`)
    .attach('file', Buffer.from('Name\nKim Dahl'), 'start-list.csv');

  expect(body).toMatchObject({
    rows: [{ cells: ['Name'] }, { cells: ['Kim Dahl'] }],
    mapping: { headerRowNumber: 1, columns: { name: 0 } },
  });
});

it('saves nothing in a preview', async () => {
  const event = await createEvent(server);

  const { body } = await sendStartList(event, 'preview', CSV);

  expect(body).toMatchObject({ canImport: true, flightCount: 2 });
  expect(await getEventResource(event, 'participants')).toEqual([]);
});

it('imports nothing when one row is bad', async () => {
  const event = await createEvent(server);

  const { body } = await sendStartList(event, 'import', `${CSV}\nAri Stone,,99,08:10`);

  expect(body).toMatchObject({
    code: 'start_list_has_problems',
    message: expect.stringContaining('row 4'),
  });
  expect(await getEventResource(event, 'participants')).toEqual([]);
});

it('leaves out the rows that the organiser skips', async () => {
  const event = await createEvent(server);

  await sendStartList(event, 'import', `${CSV}\nTotal,,27.7`, { skippedRowNumbers: [4] });

  expect(await getEventResource(event, 'participants')).toHaveLength(2);
});

it("applies the organiser's mapping to a file without a header", async () => {
  const event = await createEvent(server);
  const columns = {
    name: null,
    firstName: 2,
    lastName: 1,
    email: null,
    handicap: 0,
    teeSet: null,
    teeTime: null,
    startHole: null,
  };

  await sendStartList(event, 'import', '9.9,Dahl,Kim', {
    mapping: { headerRowNumber: 0, columns },
  });

  expect(await getEventResource(event, 'participants')).toMatchObject([
    { name: 'Kim Dahl', handicap: 9.9 },
  ]);
});

it('changes nothing when the same file is imported again', async () => {
  const event = await createEvent(server);
  await sendStartList(event, 'import', CSV);
  const startSheet = await getEventResource(event, 'flights');

  const { body } = await sendStartList(event, 'import', CSV);

  expect(body.entries).toMatchObject([{ change: 'unchanged' }, { change: 'unchanged' }]);
  expect(await getEventResource(event, 'flights')).toEqual(startSheet);
});

it('updates participants by address or name, and keeps values for empty cells', async () => {
  const event = await createEvent(server);
  await sendStartList(event, 'import', CSV);

  await sendStartList(
    event,
    'import',
    'Name,Email,HCP\nKim Berg,kim@example.com,\n"Novák, Lee",,16',
  );

  expect(await getEventResource(event, 'participants')).toMatchObject([
    { name: 'Kim Berg', handicap: 9.9, playingHandicap: 10 },
    { name: 'Lee Novák', handicap: 16, playingHandicap: 16 },
  ]);
});

it('does not guess between participants with the same name', async () => {
  const event = await createEvent(server);
  await saveParticipant(event, { email: 'senior@example.com' });
  await saveParticipant(event, { email: 'junior@example.com' });

  const { body } = await sendStartList(event, 'preview', 'Name,HCP\nKim Dahl,4');

  expect(body.entries[0].problems[0].message).toContain('2 participants with this name');
});

it('deletes a flight that the import empties', async () => {
  const event = await createEvent(server);
  await sendStartList(event, 'import', CSV);

  await sendStartList(event, 'import', CSV.replace('08:10', '08:00'));

  expect((await getEventResource(event, 'flights')).flights).toHaveLength(1);
});

it('offers the participants who are not in the file for removal', async () => {
  const event = await createEventWithFlights(server);

  const { body } = await sendStartList(event, 'preview', 'Name\nAnn\nBen');

  expect(body.missingParticipants).toMatchObject([{ name: 'Cat' }, { name: 'Dan' }]);
});

it('removes only the chosen participants', async () => {
  const event = await createEventWithFlights(server);

  await sendStartList(event, 'import', 'Name\nAnn\nBen', {
    removedParticipantIds: [event.cat.id],
  });

  expect(await getEventResource(event, 'participants')).toMatchObject([
    { name: 'Ann' },
    { name: 'Ben' },
    { name: 'Dan' },
  ]);
});

it('counts participants who are not in the file towards the flight size', async () => {
  const event = await createEventWithFlights(server);

  const { body } = await sendStartList(
    event,
    'preview',
    'Name,Time\nEd,8:00\nFay,8:00\nGus,8:00\nHal,8:00',
  );

  expect(body.entries[0].problems[0].message).toContain(
    '6 players have this tee time and hole, including 2',
  );
});

it('does not move a participant who has started', async () => {
  const event = await createEventWithFlights(server);
  const golfer = await joinAsParticipant(server, event, event.ann);
  await scoreParticipant(golfer, event.ann, 1, { strokes: 4 }).expect(200);

  const { body } = await sendStartList(event, 'preview', 'Name,Time\nAnn,9:00');

  expect(body.entries[0].problems[0].message).toContain('already started');
});

it('imports 1,000 participants into 250 flights', async () => {
  const event = await createEvent(server);

  await sendStartList(event, 'import', createLargeCsv(1000));

  expect((await event.api.get(event.path)).body).toMatchObject({
    participantCount: 1000,
    flightCount: 250,
  });
});

it('refuses a participant past the limit of 1,000', async () => {
  const event = await createEvent(server);
  await sendStartList(event, 'import', createLargeCsv(1000));

  const { body } = await saveParticipant(event);

  expect(body).toMatchObject({
    code: 'event_full',
    params: { limit: 1000 },
  });
});

it('names the limit for a file over 20 MB', async () => {
  const event = await createEvent(server);

  const { body } = await event.api
    .post(`${event.path}/start-list/file`)
    .attach('file', Buffer.alloc(20_971_521), 'start-list.csv');

  expect(body).toMatchObject({ code: 'payload_too_large', params: { limitBytes: 20_971_520 } });
});

it('names the limit for a file with 1,001 participants', async () => {
  const { body } = await sendStartList(await createEvent(server), 'preview', createLargeCsv(1001));

  expect(body.problems).toEqual(['The event would have 1001 participants. The limit is 1000']);
});
