import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { courseRecords, MOCK_COURSE } from '../../../dev/mock-server/handlers/courses';
import { flagRecords } from '../../../dev/mock-server/handlers/flags';
import { mockServer } from '../../../dev/mock-server/server';
import { setOffline } from '../../../test/support/mockApi';
import { renderStaffScreen } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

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

it('keeps the position of a failed save for a retry', async () => {
  mockServer.use(http.put('*/flags', () => HttpResponse.error(), { once: true }));
  await renderFlags();
  await setFlagAtMiddle();
  await screen.findByText(/^Not saved/);

  await pressControl('Try again');

  expect(await screen.findByText(/1 of 18 set/)).toBeOnTheScreen();
  expect(flagRecords.flags).toEqual([CENTRE_FLAG]);
});
