import { screen } from '@testing-library/react-native';

import { eventRecords } from '../../../../dev/mock-server/handlers/events/events';
import { addMockParticipant } from '../../../../dev/mock-server/handlers/events/participants';
import { addMockEventFlight } from '../../../../dev/mock-server/handlers/events/startSheets';
import { createFakeBrowser } from '../../../../test/fakes/fakeBrowser';
import { renderEvent } from '../../../../test/support/events';
import { fillFields, pressControl, pressTexts } from '../../../../test/support/userActions';

/** The mock scorecard has Sam Okafor in its second column. */
async function openDialog(browser) {
  eventRecords.events[0].status = 'live';
  const { id: flightId } = addMockEventFlight('08:00');
  for (const name of ['Sam Okafor', 'Alex Moreau']) addMockParticipant({ name, flightId });
  await renderEvent({ tab: 'flights' }, browser);
  await pressControl(/^Actions for/);
  await pressTexts('Enter paper cards');
}

it('lists the players in the order of the printed flight card', async () => {
  await openDialog();

  const [firstCell] = await screen.findAllByLabelText(/^\w+ \w+, hole 1$/);

  expect(firstCell).toHaveAccessibleName('Sam Okafor, hole 1');
});

it('makes the browser ask before a reload discards typed scores', async () => {
  const browser = createFakeBrowser();
  await openDialog(browser);

  await fillFields({ 'Sam Okafor, hole 1': '5' });

  expect(browser.preventUnload).toHaveBeenCalledTimes(1);
});
