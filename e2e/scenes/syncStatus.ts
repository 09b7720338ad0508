import { createCourse, createFlight, registerGolfer } from '../support/api';
import { getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { failRequests } from '../support/network';
import { setOnline } from '../support/phone';
import {
  addGuests,
  closeScoreSheet,
  openHoleSheet,
  openRound,
  pressStrokes,
} from '../support/scoring';

async function enterStrokes(page, holeNumber, strokeCounts) {
  await openHoleSheet(page, holeNumber);
  for (const strokes of strokeCounts) await pressStrokes(page, strokes);
  await closeScoreSheet(page);
}

export async function showUnsentChanges({ openPhone, inspect }) {
  const { course } = await createCourse();
  const golfer = await registerGolfer();
  await addGuests(golfer, await createFlight(golfer, course), ['Sam Okafor', 'Priya Raman']);
  const page = await openPhone(golfer);
  await openRound(page);
  await getButton(page, 'Card').click();
  await failRequests(page, '/rounds/*/scores/1', 409, 'score_locked');
  await enterStrokes(page, 1, [5]);
  await expect(getButton(page, '1 not saved')).toBeVisible();
  await setOnline(page, false);
  await enterStrokes(page, 2, [4, 6]);
  await enterStrokes(page, 3, [3]);

  await page.reload();
  await getButton(page, 'Card').click();
  await getButton(page, 'Saved on this phone').click();
  await expect(page.getByText('Sam Okafor: 6 strokes')).toBeVisible();
  await inspect(page, 'unsent-changes');

  await setOnline(page, true);
  await getButton(page, 'Clear this list').click();
  await getButton(page, 'Clear').click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await inspect(page, 'unsent-changes-empty');
}
