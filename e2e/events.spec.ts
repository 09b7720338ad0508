import { readFile } from 'node:fs/promises';

import { callApi, createCourse } from './support/api';
import { pressButton } from './support/controls';
import {
  addParticipants,
  createDraftEvent,
  joinEventFlight,
  scoreHoles,
  startShotgun,
} from './support/events';
import { expect, test } from './support/fixtures';

/** Jordan has finished on +18, and Noor is level after `noorHoleCount` holes. */
async function playEvent({ course }, flight, noorHoleCount) {
  const [jordan, noor] = flight.participants;
  const golfer = await joinEventFlight(flight);
  await scoreHoles(golfer, jordan, course.holes, ({ par }) => ({ strokes: par + 1 }));
  await scoreHoles(golfer, noor, course.holes.slice(0, noorHoleCount), ({ par }) => ({
    strokes: par,
  }));
}

async function startEvent() {
  const draft = await createDraftEvent({ rankingBasis: 'gross' });
  const [flight] = await startShotgun(draft, ['Jordan Vale', 'Noor Haddad']);
  return { draft, flight };
}

function openEvent(openConsole, { organiser, event }, query = '') {
  return openConsole(organiser, `/events/${event.id}${query}`);
}

async function openClosedEvent(openConsole) {
  const { draft, flight } = await startEvent();
  await playEvent(draft, flight, 18);
  await draft.callEvent('PUT', '/status', { status: 'closed' });
  return openEvent(openConsole, draft);
}

test('Enter in the name field creates an event', async ({ openConsole }) => {
  const { course, organiser } = await createCourse();
  const page = await openConsole(organiser, `/events?courseId=${course.id}`);
  await pressButton(page, 'New event');
  await page.getByLabel('Event name').fill('Club Championship');
  await page.getByRole('radio', { name: 'Gross' }).click();

  await page.getByLabel('Event name').press('Enter');

  await expect(page.getByRole('button', { name: 'Open participants' })).toBeVisible();
  const eventId = new URL(page.url()).pathname.split('/').at(-1);
  expect(await callApi(organiser, 'GET', `/events/${eventId}`)).toMatchObject({
    name: 'Club Championship',
    rankingBasis: 'gross',
  });
});

test('an event goes live with the drawn flights', async ({ openConsole }) => {
  const draft = await createDraftEvent();
  await addParticipants(draft, ['Jordan Vale', 'Noor Haddad']);
  const page = await openEvent(openConsole, draft, '?tab=flights');

  await pressButton(page, 'Draw flights');
  await pressButton(page, 'Draw');
  await pressButton(page, 'Go live');
  await pressButton(page.getByRole('dialog'), 'Go live');

  await expect(page.getByRole('tab', { name: 'Live' })).toBeVisible();
  const { flights } = await draft.callEvent('GET', '/flights');
  expect(flights.map(({ participants }) => participants.length)).toEqual([2]);
});

test("an open leaderboard follows the golfers' scores", async ({ openConsole }) => {
  const { draft, flight } = await startEvent();
  const page = await openEvent(openConsole, draft);
  await page.getByRole('tab', { name: 'Live' }).click();

  await playEvent(draft, flight, 17);

  await expect(page.getByRole('table', { name: 'Leaderboard' }).getByRole('row')).toHaveText([
    /Pos/,
    /^1Noor Haddad.*E$/,
    /^2Jordan Vale.*\+18$/,
  ]);
});

test('a score entered while closing the event counts in the result', async ({ openConsole }) => {
  const { draft, flight } = await startEvent();
  await playEvent(draft, flight, 17);
  const page = await openEvent(openConsole, draft);

  await pressButton(page, 'Close event');
  await page.getByRole('row', { name: 'Noor Haddad Hole 18' }).click();
  await page.getByRole('button', { name: 'Hole 18, par' }).click();
  await page.getByRole('textbox', { name: 'Strokes' }).fill(String(draft.course.holes[17].par + 2));
  await pressButton(page, 'Save correction');
  await page.getByText(`Hole 18 corrected by ${draft.organiser.user.displayName}`).waitFor();
  await pressButton(page, 'Close');
  await page.getByText('Every card is complete.').waitFor();
  await pressButton(page.getByRole('dialog'), 'Close event');

  await expect(page.getByRole('button', { name: '1st place' })).toContainText(
    'Noor Haddad+2 gross',
  );
});

test('the results download as CSV', async ({ openConsole }) => {
  const page = await openClosedEvent(openConsole);
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export results');

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^1,.*Noor Haddad/m);
});

test('the clubhouse screen keeps the result after a reload', async ({
  openConsole,
  openDevice,
}) => {
  const page = await openClosedEvent(openConsole);
  await pressButton(page, 'Clubhouse screen');
  await pressButton(page, 'Create link');
  const clubhousePage = await openDevice(await page.getByText('#token=').innerText());
  await expect(clubhousePage.getByText('Final result')).toBeVisible();

  await clubhousePage.reload();

  await expect(clubhousePage.getByRole('row').nth(1)).toContainText('1Noor Haddad');
});

test.describe('printing', () => {
  const MARKUP_NAME = '<b>Jo</b> & "Sons"';

  async function printDocument(openConsole, documentName) {
    const draft = await createDraftEvent();
    const [flight] = await startShotgun(draft, [MARKUP_NAME]);
    const page = await openEvent(openConsole, draft, '?tab=flights');
    // Keeps the document mounted, as an open print dialog does.
    await page.evaluate('window.print = () => {}');
    await pressButton(page, 'Print');
    await page.getByRole('menuitem', { name: documentName }).click();
    await page.emulateMedia({ media: 'print' });
    await expect(page.locator('#print')).toBeVisible();
    return { code: flight.code, printedText: await page.locator('body').innerText() };
  }

  test('the start sheet shows names as text, and no code', async ({ openConsole }) => {
    const { code, printedText } = await printDocument(openConsole, 'Start sheet');

    expect(printedText).toContain(MARKUP_NAME);
    expect(printedText).not.toContain(code);
  });

  test("a flight card shows the flight's code", async ({ openConsole }) => {
    const { code, printedText } = await printDocument(openConsole, 'Flight cards');

    expect(printedText).toContain(code);
  });
});
