import { expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import {
  createSheet,
  importGroups,
  listGroups,
  sendSheet,
  setAbsence,
} from '../support/teeSheets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const CSV = 'Time,Name,Email\n14:00,Kim Dahl,kim@example.com\n14:10,Lee Novak\n14:20,Ari Stone';
const WRONG_CSV = 'Time,Hole,Name\n13:30,10,Kim Dahl\n13:30,10,Jo Berg\n15:00,1,Al One';

async function importRows(sheet, csv) {
  return (await sendSheet(sheet, 'import', csv)).body.undo;
}

function undoImport(sheet, undo) {
  return sheet.api.post(`${sheet.path}/import/undo`).send(undo);
}

it('takes the groups of a first import off the sheet', async () => {
  const sheet = await createSheet(server);
  const undo = await importRows(sheet, CSV);

  await undoImport(sheet, undo).expect(200, { undoneCount: 3, keptCount: 0 });

  expect(await listGroups(sheet)).toEqual([]);
});

it('puts moved and cancelled groups back with their codes', async () => {
  const sheet = await createSheet(server);
  const groups = await importGroups(sheet, CSV);

  await undoImport(sheet, await importRows(sheet, WRONG_CSV)).expect(200);

  expect(await listGroups(sheet)).toEqual(groups);
});

it('leaves the earlier file recognised as unchanged', async () => {
  const sheet = await createSheet(server);
  await importGroups(sheet, CSV);
  await undoImport(sheet, await importRows(sheet, WRONG_CSV));

  const { body } = await sendSheet(sheet, 'preview', CSV);

  expect(body.changes.map(({ type }) => type)).toEqual(Array(3).fill('unchanged'));
});

it('cancels a group again that the import restored', async () => {
  const sheet = await createSheet(server);
  const [group] = await importGroups(sheet, CSV);
  await setAbsence(sheet, group, 'cancelled');

  await undoImport(sheet, await importRows(sheet, CSV));

  expect((await listGroups(sheet))[0].absence).toBe('cancelled');
});

it('keeps a group that a golfer has joined since', async () => {
  const sheet = await createSheet(server);
  const undo = await importRows(sheet, CSV);
  const [{ code }] = await listGroups(sheet);
  await (await createUser(server)).api.post('/flights/join').send({ code }).expect(200);

  await undoImport(sheet, undo).expect(200, { undoneCount: 2, keptCount: 1 });

  expect(await listGroups(sheet)).toMatchObject([{ code }]);
});

it("changes no other club's groups", async () => {
  const sheet = await createSheet(server);
  const undo = await importRows(sheet, CSV);

  await undoImport(await createSheet(server), undo).expect(200);

  expect(await listGroups(sheet)).toHaveLength(3);
});
