import { readFileSync } from 'node:fs';

import { MS_PER_MINUTE } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { flights } from '../../src/database/schema/index.ts';
import { FlightProgressService } from '../../src/flights/record/flightProgress.service.ts';
import { FlightStatesRepository } from '../../src/flights/state/flightStates.repository.ts';
import { restoreDatabase } from '../support/releases.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer({}, (url) =>
  restoreDatabase(
    url,
    3,
    readFileSync(new URL('releases/1.1.1/database.sql', import.meta.url), 'utf8'),
  ),
);

it('keeps the logs of a flight that played during the upgrade when a late command recalculates it', async () => {
  const [{ id }] = await server.database
    .select()
    .from(flights)
    .where(eq(flights.status, 'playing'));
  const { holeLogs } = (await server.app.get(FlightStatesRepository).getState(id)).progress;
  const { holeNumber, enteredAt } = holeLogs.at(-1);
  const service = server.app.get(FlightProgressService);
  const createHoleChange = (step) => ({
    type: 'set_hole',
    holeNumber: holeNumber + step,
    at: enteredAt + step * 12 * MS_PER_MINUTE,
  });
  await service.applyInputs(id, [createHoleChange(2)]);

  const progress = await service.applyInputs(id, [createHoleChange(1)]);

  expect(progress.holeLogs).toMatchObject([
    ...holeLogs.slice(0, -1),
    { enteredAt },
    { enteredAt: createHoleChange(1).at },
    { enteredAt: createHoleChange(2).at },
  ]);
});
