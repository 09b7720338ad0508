import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Linking } from 'react-native';

import { courseRecords, MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import { applyMockInputs } from '../../../../dev/mock-server/handlers/flights/flights';
import { addMockMessage, messageRecords } from '../../../../dev/mock-server/handlers/duty/messages';
import { setOffline } from '../../../../test/support/mockApi';
import { renderRound } from '../../../../test/support/renderApp';
import { pressControl } from '../../../../test/support/userActions';

const SKIP_REQUEST = { body: 'Please move on to the next hole', skipHoleNumber: 1 };

beforeEach(() => void applyMockInputs([{ type: 'tee_off', at: Date.now() }]));

it('clears the unread badge when a message is acknowledged', async () => {
  const message = addMockMessage();
  await renderRound({ tab: 'Messages' });
  expect(screen.getByLabelText('Messages, 1 unread')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Acknowledge'));

  await waitFor(() => expect(message.ackAt).not.toBeNull());
  expect(screen.queryByLabelText(/unread/)).toBeNull();
});

it('sends a quick reply with one press', async () => {
  await renderRound({ tab: 'Messages' });

  fireEvent.press(screen.getByText('Looking for a ball'));

  await waitFor(() =>
    expect(messageRecords.messages).toMatchObject([{ body: 'Looking for a ball' }]),
  );
});

it('keeps a reply on the phone while offline', async () => {
  await renderRound({ tab: 'Messages' });
  await act(async () => setOffline());

  fireEvent.press(screen.getByText('We need help'));

  expect(await screen.findByText(/· Saved on this phone/)).toBeOnTheScreen();
});

it('accepts a skip request after a confirmation', async () => {
  const message = addMockMessage(SKIP_REQUEST);
  await renderRound({ tab: 'Messages' });

  fireEvent.press(screen.getByText('Accept'));
  fireEvent.press(await screen.findByText('Skip hole 1'));

  await waitFor(() => expect(message.skipAnswer).toBe('accepted'));
});

it('declines a skip request that was already acknowledged', async () => {
  const message = addMockMessage({ ...SKIP_REQUEST, ackAt: Date.now() });
  await renderRound({ tab: 'Messages' });

  fireEvent.press(screen.getByText('Decline'));

  await waitFor(() => expect(message.skipAnswer).toBe('declined'));
});

describe('a long thread', () => {
  beforeEach(() => {
    for (const index of range(35))
      addMockMessage({ senderRole: 'golfer', body: `Reply ${index}`, sentAt: index });
  });

  it('opens on its latest 30 messages', async () => {
    await renderRound({ tab: 'Messages' });

    expect(screen.getByText('Reply 5')).toBeOnTheScreen();
    expect(screen.queryByText('Reply 4')).toBeNull();
  });

  it('shows earlier messages on request', async () => {
    await renderRound({ tab: 'Messages' });

    await pressControl('Show earlier messages');

    expect(screen.getByText('Reply 0')).toBeOnTheScreen();
  });
});

it('dials the pro shop without the trunk prefix', async () => {
  courseRecords.courses = [{ ...MOCK_COURSE, proShopPhone: '+44 (0)1632 960123' }];
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderRound({ tab: 'Messages' });

  await pressControl('Call for help');
  await pressControl(/^Pro shop/);

  expect(openUrl).toHaveBeenCalledWith('tel:+441632960123');
});

it('acknowledges the shown message with a reply', async () => {
  const message = addMockMessage();
  await renderRound({ tab: 'Messages' });

  fireEvent.press(screen.getByText('We will catch up'));

  await waitFor(() => expect(message.ackAt).not.toBeNull());
  expect(screen.queryByText('Acknowledge')).toBeNull();
});

it('offers no answer to a skip request after its hole', async () => {
  applyMockInputs([{ type: 'set_hole', holeNumber: 2, at: Date.now() + 1 }]);
  addMockMessage(SKIP_REQUEST);

  await renderRound({ tab: 'Messages' });

  expect(screen.getByText(/Lapsed/)).toBeOnTheScreen();
  expect(screen.queryByText('Accept')).toBeNull();
});
