import { randomUUID } from 'node:crypto';

import { registerVerifiedGolfer } from '../support/account';
import { callApi, registerGolfer } from '../support/api';
import { fillFields, getButton, pressButton } from '../support/controls';
import { searchAndChooseCourse } from '../support/courseSearch';
import { expect } from '../support/fixtures';
import { selectRoundMenuItem } from '../support/holeView';
import { createTeeSheet, importRows } from '../support/teeSheets';

const ROWS = [
  [0, 'Alan Frost; Bea Moss; Maximiliana Featherstonehaugh; Di Cole'],
  [1, 'Ed Five; Flo Six', 1, 'Yes'],
  [2, 'Gus Seven; Hal Eight; Ida Nine'],
];

export async function showGuestStart({ openPhone, inspect }) {
  const sheet = await createTeeSheet();
  const [{ code }] = await importRows(sheet, ROWS);
  const page = await openPhone();
  await pressButton(page, /^Play with a code/);
  await fillFields(page, { Code: '222222' });
  await inspect(page, 'guest-code');
  await pressButton(page, 'Find my tee time');
  await expect(page.getByText(/is not in use/)).toBeVisible();
  await inspect(page, 'guest-code-unknown');

  await pressButton(page, 'Enter another code');
  await fillFields(page, { Code: code });
  await pressButton(page, 'Find my tee time');
  await expect(page.getByText('Your tee time')).toBeVisible();
  await inspect(page, 'guest-welcome');
  await pressButton(page, 'Start my round');
  await expect(getButton(page, 'Score')).toBeVisible();
  await selectRoundMenuItem(page, 'Home');
  await expect(page.getByText('Keep this round')).toBeVisible();
  await inspect(page, 'guest-home');
  await pressButton(page, 'Profile');
  await inspect(page, 'guest-profile');

  const poster = await callApi(sheet.marshal, 'PUT', `/clubs/${sheet.course.clubId}/poster`, {});
  const posterPage = await openPhone(null, `/console/join?code=${poster.code}`);
  await posterPage.getByRole('radio', { name: /2 golfers/ }).click();
  await inspect(posterPage, 'guest-poster');
}

export async function showBookingOffer({ openPhone, inspect }) {
  const sheet = await createTeeSheet();
  await importRows(sheet, ROWS);
  const page = await openPhone(await registerGolfer());
  await pressButton(page, 'Start round');
  await searchAndChooseCourse(page, sheet.course.name);
  await expect(page.getByText('Do you have a booking?')).toBeVisible();
  await inspect(page, 'start-round-booking-offer');
  await page.getByRole('radio', { name: /3 golfers/ }).click();
  await inspect(page, 'start-round-booking');
}

export async function showOwnBooking({ openPhone, inspect }) {
  const sheet = await createTeeSheet();
  const golfer = await registerVerifiedGolfer();
  const players = [
    { name: 'Alex Moreau', email: golfer.user.email, handicap: null },
    { name: 'Bea Two', email: null, handicap: 20 },
  ];
  const booking = { id: randomUUID(), courseId: sheet.course.id, localTime: sheet.formatTime(1) };
  await callApi(sheet.marshal, 'PUT', `${sheet.path}/bookings`, {
    date: sheet.date,
    bookings: [{ ...booking, startHole: 1, holeCount: 18, usesCarts: false, players }],
  });
  const page = await openPhone(golfer);
  await expect(getButton(page, 'Open my booking')).toBeVisible();
  await inspect(page, 'home-booking');
}
