import { callApi, createCourse, createFlight, registerGolfer } from './support/api';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { setOnline } from './support/phone';
import {
  addGuests,
  closeScoreSheet,
  createOpenEvent,
  enterEvent,
  openHoleSheet,
  openRound,
  pressStrokes,
} from './support/scoring';

test('acceptance 7: a score entered offline reaches the event leaderboard after reconnecting', async ({
  openPhone,
  openConsole,
}) => {
  const { event, organiser } = await createOpenEvent({ format: 'stroke' });
  const golfer = await registerGolfer();
  const flight = await enterEvent(golfer, event);
  const dashboard = await openConsole(organiser, `/events/${event.id}?clubId=${flight.clubId}`);
  const grossScore = dashboard
    .getByRole('row', { name: /Alex Moreau/ })
    .getByText('5', { exact: true })
    .first();
  const phone = await openPhone(golfer);
  await openRound(phone);
  await getButton(phone, 'Card').click();
  await setOnline(phone, false);

  await openHoleSheet(phone, 3);
  await pressStrokes(phone, 5);
  await expect(phone.getByText('Saved on this phone', { exact: true })).toBeVisible();
  await expect(dashboard.getByText('Alex Moreau').first()).toBeVisible();
  await expect(grossScore).toBeHidden();
  await setOnline(phone, true);

  await expect(grossScore).toBeVisible();
  await expect(phone.getByText('Saved', { exact: true })).toBeVisible();
});

test('acceptance 10: fairways hit on two par 4s and one par 3 give 2 points', async ({
  openPhone,
}) => {
  const { event, organiser } = await createOpenEvent({ format: 'fairway' });
  const golfer = await registerGolfer();
  const flight = await enterEvent(golfer, event);
  const { holes } = await callApi(golfer, 'GET', `/courses/${flight.courseId}`);
  // The sheet offers no fairway on a par 3, so that hit is sent through the API.
  const parThree = holes.find(({ par }) => par === 3);
  await callApi(golfer, 'PUT', `/rounds/${flight.players[0].roundId}/scores/${parThree.number}`, {
    strokes: 3,
    fairway: 'hit',
  });
  const phone = await openPhone(golfer);
  await openRound(phone);
  await getButton(phone, 'Card').click();

  for (const hole of holes.filter(({ par }) => par === 4).slice(0, 2)) {
    await openHoleSheet(phone, hole.number);
    await pressStrokes(phone, 4);
    await phone.getByRole('radio', { name: 'Hit' }).click();
    await closeScoreSheet(phone);
  }
  await expect(getButton(phone, 'Saved')).toBeVisible();
  await getButton(phone, 'Hole').click();
  await getButton(phone, /^Challenge card: 2 pts/).click();

  await expect(phone.getByText('2 points')).toBeVisible();
  const { rows } = await callApi(organiser, 'GET', `/events/${event.id}/leaderboard`);
  expect(rows).toMatchObject([{ thru: 3, fairwayPoints: 2 }]);
});

test('five taps score four players, and the card updates on a second phone', async ({
  openPhone,
}) => {
  const { course } = await createCourse();
  const [alex, robin] = await Promise.all([registerGolfer(), registerGolfer('Robin Achterberg')]);
  const flight = await createFlight(alex, course);
  await callApi(robin, 'POST', '/flights/join', { code: flight.code });
  await addGuests(alex, flight, ['Sam Okafor', 'Kim Dahl']);
  const [firstPhone, secondPhone] = await Promise.all([openPhone(alex), openPhone(robin)]);
  await Promise.all([openRound(firstPhone), openRound(secondPhone)]);
  await getButton(secondPhone, 'Card').click();

  await getButton(firstPhone, 'Score').click();
  for (const strokes of [4, 5, 6, 3]) await pressStrokes(firstPhone, strokes);

  await expect(getButton(secondPhone, /^Hole 1, /)).toHaveAccessibleName(
    /You: 5 strokes\. Alex: 4 strokes\. Sam: 6 strokes\. Kim: 3 strokes\.$/,
  );
  await expect(firstPhone.getByRole('dialog')).toBeHidden();
});
