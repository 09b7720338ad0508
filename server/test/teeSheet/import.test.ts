import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { FlightPlayersService } from '../../src/flights/players/flightPlayers.service.ts';
import { createUser } from '../support/accounts.ts';
import { createCourse, createReversedCourse } from '../support/courses.ts';
import { createEvent, sendStartList } from '../support/events.ts';
import { postCommand } from '../support/flights.ts';
import {
  createSheet,
  importGroups,
  listGroups,
  readText,
  sendSheet,
  setAbsence,
  swapGroups,
} from '../support/teeSheets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const CSV =
  'Time,Hole,Name\n14:00,1,Kim Dahl\n14:00,1,Guest\n14:10,1,Lee Novak\n14:20,10,Ari Stone';
const CSV_WITHOUT_LEE = CSV.replace('\n14:10,1,Lee Novak', '');

async function createImportedSheet() {
  const sheet = await createSheet(server);
  const groups = await importGroups(sheet, CSV);
  return { ...sheet, groups };
}

async function previewChanges(sheet, csv) {
  const { body } = await sendSheet(sheet, 'preview', csv);
  return body.changes.filter(({ type }) => type !== 'unchanged');
}

describe('a first import', () => {
  it('creates a flight for each group, on both tees', async () => {
    expect((await createImportedSheet()).groups).toMatchObject([
      { localTime: '14:00', startHole: 1, names: 'Kim Dahl, Guest' },
      { localTime: '14:10', startHole: 1, names: 'Lee Novak' },
      { localTime: '14:20', startHole: 10, names: 'Ari Stone' },
    ]);
  });

  it('reads typed lines', async () => {
    const groups = await importGroups(
      await createSheet(server),
      '2:00 PM Kim Dahl, Lee Novak\n14:10 - Ari Stone x 3',
    );

    expect(groups).toMatchObject([
      { localTime: '14:00', names: 'Kim Dahl, Lee Novak' },
      { localTime: '14:10', names: 'Ari Stone, Guest, Guest' },
    ]);
  });

  it('reads holes and carts', async () => {
    const groups = await importGroups(
      await createSheet(server),
      'Time,Name,Holes,Cart\n14:00,Kim Dahl,9,Yes',
    );

    expect(groups).toMatchObject([{ holeCount: 9, usesCarts: true }]);
  });

  it('imports nothing while a player has no time', async () => {
    const sheet = await createSheet(server);

    const { body } = await sendSheet(sheet, 'import', `${CSV}\n,,Jo Berg`);

    expect(body.code).toBe('start_list_has_problems');
    expect(await listGroups(sheet)).toEqual([]);
  });

  it('imports to the date that the user chooses from the file', async () => {
    const sheet = await createSheet(server);

    await sendSheet(sheet, 'import', 'Date,Time,Name\n2031-06-12,14:00,Kim Dahl', {
      answers: { date: '2031-06-12' },
    });

    expect(await listGroups({ ...sheet, date: '2031-06-12' })).toHaveLength(1);
  });

  it('puts each group on its combination of nines', async () => {
    const nines = ['Red', 'White'].map((name) => ({ id: randomUUID(), name }));
    const course = await createCourse(server, undefined, { nines });
    const reversedCourse = await createReversedCourse(server, course);
    const sheet = await createSheet(server, course);

    const groups = await importGroups(
      sheet,
      'Time,Course,Name\n14:00,Red/White,Kim Dahl\n14:10,White - Red,Lee Novak',
    );

    expect(groups).toMatchObject([{ courseId: course.id }, { courseId: reversedCourse.id }]);
  });

  it("does not book an event's flight a second time", async () => {
    const event = await createEvent(server);
    await sendStartList(event, 'import', 'Name,Time\nLee Novak,14:10');

    const groups = await importGroups(await createSheet(server, event.course), CSV);

    expect(groups.map(({ eventName }) => eventName)).toEqual([null, 'Spring Medal', null]);
  });

  it("remembers the club's mapping for a header, below any title", async () => {
    const sheet = await createSheet(server);
    const mapping = { headerRowNumber: 1, columns: { teeTime: 1, name: 0 } };
    await importGroups(sheet, 'Who,When\nKim Dahl,14:00', { mapping });

    const file = await readText(sheet, 'Sunday bookings\nWho,When\nLee Novak,14:00');

    expect(file).toMatchObject({
      isMappingRemembered: true,
      mapping: { ...mapping, headerRowNumber: 2 },
    });
  });
});

describe('importing again', () => {
  it('changes nothing for the same file', async () => {
    const sheet = await createImportedSheet();

    expect(await previewChanges(sheet, CSV)).toEqual([]);
    expect(await importGroups(sheet, CSV)).toEqual(sheet.groups);
  });

  it('previews each change with its fields', async () => {
    const csv = `${CSV_WITHOUT_LEE.replace('Guest', 'Jo Berg').replace('14:20,10', '14:30,1')}\n14:40,1,Una Marsh`;

    expect(await previewChanges(await createImportedSheet(), csv)).toMatchObject([
      { type: 'updated', changedFields: ['players'] },
      { type: 'cancelled', after: { playerNames: ['Lee Novak'] } },
      { type: 'moved', changedFields: ['teeTime', 'start'] },
      { type: 'added' },
    ]);
  });

  it('keeps the code of a group that moves', async () => {
    const sheet = await createImportedSheet();

    const groups = await importGroups(sheet, CSV.replace('14:10', '15:00'));

    expect(groups.at(-1)).toMatchObject({ localTime: '15:00', code: sheet.groups[1].code });
  });

  it('restores a cancelled group with its code', async () => {
    const sheet = await createImportedSheet();
    await importGroups(sheet, CSV_WITHOUT_LEE);

    expect(await importGroups(sheet, CSV)).toEqual(sheet.groups);
  });

  it('keeps a delay, and gives it to a new group', async () => {
    const sheet = await createImportedSheet();
    await sheet.api
      .post(`/courses/${sheet.course.id}/delays`)
      .send({ id: randomUUID(), minutes: 30 })
      .expect(200);

    const groups = await importGroups(sheet, `${CSV}\n14:30,1,Una Marsh`);

    expect(groups.map(({ localTime }) => localTime)).toEqual(['14:30', '14:40', '14:50', '15:00']);
  });

  it("keeps the starter's swap", async () => {
    const sheet = await createImportedSheet();
    await swapGroups(sheet, sheet.groups[0], sheet.groups[1]).expect(204);

    expect((await importGroups(sheet, CSV))[0].names).toBe('Lee Novak');
  });

  it('keeps a no-show', async () => {
    const sheet = await createImportedSheet();
    await setAbsence(sheet, sheet.groups[0], 'no_show').expect(204);

    expect((await importGroups(sheet, CSV))[0].absence).toBe('no_show');
  });

  it('does not cancel a group that has checked in', async () => {
    const sheet = await createImportedSheet();
    const golfer = await createUser(server);
    await server.app.get(FlightPlayersService).addPlayer(sheet.groups[1].id, { userId: golfer.id });

    expect((await importGroups(sheet, CSV_WITHOUT_LEE))[1]).toMatchObject({
      isCheckedIn: true,
      absence: null,
    });
  });

  it('does not move a group that has teed off', async () => {
    const sheet = await createSheet(server);
    const [group] = await importGroups(sheet, 'Time,Name\n12:30,Kim Dahl');
    await postCommand(sheet.marshal, group, { type: 'tee_off' }).expect(200);

    expect(await importGroups(sheet, 'Time,Name\n13:00,Kim Dahl')).toMatchObject([
      { localTime: '12:30' },
    ]);
  });

  it('keeps the groups before the first time of a later export', async () => {
    const sheet = await createSheet(server);
    await importGroups(sheet, `${CSV}\n08:00,1,Jo Berg`);

    expect(await previewChanges(sheet, CSV)).toEqual([]);
  });
});
