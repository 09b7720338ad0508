import { callApi, createEmail, DEMO_PASSWORD } from './support/api';
import { fillFields, getButton, pressButton } from './support/controls';
import { URLS } from './support/environment';
import { expect, test } from './support/fixtures';
import { selectRoundMenuItem } from './support/holeView';
import { setPosition } from './support/phone';
import { createTeeSheet, importRows } from './support/teeSheets';

test('a spare phone tracks one group after another, and the last guest keeps the round', async ({
  openPhone,
}) => {
  const sheet = await createTeeSheet();
  const [first, second] = await importRows(sheet, [
    [0, 'Al One; Bea Two'],
    [1, 'Cy Three'],
  ]);
  const phone = await openPhone(null, `/console/join?code=${first.code}`);
  await setPosition(phone, sheet.course.holes[0].tee);

  await pressButton(phone, 'Start my round');
  await expect(getButton(phone, 'Score')).toBeVisible();
  await expect
    .poll(
      async () => (await callApi(sheet.marshal, 'GET', `/flights/${first.id}`)).progress.lastFix,
    )
    .not.toBeNull();

  await phone.goto(`${URLS.preview}/console/join?code=${second.code}`);
  await pressButton(phone, 'Cy Three');
  await pressButton(phone, 'Start my round');
  await pressButton(phone, 'End it and start');
  await selectRoundMenuItem(phone, 'Home');
  await expect(phone.getByText(`Flight ${second.code}`)).toBeVisible();

  await pressButton(phone, 'Create an account');
  await fillFields(phone, { 'E-mail': createEmail(), Password: DEMO_PASSWORD });
  await pressButton(phone, 'Create account');
  await expect(phone.getByText('Keep this round')).toBeHidden();
  await expect(phone.getByText(`Flight ${second.code}`)).toBeVisible();
});
