import { act, screen, waitFor } from '@testing-library/react-native';

import { marshallingRecords } from '../../../dev/mock-server/handlers/duty/marshalling';
import { renderStaffScreen } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

const CALL = {
  id: 'call-1',
  flightId: 'flight-1',
  callerName: 'Lee Novak',
  reason: 'injury',
  holeLabel: '7',
  takenBy: null,
};

async function renderPageWithCall() {
  marshallingRecords.helpCalls = [{ ...CALL, calledAt: Date.now() }];
  const services = await renderStaffScreen('Account', { roles: ['marshal'] });
  await screen.findByText('Lee Novak · Hole 7 · just now');
  return services;
}

it('lets a marshal take a call for help on any page', async () => {
  await renderPageWithCall();

  await pressControl('I will go');

  expect(await screen.findByText(/Taken by you/)).toBeOnTheScreen();
});

it('announces a new alert once, on any page', async () => {
  const { socket, feedback } = await renderPageWithCall();
  marshallingRecords.alerts = [
    { id: 'reply-1', kind: 'reply', flightId: 'flight-1', title: '1A flight', body: 'Lost ball' },
  ];

  await act(async () => socket.emit('message:new', { message: { senderRole: 'golfer' } }));
  await screen.findByText('1A flight: Lost ball');
  marshallingRecords.helpCalls = [];
  await act(async () => socket.emit('marshalling:update', {}));

  await waitFor(() => expect(screen.queryByText('I will go')).toBeNull());
  expect(feedback.announceMessage).toHaveBeenCalledTimes(1);
});
