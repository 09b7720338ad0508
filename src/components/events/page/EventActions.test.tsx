import { screen } from '@testing-library/react-native';

import { eventRecords, updateMockEvent } from '../../../../dev/mock-server/handlers/events/events';
import { addMockLeaderboardRow } from '../../../../dev/mock-server/handlers/events/leaderboards';
import { createFakeBrowser } from '../../../../test/fakes/fakeBrowser';
import { renderEvent } from '../../../../test/support/events';
import { pressControl, pressTexts } from '../../../../test/support/userActions';

it('prints the prizes that it shows', async () => {
  const browser = createFakeBrowser();
  addMockLeaderboardRow({ name: 'Jordan Vale', value: -3 });
  await renderEvent({ tab: 'settings' }, browser);
  await pressControl('More event actions');
  await pressTexts('Prize sheet');
  await screen.findByText('−3 net');

  await pressTexts('Print');

  expect(browser.printDocument.mock.calls[0][0].sections).toEqual([
    { title: 'Overall, net', prizes: [{ prize: '1st', winner: 'Jordan Vale', result: '−3 net' }] },
  ]);
});

it('duplicates an event to the same day of the next week', async () => {
  updateMockEvent({ date: '2099-06-12' });
  await renderEvent({ tab: 'settings' });
  await pressControl('More event actions');

  await pressTexts('Duplicate', 'Create copy');

  await screen.findByText('Enter the field');
  expect(eventRecords.events[1]).toMatchObject({ date: '2099-06-19', status: 'draft' });
});
