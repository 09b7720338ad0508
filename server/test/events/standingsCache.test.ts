import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createEventWithFlights,
  getEventResource,
  joinAsParticipant,
  scoreParticipant,
  setParticipantStatus,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Ann has 3 strokes and Ben 5, and the server has cached these standings. */
async function createCachedEvent() {
  const event = await createEventWithFlights(server);
  const golfer = await joinAsParticipant(server, event, event.ann);
  const saveStrokes = (participant, holeNumber, strokes) =>
    scoreParticipant(golfer, participant, holeNumber, { strokes }).expect(200);
  await saveStrokes(event.ann, 1, 3);
  await saveStrokes(event.ben, 1, 5);
  await getEventResource(event, 'leaderboard');
  return { ...event, saveStrokes };
}

async function findRow(event, name) {
  return (await getEventResource(event, 'leaderboard')).rows.find((row) => row.name === name);
}

describe('cached standings', () => {
  it('follow a changed score', async () => {
    const event = await createCachedEvent();

    await event.saveStrokes(event.ben, 1, 2);

    expect(await findRow(event, 'Ben')).toMatchObject({ gross: 2, position: 1 });
  });

  it("keep the other players' scores", async () => {
    const event = await createCachedEvent();

    await event.saveStrokes(event.ben, 1, 2);

    expect(await findRow(event, 'Ann')).toMatchObject({ gross: 3, position: 2 });
  });

  it('follow a change of the field between two scores', async () => {
    const event = await createCachedEvent();

    await event.saveStrokes(event.ann, 2, 4);
    await setParticipantStatus(event, event.ben, 'withdrawn').expect(204);
    await event.saveStrokes(event.ann, 3, 4);

    expect((await findRow(event, 'Ben')).status).toBe('withdrawn');
  });

  it('follow a score that more changes followed than the log holds', async () => {
    const event = await createCachedEvent();

    await event.saveStrokes(event.ben, 1, 2);
    for (const index of range(32)) await event.saveStrokes(event.ann, 1, 3 + (index % 2));

    expect((await findRow(event, 'Ben')).gross).toBe(2);
  });
});
