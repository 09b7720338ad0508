import { act, screen } from '@testing-library/react-native';

import { marshallingRecords } from '../../../dev/mock-server/handlers/duty/marshalling';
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

describe('without a signal', () => {
  async function callOffline() {
    await openDialog();
    await act(async () => setOffline());
    await pressTexts('Alert the staff');
    await screen.findAllByText('Your call is not sent yet');
  }

  it('keeps saying on the hole that the call is not sent', async () => {
    await callOffline();

    await pressTexts('Close');

    expect(screen.getByText('Your call is not sent yet')).toBeOnTheScreen();
  });

  it('sends the call when the signal returns', async () => {
    await callOffline();

    await act(async () => setOffline(false));

    expect(await screen.findByText('Sent, but nobody is on duty')).toBeOnTheScreen();
  });
});
