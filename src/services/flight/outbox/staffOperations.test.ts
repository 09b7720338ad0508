import { MS_PER_MINUTE } from '@fairpace/domain';
import { waitFor } from '@testing-library/react-native';

import { accountRecords } from '../../../../dev/mock-server/handlers/account/accounts';
import { interventionRecords } from '../../../../dev/mock-server/handlers/duty/interventions';
import { setOffline } from '../../../../test/support/mockApi';
import {
  advanceClock,
  restartPhone,
  restoreConnection,
  startPhone,
  TEE_TIME,
} from '../../../../test/support/flightScenario';
import { createTestServices } from '../../../../test/support/testServices';
import { startConsoleOutbox } from './outboxClient';

const STAFF_FIELDS = { flightId: null, at: TEE_TIME, visitedFlightId: 'flight-9' };
const VISIT = {
  ...STAFF_FIELDS,
  type: 'log_visit',
  visit: { id: 'visit-1', outcome: 'first_warning' },
};

it('delivers a visit that was logged offline with its own time, after a restart', async () => {
  let phone = await startPhone();
  setOffline();
  await phone.client.outbox.addOperation(VISIT);
  advanceClock(20 * MS_PER_MINUTE);
  phone = await restartPhone(phone);

  await restoreConnection(phone);

  expect(interventionRecords.interventions).toMatchObject([{ id: 'visit-1', at: TEE_TIME }]);
});

it('leaves no visit that was logged and undone offline', async () => {
  const phone = await startPhone();
  setOffline();
  await phone.client.outbox.addOperation(VISIT);
  await phone.client.outbox.addOperation({
    ...STAFF_FIELDS,
    type: 'undo_visit',
    visitId: 'visit-1',
  });

  await restoreConnection(phone);

  expect([phone.getState().queuedOperations, interventionRecords.interventions]).toEqual([[], []]);
});

it("sends the console's queue when the connection returns", async () => {
  const { session, crashReporter, flightRuntime } = createTestServices();
  flightRuntime.stop();
  const clientStore = startConsoleOutbox(crashReporter);
  await session.startSession({ token: 'token', user: accountRecords.user });
  await waitFor(() => expect(clientStore.getState().client).not.toBeNull());
  setOffline();
  await clientStore.getState().client.outbox.addOperation(VISIT);
  await clientStore.getState().client.sender.waitUntilIdle();

  setOffline(false);

  await waitFor(() => expect(interventionRecords.interventions).toHaveLength(1));
});
