import { callApi, createEmail, DEMO_PASSWORD } from './support/api';
import { fillFields, getButton, pressButton } from './support/controls';
import { URLS } from './support/environment';
import { expect, test } from './support/fixtures';
import { selectRoundMenuItem } from './support/holeView';
import { setPosition } from './support/phone';
import { createTeeSheet, importRows } from './support/teeSheets';

/** A phone without an account that has started the first of two booked groups. */
async function startAsGuest(openPhone) {
  const sheet = await createTeeSheet();
  const groups = await importRows(sheet, [
    [0, 'Al One; Bea Two'],
    [1, 'Cy Three'],
  ]);
  const phone = await openPhone(null, `/console/join?code=${groups[0].code}`);
  await setPosition(phone, sheet.course.holes[0].tee);
  await pressButton(phone, 'Start my round');
  await expect(getButton(phone, 'Score')).toBeVisible();
  return { sheet, groups, phone };
}

test("a guest's phone tracks the booked group", async ({ openPhone }) => {
  const { sheet, groups } = await startAsGuest(openPhone);

  await expect
    .poll(
      async () =>
        (await callApi(sheet.marshal, 'GET', `/flights/${groups[0].id}`)).progress.lastFix,
    )
    .not.toBeNull();
});

test('a spare phone changes to the next group', async ({ openPhone }) => {
  const { groups, phone } = await startAsGuest(openPhone);

  await phone.goto(`${URLS.preview}/console/join?code=${groups[1].code}`);
  await pressButton(phone, 'Cy Three');
  await pressButton(phone, 'Start my round');
  await pressButton(phone, 'End it and start');

  await selectRoundMenuItem(phone, 'Home');
  await expect(phone.getByText(`Flight ${groups[1].code}`)).toBeVisible();
});

test('a guest who creates an account keeps the round', async ({ openPhone }) => {
  const { groups, phone } = await startAsGuest(openPhone);
  await selectRoundMenuItem(phone, 'Home');

  await pressButton(phone, 'Create an account');
  await fillFields(phone, { 'E-mail': createEmail(), Password: DEMO_PASSWORD, Name: 'Al One' });
  await pressButton(phone, 'Create account');

  await expect(phone.getByText('Keep this round')).toBeHidden();
  await expect(phone.getByText(`Flight ${groups[0].code}`)).toBeVisible();
});
