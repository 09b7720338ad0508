import { readFile } from 'node:fs/promises';

import { callApi, createCourse } from './support/api';
import { pressButton } from './support/controls';
import {
  chooseStartList,
  createDraftEvent,
  joinEventFlight,
  scoreHoles,
  startShotgun,
} from './support/events';
import { expect, test } from './support/fixtures';

test('an organiser runs an event from the start list to the result', async ({
  openConsole,
  openDevice,
}) => {
  test.slow();
  const { course, organiser } = await createCourse();
  const page = await openConsole(organiser, `/events?courseId=${course.id}`);
  const leaderboardRows = page.getByRole('table', { name: 'Leaderboard' }).getByRole('row');

  await test.step('create the event', async () => {
    await pressButton(page, 'New event');
    await page.getByLabel('Event name').fill('Club Championship');
    await page.getByRole('radio', { name: 'Gross' }).click();
    await page.getByLabel('Event name').press('Enter');
  });

  await test.step('import the start list without its bad row', async () => {
    await pressButton(page, 'Open participants');
    await pressButton(page, 'Import start list');
    await chooseStartList(page, ['Player;HCP', 'Jordan Vale;8,2', 'Kim Dahl;99', 'Noor Haddad;14']);
    await pressButton(page, 'Skip row 3');
    await pressButton(page, 'Import');
    await expect(page.getByRole('tab', { name: 'Participants · 2' })).toBeVisible();
  });

  await test.step('draw the flights and go live', async () => {
    await page.getByRole('tab', { name: 'Flights' }).click();
    await pressButton(page, 'Draw flights');
    await pressButton(page, 'Draw');
    await pressButton(page, 'Go live');
    await pressButton(page.getByRole('dialog'), 'Go live');
    await page.getByRole('tab', { name: 'Live' }).click();
  });

  await test.step("follow a golfer's scores on the leaderboard", async () => {
    const eventId = new URL(page.url()).pathname.split('/').at(-1);
    const { flights } = await callApi(organiser, 'GET', `/events/${eventId}/flights`);
    const [jordan, noor] = flights[0].participants;
    const golfer = await joinEventFlight(flights[0]);
    await scoreHoles(golfer, jordan, course.holes, ({ par }) => ({ strokes: par + 1 }));
    await scoreHoles(golfer, noor, course.holes.slice(0, 17), ({ par }) => ({ strokes: par }));
    await expect(leaderboardRows).toHaveText([/Pos/, /^1Noor Haddad.*E$/, /^2Jordan Vale.*\+18$/]);
  });

  await test.step('complete the last card and close the event', async () => {
    await pressButton(page, 'Close event');
    await page.getByRole('row', { name: 'Noor Haddad Hole 18' }).click();
    await page.getByRole('button', { name: 'Hole 18, par' }).click();
    await page.getByRole('textbox', { name: 'Strokes' }).fill(String(course.holes[17].par + 2));
    await pressButton(page, 'Save correction');
    await expect(
      page.getByText(`Hole 18 corrected by ${organiser.user.displayName}`),
    ).toBeVisible();
    await pressButton(page, 'Close');
    await expect(page.getByText('Every card is complete.')).toBeVisible();
    await pressButton(page.getByRole('dialog'), 'Close event');
    await expect(page.getByRole('button', { name: '1st place' })).toContainText(
      'Noor Haddad+2 gross',
    );
  });

  await test.step('export the results', async () => {
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export results');
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^1,.*Noor Haddad/m);
  });

  await test.step('show the result in the clubhouse, also after a reload', async () => {
    await pressButton(page, 'Clubhouse screen');
    await pressButton(page, 'Create link');
    const clubhousePage = await openDevice(await page.getByText('#token=').innerText());
    await expect(clubhousePage.getByText('Final result')).toBeVisible();
    await clubhousePage.reload();
    await expect(clubhousePage.getByRole('row').nth(1)).toContainText('1Noor Haddad');
  });
});

test.describe('printing', () => {
  const MARKUP_NAME = '<b>Jo</b> & "Sons"';

  async function printDocument(openConsole, documentName) {
    const draft = await createDraftEvent();
    const [flight] = await startShotgun(draft, [MARKUP_NAME]);
    const page = await openConsole(draft.organiser, `/events/${draft.event.id}?tab=flights`);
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
