import { calculateLineLengthMeters, findPointAlongLine } from '@fairpace/domain';

import { getButton } from './controls';
import { expect } from './fixtures';
import { setLocationAccess, setPosition } from './phone';
import { openRound } from './scoring';

/** Opens the Hole view of the signed-in golfer's flight on the phone `page`, and returns `page`. */
export async function openHoleView(page, { position = null, locationAccess = 'granted' } = {}) {
  await setPosition(page, position);
  await setLocationAccess(page, locationAccess);
  await openRound(page);
  await expect(getButton(page, 'Round menu')).toBeVisible();
  return page;
}

/** The point of the centre line that is `remainingMeters` short of the green's centre. */
export function findFairwayPoint({ centreLine }, remainingMeters) {
  return findPointAlongLine(centreLine, calculateLineLengthMeters(centreLine) - remainingMeters);
}

export async function selectRoundMenuItem(page, name) {
  await getButton(page, 'Round menu').click();
  await page.getByRole('menuitem', { name }).click();
}
