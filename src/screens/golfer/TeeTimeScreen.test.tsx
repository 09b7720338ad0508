import { MS_PER_MINUTE } from '@fairpace/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';

import { accountRecords } from '../../../dev/mock-server/handlers/account/accounts';
import {
  bookingRecords,
  createMockTeeTime,
} from '../../../dev/mock-server/handlers/teeSheet/bookings';
import { flightRecords } from '../../../dev/mock-server/handlers/flights/flights';
import { createFakeLinks } from '../../../test/fakes/fakeLinks';
import { renderConsole, renderPhoneApp } from '../../../test/support/renderApp';
import { fillFields, pressControl, pressTexts } from '../../../test/support/userActions';

const CODE = 'BK22NG';
const JOIN_URL = `fairpace://console/join?code=${CODE}`;
const PLAYERS = [
  { id: '0', name: 'Al One' },
  { id: '1', name: 'Bea Two' },
];

function setOffer(overrides) {
  const offer = { source: 'booking', clubName: 'Heron Lakes', players: [], ...overrides };
  bookingRecords.offersByCode[CODE] = { teeTimes: [createMockTeeTime()], ...offer };
}

function scanCode(options) {
  const links = createFakeLinks(JOIN_URL);
  return renderPhoneApp({ isSignedIn: false, services: { links }, ...options });
}

async function startAsGuest() {
  setOffer();
  const services = await scanCode();
  await pressControl('Start my round');
  await screen.findByRole('button', { name: 'Score' });
  return services;
}

function renderGuestHome() {
  Object.assign(accountRecords.user, { isGuest: true, email: null, isEmailVerified: false });
  return renderPhoneApp();
}

it('tracks a visitor after one tap', async () => {
  const { flightRuntime } = await startAsGuest();

  await waitFor(() =>
    expect(flightRuntime.store.getState().client.tracker.isTracking()).toBe(true),
  );
});

it('takes a typed code from the sign-in screen', async () => {
  setOffer();
  await renderPhoneApp({ isSignedIn: false });

  await pressControl('Play with a code, no account');
  await fillFields({ Code: 'bk22ng' });
  await pressControl('Find my tee time');

  expect(await screen.findByText('Welcome to Heron Lakes')).toBeOnTheScreen();
});

it("sends a poster's chosen time with the group's size", async () => {
  const teeTime = Date.now() + 10 * MS_PER_MINUTE;
  const teeTimes = [
    createMockTeeTime(),
    createMockTeeTime({ teeTime, holeCount: 9, groupSize: null }),
  ];
  setOffer({ source: 'poster', teeTimes });
  await scanCode();

  await pressTexts('1st tee · 9 holes', '3', 'Start my round');

  await screen.findByRole('button', { name: 'Score' });
  expect(bookingRecords.requests).toMatchObject([{ start: { teeTime }, groupSize: 3 }]);
});

it('requires a name when the names are already on the card', async () => {
  setOffer({ source: 'flight', players: PLAYERS });

  await scanCode();

  expect(await screen.findByRole('button', { name: 'Start my round' })).toBeDisabled();
});

it("asks before a spare phone leaves its previous guest's round", async () => {
  const { links } = await startAsGuest();

  await act(async () => links.emitUrl(JOIN_URL));
  await pressControl('Start my round');

  expect(await screen.findByText('End the round on this phone?')).toBeOnTheScreen();
});

it("returns a guest who scans their own flight's code to the round", async () => {
  flightRecords.flight.code = CODE;
  const { links } = await startAsGuest();

  await act(async () => links.emitUrl(JOIN_URL));
  await pressControl('Start my round');

  await waitFor(() => expect(screen.queryByText('Start my round')).not.toBeOnTheScreen());
  expect(bookingRecords.requests).toHaveLength(1);
});

it('turns a guest into an account', async () => {
  await renderGuestHome();

  await pressControl('Create an account');
  await fillFields({ 'E-mail': 'al@example.com', Password: 'correct horse', Name: 'Al One' });
  await pressControl('Create account');

  await waitFor(() => expect(useSessionStore.getState().session.user.isGuest).toBe(false));
  expect(screen.queryByText('Create account')).not.toBeOnTheScreen();
});

it("moves a guest's round to the account that signs in", async () => {
  await renderGuestHome();

  await pressControl(/Have one/);
  await fillFields({ 'E-mail': 'al@example.com', Password: 'correct horse' });
  await pressControl('Sign in');

  await waitFor(() => expect(bookingRecords.adoptedGuestTokens).toHaveLength(1));
});

it('keeps tracking when a guest signs in during the round', async () => {
  const { flightRuntime } = await startAsGuest();
  await pressControl('Round menu');
  await pressControl(/^Home/, 'menuitem');
  await pressControl(/Have one/);
  const userId = 'member-1';
  accountRecords.user = { ...accountRecords.user, id: userId, isGuest: false };
  flightRecords.flight.players[0].userId = userId;
  await fillFields({ 'E-mail': 'al@example.com', Password: 'correct horse' });

  await pressControl('Sign in');

  await waitFor(() => {
    const { client } = flightRuntime.store.getState();
    expect([client.store.getState().userId, client.tracker.isTracking()]).toEqual([userId, true]);
  });
});

it('joins a booking from Home under the listed name', async () => {
  setOffer({ players: PLAYERS });
  const names = { ownName: 'Bea Two', playerNames: ['Al One', 'Bea Two'] };
  bookingRecords.ownBookings = [{ ...createMockTeeTime(), ...names, code: CODE }];
  await renderPhoneApp();

  await pressControl('Open my booking');
  await pressControl('Start my round');

  await waitFor(() => expect(bookingRecords.requests).toEqual([{ code: CODE, playerId: '1' }]));
});

it("leads a signed-in golfer from a poster's code to its times", async () => {
  setOffer({ source: 'poster' });

  await scanCode({ isSignedIn: true });

  expect(await screen.findByText('Which is your tee time?')).toBeOnTheScreen();
});

it('offers a booking near its time to a golfer who starts a round', async () => {
  bookingRecords.teeTimes = [createMockTeeTime()];
  await renderPhoneApp({ routes: [{ name: 'StartRound' }] });

  await pressTexts('Heron Lakes', '1st tee · 18 holes');
  await pressControl('Start round');

  await waitFor(() => expect(bookingRecords.requests).toMatchObject([{ start: { startHole: 1 } }]));
});

it('offers the store on the link page', async () => {
  bookingRecords.storeLinks.playStoreUrl = 'https://play.example.com/fairpace';

  await renderConsole({
    isSignedIn: false,
    routes: [{ name: 'StartRound', params: { code: CODE } }],
  });

  expect(await screen.findByText('Get it on Google Play')).toBeOnTheScreen();
});
