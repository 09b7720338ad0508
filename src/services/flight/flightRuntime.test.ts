import { createTestServices } from '../../../test/support/testServices';
import { accountRecords } from '../../../dev/mock-server/handlers/account/accounts';

it('starts no client after it has stopped', async () => {
  const { session, flightRuntime } = createTestServices();
  await session.startSession({ token: 'token', user: accountRecords.user });
  const loading = flightRuntime.loadClient();

  flightRuntime.stop();

  expect(await loading).toBeNull();
});
