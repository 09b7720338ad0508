import { expect, it } from 'vitest';

import { postCommand } from '../support/flights.ts';
import { connectSocket } from '../support/sockets.ts';
import { createSheet, importGroups } from '../support/teeSheets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const CSV = 'Time,Name\n13:00,Kim Dahl\n13:10,Lee Novak';

it('lists only the groups that have just started in the scope tee', async () => {
  const sheet = await createSheet(server);
  const [first] = await importGroups(sheet, CSV);
  await postCommand(sheet.marshal, first, { type: 'tee_off' }).expect(200);

  const { body } = await sheet.api.get(sheet.path).query({ scope: 'tee' }).expect(200);

  expect(body.groups.map(({ id }) => id)).toEqual([first.id]);
});

it("announces a change of the sheet to the club's staff", async () => {
  const sheet = await createSheet(server);
  const { waitForEvent } = await connectSocket(server, sheet.course.club.admin);

  await importGroups(sheet, CSV);

  expect(await waitForEvent('teeSheet:update')).toEqual({ version: expect.any(Number) });
});
