import { callApi, DEMO_LOGINS, signInDemoUser } from '../support/api';
import {
  chooseStartList,
  clickButton,
  createDraftEvent,
  joinEventFlight,
  scoreHoles,
  startShotgun,
} from '../support/events';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const NAMES = [
  'Jordan Vale',
  'Noor Haddad',
  'Maximiliane von Hohenberg-Featherstonehaugh',
  'Chris Okafor',
  'Mika Laine',
  'Pat Reyes',
  'Robin Ashby',
  'Lee Novak',
  'Sam Ferreira',
  'Kim Dahl',
  'Ari Stone',
  'Toni Berg',
];

/** Returns a function that waits for `text` and then inspects `page`. */
function createInspector(page, inspect) {
  return async (name, text) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await inspect(page, `events-${name}`);
  };
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Puts each flight on its first tee with four holes scored. Returns each flight's golfer. */
function playFlights({ holes }, flights) {
  return Promise.all(
    flights.map(async (flight) => {
      const golfer = await joinEventFlight(flight);
      const playedHoles = holes.slice(flight.startHole - 1, flight.startHole + 3);
      await callApi(golfer, 'POST', '/fixes', {
        flightId: flight.id,
        fixes: [{ ...playedHoles[0].tee, accuracyMeters: 5, at: Date.now() }],
      });
      for (const player of flight.participants) {
        await scoreHoles(golfer, player, playedHoles, ({ number, par }) => ({
          strokes: par - 1 + ((player.name.length * number) % 4),
          putts: 1,
          fairway: number % 2 === 0 ? 'left' : 'hit',
        }));
      }
      return golfer;
    }),
  );
}

export async function showListAndResults({ openConsole, inspect }) {
  const page = await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.organiser), '/events');
  const inspectAfter = createInspector(page, inspect);
  await inspectAfter('list', 'Midsummer Cup');

  await clickButton(page, 'New event');
  await clickButton(page, 'Create event');
  await inspectAfter('create-invalid', 'Enter a name');
  await clickButton(page, 'Cancel');

  await page.getByText("Captain's Medal").click();
  await inspectAfter('results', 'Final result');
  await page.context().setOffline(true);
  await inspectAfter('offline', /offline/i);
  await page.context().setOffline(false);

  await stallRequests(page, '/events/*/leaderboard');
  await page.reload();
  await inspectAfter('loading', 'Export results');
  await failRequests(page, '/events/*/flights');
  await openTab(page, 'Flights');
  await inspectAfter('error', 'Something went wrong on our side');
}

export async function showPreparation({ openConsole, inspect }) {
  const { event, organiser } = await createDraftEvent();
  const page = await openConsole(organiser, `/events/${event.id}`);
  const inspectAfter = createInspector(page, inspect);
  await inspectAfter('draft', 'Enter the field');

  await openTab(page, 'Participants');
  await inspectAfter('participants-empty', 'No participants yet');
  await clickButton(page, 'Add participant');
  await page.getByRole('textbox', { name: 'Name' }).fill('Billie Frost');
  await clickButton(page, 'Add');
  await inspectAfter('participant-added', 'Who is next?');
  await clickButton(page, 'Done');

  await clickButton(page, 'Import start list');
  await inspectAfter('import', 'Choose file');
  await chooseStartList(page, [
    'Name,Email,HCP',
    'Dale Winter,dale,61',
    ...NAMES.map((name, index) => `${name},player${index}@example.com,${index + 4}.2`),
  ]);
  await inspectAfter('import-problems', '1 row has a problem');
  await clickButton(page, 'Skip row 2');
  await clickButton(page, 'Import');
  await inspectAfter('participants', '12 players imported');

  await openTab(page, 'Flights');
  await clickButton(page, 'Draw flights');
  await inspectAfter('draw', 'The last flight tees off');
  await clickButton(page, 'Draw');
  await page.getByRole('button', { name: 'Pat Reyes' }).click();
  await clickButton(page, 'Take out');
  await page.getByText('1 player without a flight').waitFor();
  await page.getByRole('button', { name: 'Jordan Vale' }).click();
  await inspectAfter('flights-moving', '1 player without a flight');
  await clickButton(page, 'Add flight');
  await inspectAfter('flight-start', 'Shotgun flight');
  await clickButton(page, 'Cancel');

  await openTab(page, 'Sponsors');
  await inspectAfter('sponsors', 'No sponsors yet');
  await openTab(page, 'Settings');
  await inspectAfter('settings', 'Open entry');
}

export async function showPlayAndClosing({ openConsole, inspect }) {
  const draft = await createDraftEvent();
  const flights = await startShotgun(draft, NAMES);
  const [golfer] = await playFlights(draft.course, flights);
  const page = await openConsole(draft.organiser, `/events/${draft.event.id}`);
  const inspectAfter = createInspector(page, inspect);
  const marker = page.getByRole('button', { name: '1A flight' });
  await expect(marker).toBeVisible();
  await inspectAfter('live', 'Jordan Vale');

  await page.getByRole('row').nth(1).click();
  await page.getByRole('button', { name: 'Hole 10, par' }).click();
  await page.getByRole('textbox', { name: 'Strokes' }).fill('5');
  await inspectAfter('correction', 'Correct hole 10');
  await clickButton(page, 'Save correction');
  await expect(page.getByText('Correct hole 10')).toBeHidden();
  await inspectAfter('card', 'Hole 10 corrected by');
  await clickButton(page, 'Close');

  await marker.click();
  await inspectAfter('live-flight', 'Please close the gap');
  await clickButton(page, `Event code ${draft.event.code}`);
  await inspectAfter('code', 'Copy invitation');
  await clickButton(page, 'Close');

  await clickButton(page, 'Clubhouse screen');
  await clickButton(page, 'Create link');
  await inspectAfter('clubhouse-link', 'Copy link');
  const { hash } = new URL(await page.getByText('#token=').innerText());
  await clickButton(page, 'Close');
  await createInspector(await openConsole(null, `/clubhouse${hash}`), inspect)(
    'clubhouse',
    'Live leaderboard',
  );

  const editedAt = Date.now();
  await clickButton(page, 'Close event');
  await inspectAfter('close', '12 incomplete cards');
  await clickButton(page, 'Close anyway');
  await expect(page.getByText('Final result')).toBeVisible();
  await scoreHoles(golfer, flights[0].participants[0], draft.course.holes.slice(3, 5), () => ({
    strokes: 8,
    editedAt,
  }));
  await clickButton(page, 'Review');
  await inspectAfter('late-scores', 'Apply all');
}
