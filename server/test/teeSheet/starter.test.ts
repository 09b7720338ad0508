import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { FlightPlayersService } from '../../src/flights/players/flightPlayers.service.ts';
import { TeeSheetService } from '../../src/teeSheet/teeSheet.service.ts';
import { createUser } from '../support/accounts.ts';
import { createFlight, getFlight, postCommand } from '../support/flights.ts';
import {
  createSheet,
  importGroups,
  listGroups,
  setAbsence,
  swapGroups,
} from '../support/teeSheets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const CSV = 'Time,Name,Email\n13:00,Kim Dahl,kim@example.com\n13:00,Jo Berg\n13:10,Lee Novak';

async function createImportedSheet() {
  const sheet = await createSheet(server);
  const [first, second] = await importGroups(sheet, CSV);
  return { ...sheet, first, second };
}

function saveGroup(sheet, group, changes = {}) {
  return sheet.api
    .put(`${sheet.path}/bookings`)
    .send({ date: sheet.date, bookings: [{ ...group, ...changes }] });
}

function mergeFlights(sheet, ...flights) {
  return sheet.api.post(`${sheet.path}/merges`).send({ flightIds: flights.map(({ id }) => id) });
}

describe('the starter', () => {
  it('sees since when play is suspended', async () => {
    const sheet = await createImportedSheet();
    const { body: suspension } = await sheet.api
      .post(`/courses/${sheet.course.id}/suspensions`)
      .send({ id: randomUUID(), reason: 'Lightning' });

    expect((await sheet.api.get(sheet.path)).body.suspendedAt).toBe(suspension.startedAt);
  });

  it('records and undoes a tee-off', async () => {
    const sheet = await createImportedSheet();
    const id = randomUUID();

    await postCommand(sheet.marshal, sheet.first, { id, type: 'tee_off' }).expect(200);
    const [startedGroup] = await listGroups(sheet);
    await sheet.api.delete(`/flights/${sheet.first.id}/commands/${id}`).expect(200);

    expect(startedGroup).toMatchObject({ teedOffAt: expect.any(Number), isTracked: false });
    expect((await listGroups(sheet))[0]).toEqual(sheet.first);
  });

  it('cannot mark a started group as a no-show', async () => {
    const sheet = await createImportedSheet();
    await postCommand(sheet.marshal, sheet.first, { type: 'tee_off' }).expect(200);

    expect((await setAbsence(sheet, sheet.first, 'no_show')).body.code).toBe('flight_started');
  });

  it('swaps once when the request is repeated', async () => {
    const sheet = await createImportedSheet();

    await swapGroups(sheet, sheet.first, sheet.second).expect(204);
    await swapGroups(sheet, sheet.first, sheet.second).expect(204);

    expect(await listGroups(sheet)).toMatchObject([
      { code: sheet.second.code },
      { code: sheet.first.code },
    ]);
  });

  it("cannot change another club's group", async () => {
    const { first } = await createImportedSheet();

    await setAbsence(await createSheet(server), first, 'cancelled').expect(404);
  });

  it('adds one group when the request is repeated', async () => {
    const sheet = await createImportedSheet();
    const group = { ...sheet.second, id: randomUUID(), localTime: '13:20' };

    await saveGroup(sheet, group).expect(204);
    await saveGroup(sheet, group).expect(204);

    expect(await listGroups(sheet)).toHaveLength(3);
  });

  it("changes a checked-in golfer's card with the group's holes", async () => {
    const sheet = await createImportedSheet();
    const golfer = await createUser(server, { handicap: 20 });
    await server.app
      .get(FlightPlayersService)
      .addPlayer(sheet.first.id, { userId: golfer.id, handicap: 20 });

    await saveGroup(sheet, sheet.first, { startHole: 10, holeCount: 9 }).expect(204);

    expect(await getFlight(golfer, sheet.first)).toMatchObject({
      plan: { startHole: 10, holeCount: 9 },
      players: [{ playingHandicap: 10 }],
    });
  });

  it('corrects the players of a group that has teed off', async () => {
    const sheet = await createImportedSheet();
    await postCommand(sheet.marshal, sheet.first, { type: 'tee_off' }).expect(200);

    await saveGroup(sheet, sheet.first, { players: sheet.first.players.slice(1) }).expect(204);

    expect((await listGroups(sheet))[0]).toMatchObject({
      names: 'Jo Berg',
      teedOffAt: expect.any(Number),
    });
  });
});

describe('the overview', () => {
  async function listLiveFlights(sheet) {
    return (await sheet.api.get(`/courses/${sheet.course.id}/flights`).expect(200)).body.flights;
  }

  it('estimates a group that nobody marked, with its names', async () => {
    const sheet = await createSheet(server);
    await importGroups(sheet, '11:00 Kim Dahl, Lee Novak');

    expect(await listLiveFlights(sheet)).toMatchObject([
      {
        playerNames: ['Kim Dahl', 'Lee Novak'],
        isTracked: false,
        estimate: { hasFinished: false },
      },
    ]);
  });

  it('leaves out a no-show', async () => {
    const sheet = await createSheet(server);
    const [group] = await importGroups(sheet, '11:00 Kim Dahl');

    await setAbsence(sheet, group, 'no_show').expect(204);

    expect(await listLiveFlights(sheet)).toEqual([]);
  });
});

describe('merging', () => {
  it('joins two bookings', async () => {
    const sheet = await createImportedSheet();

    await mergeFlights(sheet, sheet.first, sheet.second).expect(200);

    expect(await listGroups(sheet)).toMatchObject([
      { localTime: '13:00', names: 'Kim Dahl, Jo Berg, Lee Novak' },
    ]);
  });

  it("leads the merged booking's code to the kept flight", async () => {
    const sheet = await createImportedSheet();
    await mergeFlights(sheet, sheet.first, sheet.second).expect(200);
    const golfer = await createUser(server);

    const { body } = await golfer.api.post('/flights/join').send({ code: sheet.second.code });

    expect(body.id).toBe(sheet.first.id);
  });

  it('survives another import', async () => {
    const sheet = await createImportedSheet();
    await mergeFlights(sheet, sheet.first, sheet.second).expect(200);

    expect(await importGroups(sheet, CSV)).toMatchObject([
      { names: 'Kim Dahl, Jo Berg, Lee Novak' },
    ]);
  });

  it("gives a golfer's own flight the time and size of their booking", async () => {
    const sheet = await createImportedSheet();
    const golfer = await createUser(server);
    const flight = await createFlight(server, sheet.course, [golfer]);

    await mergeFlights(sheet, sheet.first, flight).expect(200);

    expect((await getFlight(golfer, flight)).plan).toMatchObject({
      teeTime: sheet.first.teeTime,
      groupSize: 2,
    });
  });

  it('moves a second phone to the kept flight', async () => {
    const sheet = await createSheet(server);
    const golfers = [await createUser(server), await createUser(server)];
    const flights = await Promise.all(
      golfers.map((golfer) => createFlight(server, sheet.course, [golfer])),
    );

    await mergeFlights(sheet, ...flights).expect(200);

    expect((await getFlight(golfers[1], flights[0])).players).toHaveLength(2);
  });

  it('is undone', async () => {
    const sheet = await createImportedSheet();
    const flight = await createFlight(server, sheet.course, [await createUser(server)]);
    const otherFlight = await createFlight(server, sheet.course, [
      await createUser(server),
      'Una Marsh',
    ]);
    const groups = await listGroups(sheet);
    const { body } = await mergeFlights(sheet, flight, otherFlight).expect(200);

    await sheet.api.delete(`${sheet.path}/merges/${body.mergedFlightId}`).expect(204);

    expect(await listGroups(sheet)).toEqual(groups);
  });

  it('refuses more than five players', async () => {
    const sheet = await createSheet(server);
    const groups = await importGroups(sheet, '13:00 Kim Dahl x 3\n13:10 Lee Novak x 3');

    expect((await mergeFlights(sheet, ...groups)).body.params).toEqual({ reason: 'size' });
  });
});

describe('the poster', () => {
  async function issueCode(sheet, replacedCode) {
    const { body } = await sheet.api
      .put(`/clubs/${sheet.course.clubId}/poster`)
      .send({ replacedCode })
      .expect(200);
    return body.code;
  }

  it('keeps its code', async () => {
    const sheet = await createSheet(server);

    expect(await issueCode(sheet)).toBe(await issueCode(sheet));
  });

  it('gets one new code for a repeated replacement', async () => {
    const sheet = await createSheet(server);
    const oldCode = await issueCode(sheet);

    const newCode = await issueCode(sheet, oldCode);

    expect(newCode).not.toBe(oldCode);
    expect(await issueCode(sheet, oldCode)).toBe(newCode);
  });
});

describe('retention', () => {
  async function createOldSheet(ageDays) {
    const date = new Date(Date.now() - ageDays * 86_400_000).toISOString().slice(0, 10);
    const sheet = { ...(await createSheet(server)), date };
    const [group] = await importGroups(sheet, CSV);
    await server.app.get(FlightPlayersService).addPlayer(group.id, { guestName: 'Kim Dahl' });
    return sheet;
  }

  it.each([
    [89, 'Kim Dahl, Jo Berg'],
    [91, 'Guest, Guest'],
  ])(
    'leaves a sheet of %i days, and its copy on a card, with "%s"',
    async (ageDays, expectedNames) => {
      const sheet = await createOldSheet(ageDays);

      await server.app.get(TeeSheetService).anonymizeExpiredBookings();

      expect((await listGroups(sheet))[0].names).toBe(expectedNames);
    },
  );

  it('erases the name and address of a golfer who deletes their account', async () => {
    const sheet = await createSheet(server);
    const golfer = await createUser(server);
    await importGroups(sheet, CSV.replace('kim@example.com', golfer.email));

    await golfer.api.post('/me/deletion');

    expect((await listGroups(sheet))[0].players[0]).toEqual({
      name: 'Deleted user',
      email: null,
      handicap: null,
    });
  });
});
