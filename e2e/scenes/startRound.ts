import { callApi, createCourse, registerGolfer } from '../support/api';
import { fillFields, getButton, pressButton } from '../support/controls';
import { searchAndChooseCourse } from '../support/courseSearch';
import { createDraftEvent, joinEventFlight, startShotgun } from '../support/events';
import { expect } from '../support/fixtures';
import { selectRoundMenuItem } from '../support/holeView';
import { stallRequests } from '../support/network';
import { setPosition } from '../support/phone';

const CODE_LABEL = 'Flight or event code';
const FAR_POSITION = { lat: 10, lng: 10 };

export async function showNewFlight({ openPhone, inspect }) {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  const page = await openPhone(golfer);
  await setPosition(page, FAR_POSITION);
  await pressButton(page, 'Start round');
  await expect(page.getByRole('button', { name: 'Heron Lakes' })).toBeVisible();
  await inspect(page, 'start-round-search');

  await searchAndChooseCourse(page, course.name);
  await inspect(page, 'start-round');

  await pressButton(page, 'Start round');
  await expect(page.getByText('Use your location?')).toBeVisible();
  await inspect(page, 'start-round-location');

  await pressButton(page, 'Continue');
  await expect(page.getByText('Enter your tee time')).toBeVisible();
  await inspect(page, 'start-round-tee-time');

  await page.getByRole('radio', { name: 'Now' }).click();
  await pressButton(page, /^Add a guest/);
  await pressButton(page, 'Add');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveAttribute('aria-invalid', 'true');
  await inspect(page, 'start-round-guest-invalid');
  await fillFields(page, { Name: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  await inspect(page, 'start-round-guest');

  await pressButton(page, 'Add');
  await setPosition(page, course.holes[0].tee);
  await pressButton(page, 'Start round');
  await selectRoundMenuItem(page, 'Players');
  await expect(page.getByText('2 of 5')).toBeVisible();
  await inspect(page, 'flight-players');

  await pressButton(page, 'Show QR code');
  await inspect(page, 'flight-players-qr-code');

  const { flight } = await callApi(golfer, 'GET', '/me/active-flight');
  const partnerPage = await openPhone(
    await registerGolfer('Robin Ashby'),
    `/console/join?code=${flight.code}`,
  );
  await partnerPage.getByRole('radio', { name: 'Join as a new player' }).click();
  await inspect(partnerPage, 'join-flight');
}

export async function showEventEntry({ openPhone, inspect }) {
  const draft = await createDraftEvent({ isOpenEntryEnabled: true });
  const [flight] = await startShotgun(draft, ['Jordan Vale', 'Noor Haddad', 'Robin Ashby']);
  await joinEventFlight(flight);
  const page = await openPhone(await registerGolfer('Robin Ashby'));
  await pressButton(page, 'Join with a code');
  await fillFields(page, { [CODE_LABEL]: '000000' });
  await expect(page.getByText('No flight or event has this code')).toBeVisible();
  await inspect(page, 'join-unknown-code');

  await fillFields(page, { [CODE_LABEL]: draft.event.code });
  await expect(page.getByText(/already on the start list/)).toBeVisible();
  await inspect(page, 'join-name-listed');

  const unlistedPage = await openPhone(await registerGolfer('Kim Dahl'));
  await pressButton(unlistedPage, 'Join with a code');
  await fillFields(unlistedPage, { [CODE_LABEL]: draft.event.code });
  await expect(unlistedPage.getByText('Start your own flight')).toBeVisible();
  await inspect(unlistedPage, 'join-open-event');

  await fillFields(page, { [CODE_LABEL]: flight.code });
  await expect(page.getByText('Which player are you?')).toBeVisible();
  await inspect(page, 'join-event-flight');

  await stallRequests(page, '/event-entries');
  await pressButton(page, 'Join event');
  await pressButton(page, 'Not now');
  await expect(getButton(page, 'Join event')).toBeDisabled();
  await inspect(page, 'join-saving');
}

export async function showJoinLink({ openConsole, inspect }) {
  const page = await openConsole(null, '/join?code=k7m2qd');
  await expect(page.getByText('K7M2QD')).toBeVisible();
  await inspect(page, 'join-link');
}
