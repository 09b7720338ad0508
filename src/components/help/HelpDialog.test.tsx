import { act, screen } from '@testing-library/react-native';

import { marshallingRecords } from '../../../dev/mock-server/handlers/marshalling';
import { setOffline } from '../../../test/support/mockApi';
import { renderRound } from '../../../test/support/renderApp';
import { pressControl, pressTexts } from '../../../test/support/userActions';

async function openDialog() {
  await renderRound();
  await pressControl('Round menu');
  await pressTexts('Call for help');
}

it('points to the emergency services first for an injury', async () => {
  await openDialog();

  expect(screen.getByText('Call the emergency services first')).toBeOnTheScreen();
});

it('says that nobody is on duty after a call is sent', async () => {
  await openDialog();

  await pressTexts('Ruling', 'Alert the staff');

  expect(await screen.findByText('Sent, but nobody is on duty')).toBeOnTheScreen();
  expect(marshallingRecords.ownCall.reason).toBe('ruling');
});

it('says that a call without a signal has not arrived', async () => {
  await openDialog();
  await act(async () => setOffline());

  await pressTexts('Alert the staff');

  expect(await screen.findByText('Your call may not have arrived')).toBeOnTheScreen();
});
