import { randomUUID } from 'node:crypto';

import { callApi, createCourse } from './api';
import { getButton } from './controls';
import { expect } from './fixtures';

/** Today's live event with open entry, on a course of its own. */
export async function createOpenEvent(settings) {
  const { course, organiser } = await createCourse();
  const event = await callApi(organiser, 'POST', '/events', {
    id: randomUUID(),
    courseId: course.id,
    name: 'Midsummer Cup',
    date: new Date().toLocaleDateString('en-CA', { timeZone: course.timeZone }),
    rankingBasis: 'gross',
    teeSetId: course.teeSets[0].id,
    handicapAllowancePercent: 95,
    isLiveScoringEnabled: true,
    isOpenEntryEnabled: true,
    ...settings,
  });
  await callApi(organiser, 'PUT', `/events/${event.id}/status`, { status: 'live' });
  return { event, organiser };
}

/** Resolves to the new flight of `golfer`. */
export function enterEvent(golfer, event, teeTime = Date.now()) {
  return callApi(golfer, 'POST', '/event-entries', {
    code: event.code,
    newFlight: { teeTime, startHole: 1 },
  });
}

export async function addGuests(golfer, flight, names) {
  for (const name of names)
    await callApi(golfer, 'POST', `/flights/${flight.id}/guests`, { roundId: randomUUID(), name });
}

/** Opens the round from Home. */
export function openRound(page) {
  return getButton(page, /^(Back to|Go to) hole/).click();
}

export function openHoleSheet(page, holeNumber) {
  return getButton(page, new RegExp(`^Hole ${holeNumber}, `)).click();
}

export function pressStrokes(page, strokes) {
  return getButton(page, new RegExp(`^${strokes}, `)).click();
}

export async function closeScoreSheet(page) {
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
