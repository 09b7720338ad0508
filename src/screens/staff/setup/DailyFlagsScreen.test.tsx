import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { delay, http, HttpResponse } from 'msw';

import { createErrorResponse } from '../../../../dev/mock-server/createHandler';
import { courseRecords, MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import { flagRecords } from '../../../../dev/mock-server/handlers/courses/flags';
import { mockServer } from '../../../../dev/mock-server/server';
import { setOffline } from '../../../../test/support/mockApi';
import { renderStaffScreen, restartPhoneApp } from '../../../../test/support/renderApp';
import { pressControl } from '../../../../test/support/userActions';

const [HOLE] = MOCK_COURSE.holes;
const CENTRE_FLAG = { holeNumber: 1, point: HOLE.greenCentre };

function renderFlags(params) {
  courseRecords.courses = [{ ...MOCK_COURSE, holes: [HOLE] }];
  return renderStaffScreen('DailyFlags', { params });
}

async function setFlagAtPosition(location, position) {
  await pressControl('Use my position for hole 1');
  await waitFor(() => expect(location.isWatching()).toBe(true));
  await act(async () => location.emitPosition(position));
}

async function setFlagAtMiddle() {
  await fireEventAsync(
    await screen.findByLabelText('Put the flag of hole 1 at the middle'),
    'click',
    {},
  );
}

function waitUntilFlagIsStored() {
  return screen.findByText(/^Waiting for a signal/);
}

it("saves the phone's position as the flag", async () => {
  const { location } = await renderFlags();

  await setFlagAtPosition(location, HOLE.greenCentre);

  expect(await screen.findByText(/1 of 18 set/)).toBeOnTheScreen();
  expect(flagRecords.flags).toEqual([CENTRE_FLAG]);
});

it('refuses a position off the green', async () => {
  const { location } = await renderFlags();

  await setFlagAtPosition(location, HOLE.tee);

  expect(await screen.findByText('That is off the green.')).toBeOnTheScreen();
  expect(flagRecords.flags).toEqual([]);
});

it('clears a flag', async () => {
  flagRecords.flags = [CENTRE_FLAG];
  await renderFlags();

  await pressControl('Clear the flag of hole 1');

  expect(await screen.findByText('No flag yet')).toBeOnTheScreen();
  expect(flagRecords.flags).toEqual([]);
});

it("sets a later date's flag without changing today's", async () => {
  await renderFlags({ date: '2099-06-12' });

  await setFlagAtMiddle();

  expect(await screen.findByText(/1 of 18 set/)).toBeOnTheScreen();
  expect(flagRecords).toEqual({ flags: [], laterFlagsByDate: { '2099-06-12': [CENTRE_FLAG] } });
});

it('saves a flag that was set offline when the connection returns', async () => {
  await renderFlags();
  await screen.findByText('No flag yet');
  await act(async () => setOffline());
  await setFlagAtMiddle();
  await screen.findByText(/^Waiting for a signal/);

  await act(async () => setOffline(false));

  expect(await screen.findByText(/1 of 18 set/)).toBeOnTheScreen();
  expect(flagRecords.flags).toEqual([CENTRE_FLAG]);
});

it('repeats a save that got no response', async () => {
  mockServer.use(http.put('*/flags', () => HttpResponse.error(), { once: true }));
  await renderFlags();

  await setFlagAtMiddle();

  expect(await screen.findByText(/1 of 18 set/)).toBeOnTheScreen();
  expect(flagRecords.flags).toEqual([CENTRE_FLAG]);
});

it('sends a flag that was set offline after a restart', async () => {
  const services = await renderFlags();
  await screen.findByText('No flag yet');
  await act(async () => setOffline());
  await setFlagAtMiddle();
  await waitUntilFlagIsStored();

  await restartPhoneApp(services, () => setOffline(false));

  await waitFor(() => expect(flagRecords.flags).toEqual([CENTRE_FLAG]));
});

it('sends a flag that got no response after a restart', async () => {
  mockServer.use(http.put('*/flags', () => HttpResponse.error()));
  const services = await renderFlags();
  await setFlagAtMiddle();
  await waitUntilFlagIsStored();

  await restartPhoneApp(services, () => mockServer.resetHandlers());

  await waitFor(() => expect(flagRecords.flags).toEqual([CENTRE_FLAG]));
});

it('reports a queued flag that the server refuses after a restart', async () => {
  const services = await renderFlags();
  await screen.findByText('No flag yet');
  await act(async () => setOffline());
  await setFlagAtMiddle();
  await waitUntilFlagIsStored();
  mockServer.use(http.put('*/flags', () => createErrorResponse(422, 'flag_date_in_past')));

  await restartPhoneApp(services, () => setOffline(false));

  expect(
    await screen.findByText(/^The flag of hole 1 could not be saved. That day is over./),
  ).toBeOnTheScreen();
});

it('shows no refresh error when a flag is saved during a refetch', async () => {
  const { socket } = await renderFlags();
  await screen.findByText('No flag yet');
  mockServer.use(http.get('*/flags', () => delay('infinite')));
  await act(() => socket.emit('course:update', { courseId: MOCK_COURSE.id, change: 'flags' }));

  await setFlagAtMiddle();

  await screen.findByText(/1 of 18 set/);
  expect(screen.queryByText('Could not refresh')).toBeNull();
});

it('puts a cleared flag back with Undo', async () => {
  flagRecords.flags = [CENTRE_FLAG];
  await renderFlags();
  await pressControl('Clear the flag of hole 1');
  await waitFor(() => expect(flagRecords.flags).toEqual([]));

  await pressControl('Undo');

  await waitFor(() => expect(flagRecords.flags).toEqual([CENTRE_FLAG]));
});

it('warns before signing out with an unsent flag', async () => {
  await renderFlags();
  await screen.findByText('No flag yet');
  await act(async () => setOffline());
  await setFlagAtMiddle();

  await pressControl('Open menu');
  await pressControl(/^Account:/);
  await pressControl('Sign out', 'menuitem');

  expect(await screen.findByText(/^Not sent yet: 1 update/)).toBeOnTheScreen();
});

it('keeps the position of a refused save for a retry', async () => {
  mockServer.use(
    http.put('*/flags', () => createErrorResponse(422, 'flag_off_green'), { once: true }),
  );
  await renderFlags();
  await setFlagAtMiddle();
  await screen.findByText(/^Not saved/);

  await pressControl('Try again');

  expect(await screen.findByText(/1 of 18 set/)).toBeOnTheScreen();
  expect(flagRecords.flags).toEqual([CENTRE_FLAG]);
});

it("keeps a colleague's change to a condition whose form is open", async () => {
  const { id: courseId, today } = MOCK_COURSE;
  const condition = {
    id: 'condition-1',
    holeId: HOLE.id,
    type: 'closed',
    greenCentre: null,
    firstDate: today,
    lastDate: today,
  };
  courseRecords.courses = [{ ...MOCK_COURSE, conditions: [condition] }];
  const { socket } = await renderStaffScreen('DailyFlags');
  await pressControl('Edit: Hole 1 is closed');

  courseRecords.courses[0].conditions = [
    { ...condition, type: 'temporary_green', greenCentre: HOLE.greenCentre },
  ];
  await act(() => socket.emit('course:update', { courseId, change: 'setup' }));

  expect(await screen.findByText(/^Distances, hole changes and the flag/)).toBeOnTheScreen();
});
