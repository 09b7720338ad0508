import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { beforeEach, expect, it } from 'vitest';

import { createCourse } from '../support/courses.ts';
import {
  createEvent,
  getEventResource,
  joinAsParticipant,
  scoreParticipant,
  sendStartList,
  setEventStatus,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Over nine holes, Ann scores net 27, and Ben and Cat net 36. Without her handicap, Ann has 45. */
const STROKES_PER_HOLE = { Ann: 5, Ben: 4, Cat: 4 };
const START_LIST = 'Name,Handicap,Time\nAnn,36,08:00\nBen,0,08:00\nCat,0,08:00';

let event, annAccount, benAccount, ben, lastEditAt;

beforeEach(async () => {
  const course = await createCourse(server, undefined, { holeCount: 9 });
  event = await createEvent(server, { course, rankingBasis: 'net' });
  await sendStartList(event, 'import', START_LIST);
  const { flights } = await getEventResource(event, 'flights');
  const { participants } = flights[0];
  ben = participants[1];
  annAccount = await joinAsParticipant(server, { flights }, participants[0]);
  benAccount = await joinAsParticipant(server, { flights }, ben);
  lastEditAt = Date.now() - 1000;
  for (const participant of participants) {
    const edit = { strokes: STROKES_PER_HOLE[participant.name], editedAt: lastEditAt };
    for (const holeNumber of range(1, 10))
      await scoreParticipant(benAccount, participant, holeNumber, edit).expect(200);
  }
  await setEventStatus(event, 'closed').expect(200);
});

function deleteAccount(user) {
  return user.api.post('/me/deletion').expect(204);
}

async function listRows() {
  return (await getEventResource(event, 'leaderboard')).rows;
}

it("keeps the other players' results", async () => {
  const [, ...otherRows] = await listRows();

  await deleteAccount(annAccount);

  expect((await listRows()).slice(1)).toEqual(otherRows);
});

it("keeps the deleted player's position without a handicap", async () => {
  await deleteAccount(annAccount);

  expect((await listRows())[0]).toMatchObject({
    name: 'Deleted user',
    position: 1,
    handicap: null,
    playingHandicap: null,
    net: 45,
  });
});

it("marks only the deleted player's net score as unknown", async () => {
  await deleteAccount(annAccount);

  expect((await listRows()).map((row) => row.isNetUnknown)).toEqual([true, false, false]);
});

it('exports no net score for the deleted player', async () => {
  await deleteAccount(annAccount);

  const { text } = await event.api.get(`${event.path}/results.csv`);

  expect(Papa.parse(text, { header: true }).data[0]).toMatchObject({
    Gross: '45',
    Net: '',
    'Net to par': '',
  });
});

it('keeps the positions through a second deletion', async () => {
  await deleteAccount(annAccount);

  await deleteAccount(benAccount);

  expect((await listRows()).find(({ name }) => name === 'Cat')).toMatchObject({
    position: 2,
    isTied: true,
  });
});

it('ranks from the scores again after reopening', async () => {
  await deleteAccount(annAccount);

  await setEventStatus(event, 'live').expect(200);

  expect((await listRows())[2]).toMatchObject({ name: 'Deleted user', position: 3 });
});

it('ranks from the scores again after a late score is applied', async () => {
  await deleteAccount(annAccount);
  await scoreParticipant(benAccount, ben, 1, { strokes: 3, editedAt: lastEditAt + 1 }).expect(200);
  const [{ editIds }] = await getEventResource(event, 'late-scores');

  await event.api.post(`${event.path}/late-scores/resolution`).send({ editIds, status: 'applied' });

  expect((await listRows())[0]).toMatchObject({ name: 'Ben', position: 1, isTied: false });
});
