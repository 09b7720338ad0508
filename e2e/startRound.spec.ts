import { callApi, createCourse, registerGolfer } from './support/api';
import { fillFields, pressButton } from './support/controls';
import { searchAndChooseCourse } from './support/courseSearch';
import { createDraftEvent, startShotgun } from './support/events';
import { expect, test } from './support/fixtures';

async function getActiveFlight(golfer) {
  return (await callApi(golfer, 'GET', '/me/active-flight')).flight;
}

test('acceptance 3: a second phone joins a flight with its code', async ({ openPhone }) => {
  const { course } = await createCourse();
  const firstPhone = await openPhone(await registerGolfer('Alex Moreau'));
  await pressButton(firstPhone, 'Start round');
  await searchAndChooseCourse(firstPhone, course.name, course.name.toUpperCase());
  await pressButton(firstPhone, 'Start round');
  await pressButton(firstPhone, 'Continue');
  const codeButton = firstPhone.getByRole('button', { name: /^Flight code/ });
  const [code] = /\b[A-Z2-9]{6}\b/.exec(await codeButton.getAttribute('aria-label'));
  await codeButton.click();

  const secondPhone = await openPhone(await registerGolfer('Robin Ashby'));
  await pressButton(secondPhone, 'Join with a code');
  await fillFields(secondPhone, { 'Flight or event code': code.toLowerCase() });
  await pressButton(secondPhone, 'Join flight');
  await pressButton(secondPhone, 'Continue');

  await expect(secondPhone.getByRole('button', { name: `Flight code ${code}` })).toBeVisible();
  await expect(firstPhone.getByText('Robin Ashby')).toBeVisible();
});

test("a golfer joins an event with their flight card's link and their name", async ({
  openPhone,
}) => {
  const [flight] = await startShotgun(await createDraftEvent(), ['Jordan Vale', 'Noor Haddad']);
  const golfer = await registerGolfer('N. Haddad');
  const phone = await openPhone(golfer, `/console/join?code=${flight.code}`);

  await phone.getByRole('radio', { name: 'Noor Haddad' }).click();
  await pressButton(phone, 'Join event');
  await pressButton(phone, 'Not now');

  await expect(phone.getByRole('button', { name: 'Score', exact: true })).toBeVisible();
  expect((await getActiveFlight(golfer)).players).toContainEqual(
    expect.objectContaining({ userId: golfer.user.id, handicap: 5.5 }),
  );
});

test('a golfer starts their own flight with the code of an open event', async ({ openPhone }) => {
  const { event, callEvent } = await createDraftEvent({ isOpenEntryEnabled: true });
  await callEvent('PUT', '/status', { status: 'live' });
  const golfer = await registerGolfer();
  const phone = await openPhone(golfer);

  await pressButton(phone, 'Join with a code');
  await fillFields(phone, { 'Flight or event code': event.code });
  await pressButton(phone, 'Join event');
  await pressButton(phone, 'Not now');

  await expect(phone.getByRole('button', { name: 'Score', exact: true })).toBeVisible();
  expect((await getActiveFlight(golfer)).event.id).toBe(event.id);
});
