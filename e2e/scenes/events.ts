import { range } from 'es-toolkit';

import { callApi, DEMO_LOGINS, signInDemoUser } from '../support/api';
import { getButton, pressButton } from '../support/controls';
import { URLS } from '../support/environment';
import {
  chooseStartList,
  createDraftEvent,
  joinEventFlight,
  scoreHoles,
  startShotgun,
} from '../support/events';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const LARGE_FIELD_SIZE = 288;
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

  await pressButton(page, 'New event');
  await pressButton(page, 'Create event');
  await inspectAfter('create-invalid', 'Enter a name');
  await pressButton(page, 'Cancel');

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

  await failRequests(page, '/events/*', 403, 'forbidden');
  await page.reload();
  await inspectAfter('forbidden', 'Not allowed');
  await page.route(`${URLS.api}/events?*`, (route) => route.fulfill({ json: [] }));
  await pressButton(page, 'Go back');
  await inspectAfter('list-empty', 'No events yet');
}

export async function showPreparation({ openConsole, inspect }) {
  const { event, organiser } = await createDraftEvent();
  const page = await openConsole(organiser, `/events/${event.id}`);
  const inspectAfter = createInspector(page, inspect);
  await inspectAfter('draft', 'Enter the field');

  await openTab(page, 'Participants');
  await inspectAfter('participants-empty', 'No participants yet');
  await pressButton(page, 'Add participant');
  await page.getByRole('textbox', { name: 'Name' }).fill('Billie Frost');
  await pressButton(page, 'Add');
  await inspectAfter('participant-added', 'Who is next?');
  await pressButton(page, 'Done');

  await pressButton(page, 'Import start list');
  await inspectAfter('import', 'Choose file');
  await chooseStartList(page, [
    'Name,Email,HCP',
    'Dale Winter,dale,61',
    ...NAMES.map((name, index) => `${name},player${index}@example.com,${index + 4}.2`),
  ]);
  await inspectAfter('import-problems', '1 row has a problem');
  await pressButton(page, 'Skip row 2');
  await pressButton(page, 'Import');
  await inspectAfter('participants', '12 players imported');

  await openTab(page, 'Flights');
  await pressButton(page, 'Draw flights');
  await inspectAfter('draw', 'The last flight tees off');
  await pressButton(page, 'Draw');
  await page.getByRole('button', { name: 'Pat Reyes' }).click();
  await pressButton(page, 'Take out');
  await page.getByText('1 player without a flight').waitFor();
  await page.getByRole('button', { name: 'Jordan Vale' }).click();
  await inspectAfter('flights-moving', '1 player without a flight');
  await pressButton(page, 'Add flight');
  await inspectAfter('flight-start', 'Shotgun flight');
  await pressButton(page, 'Cancel');

  await openTab(page, 'Sponsors');
  await inspectAfter('sponsors', 'No sponsors yet');
  await openTab(page, 'Settings');
  await inspectAfter('settings', 'Open entry');

  await stallRequests(page, '/events/*');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await inspect(page, 'events-saving');
}

export async function showLargeField({ openConsole, inspect }) {
  const { event, organiser, callEvent } = await createDraftEvent({
    name: 'The Kestrel Park Invitational Charity Pro-Am Championship',
  });
  const page = await openConsole(organiser, `/events/${event.id}?tab=participants`);
  const inspectAfter = createInspector(page, inspect);
  await pressButton(page, 'Import start list');
  await chooseStartList(page, [
    'Name',
    ...range(LARGE_FIELD_SIZE).map((index) => `Golfer ${index + 1}`),
  ]);
  await pressButton(page, 'Import');
  await inspectAfter('large-field', 'Not joined');
  expect(await page.getByRole('row').count(), 'mounted rows').toBeLessThan(LARGE_FIELD_SIZE / 2);

  const { url } = await callEvent('POST', '/clubhouse-link');
  await page.goto(url);
  await inspectAfter('clubhouse-paged', 'Page 1 of');
  await callEvent('DELETE', '/clubhouse-link');
  await page.reload();
  await inspectAfter('clubhouse-revoked', 'This link no longer works');
}

export async function showPlayAndClosing({ openConsole, inspect }) {
  const draft = await createDraftEvent();
  const flights = await startShotgun(draft, NAMES);
  const [golfer] = await playFlights(draft.course, flights);
  const page = await openConsole(draft.organiser, `/events/${draft.event.id}`);
  const inspectAfter = createInspector(page, inspect);
  const marker = page.getByRole('button', { name: 'Flight 1A' });
  await expect(marker).toBeVisible();
  await inspectAfter('live', 'Jordan Vale');

  await page.getByRole('row').nth(1).click();
  await page.getByRole('button', { name: 'Hole 10, par' }).click();
  await page.getByRole('textbox', { name: 'Strokes' }).fill('5');
  await inspectAfter('correction', 'Correct hole 10');
  await pressButton(page, 'Save correction');
  await expect(page.getByText('Correct hole 10')).toBeHidden();
  await inspectAfter('card', 'Hole 10 corrected by');
  await pressButton(page, 'Close');

  await marker.click();
  await inspectAfter('live-flight', 'Please close the gap');
  await pressButton(page, `Event code ${draft.event.code}`);
  await inspectAfter('code', 'Copy invitation');
  await pressButton(page, 'Close');

  await pressButton(page, 'Clubhouse screen');
  await pressButton(page, 'Create link');
  await inspectAfter('clubhouse-link', 'Copy link');
  const { hash } = new URL(await page.getByText('#token=').innerText());
  await pressButton(page, 'Close');
  const clubhousePage = await openConsole(null, `/clubhouse${hash}`);
  await expect(clubhousePage.getByText('Live leaderboard')).toBeVisible();
  await inspect(clubhousePage, 'events-clubhouse');

  const editedAt = Date.now();
  await pressButton(page, 'Close event');
  await inspectAfter('close', '12 incomplete cards');
  await pressButton(page, 'Close anyway');
  await expect(page.getByText('Final result')).toBeVisible();
  await scoreHoles(golfer, flights[0].participants[0], draft.course.holes.slice(3, 5), () => ({
    strokes: 8,
    editedAt,
  }));
  await pressButton(page, 'Review');
  await inspectAfter('late-scores', 'Apply all');

  await callApi(golfer, 'POST', '/me/deletion');
  await page.reload();
  await inspectAfter('results-deleted-player', 'Deleted user');
}

export async function showTeamCompetition({ openConsole, inspect }) {
  const draft = await createDraftEvent({
    name: 'Spring Four-ball',
    format: 'four_ball',
    handicapAllowancePercent: 85,
    divisionRule: 'handicap',
    divisionHandicapLimits: [9.9],
    contests: [{ holeNumber: 3, type: 'nearest_pin' }],
  });
  const flights = await startShotgun(draft, NAMES);
  const [golfer] = await playFlights(draft.course, flights);
  await scoreHoles(golfer, flights[0].participants[0], [{ number: 3 }], () => ({
    contestMeters: 1.85,
  }));
  const page = await openConsole(draft.organiser, `/events/${draft.event.id}`);
  const inspectAfter = createInspector(page, inspect);
  const chooseMenuItem = async (menuName, itemName) => {
    await page.getByRole('button', { name: menuName }).first().click();
    await page.getByRole('menuitem', { name: itemName }).click();
  };
  await inspectAfter('teams-live', 'Jordan Vale');

  await openTab(page, 'Flights');
  await chooseMenuItem('Actions for', 'Enter paper cards');
  await expect(page.getByRole('textbox', { name: ', hole 5' }).first()).toBeFocused();
  await page.keyboard.type('45x10');
  await expect(page.getByRole('textbox', { name: ', hole 8' }).first()).toHaveAttribute(
    'placeholder',
    '10',
  );
  await inspectAfter('paper-cards', 'The cards are signed');
  await pressButton(page, 'Save cards');
  await expect(page.getByText('4 scores saved')).toBeVisible();

  await openTab(page, 'Participants');
  await chooseMenuItem('Actions for Jordan Vale', 'Move card');
  await inspectAfter('swap-cards', 'Choose the player whose scores');
  await pressButton(page, 'Cancel');
  await chooseMenuItem('Actions for Jordan Vale', 'Merge');
  await inspectAfter('merge', 'Search to find one of the other');
  await pressButton(page, 'Cancel');
  await chooseMenuItem('More event actions', 'Duplicate');
  await inspectAfter('duplicate', 'Enter the same');
  await pressButton(page, 'Cancel');

  await openTab(page, 'Settings');
  await page.getByText('Phones ask for a distance').scrollIntoViewIfNeeded();
  await inspectAfter('settings-divisions', 'Change limits');

  await chooseMenuItem('More event actions', 'Contest winners');
  await inspectAfter('contest-winners', 'Best of 1 entry');
  await pressButton(page, 'Close');
  await chooseMenuItem('More event actions', 'Prize sheet');
  await inspectAfter('prize-sheet', '1st');
  await page.evaluate('window.print = () => {}');
  await pressButton(page, 'Print');
  await page.emulateMedia({ media: 'print' });
  await inspectAfter('prize-sheet-printed', 'Provisional prizes');
  await page.emulateMedia({ media: 'screen' });

  await page.goto((await draft.callEvent('POST', '/clubhouse-link')).url);
  await pressButton(page, 'Pause paging');
  await inspectAfter('clubhouse-teams', 'Overall, net');
  while (!(await page.getByText('Nearest the pin').isVisible()))
    await pressButton(page, 'Next page');
  await inspect(page, 'events-clubhouse-contests');
}
