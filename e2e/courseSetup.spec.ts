import { range } from 'es-toolkit';

import { createSaltmarshLinksCourse } from '../server/dev/demoCourses';
import { callApi, createCourse } from './support/api';
import { createClubAdmin } from './support/clubs';
import { chooseMenuItem, pressButton } from './support/controls';
import {
  chooseCourseAction,
  chooseCourseFile,
  clickMap,
  createDraftCourse,
  createUnnumberedOsmFile,
  numberHoles,
  publishCourse,
} from './support/courseSetup';
import { expect, test } from './support/fixtures';
import { stallRequests } from './support/network';
import { setOnline, setPosition } from './support/phone';

async function getSavedCourse(admin, page) {
  const courseId = new URL(page.url()).searchParams.get('courseId');
  return (await callApi(admin, 'GET', `/courses/${courseId}/setup`)).course;
}

async function saveCourse(page) {
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
}

/** Opens hole 1 of a new course, once the editor's chunk has loaded. */
async function openFirstHole(openConsole, tool, width = 1440) {
  const { course, admin } = await createCourse();
  const page = await openConsole(admin, `/setup?courseId=${course.id}&tab=map&hole=1`);
  await page.setViewportSize({ width, height: 900 });
  await pressButton(page, tool);
  await expect(page.getByRole('region', { name: 'Course map' })).toHaveCSS('cursor', 'crosshair');
  return { page, admin, hole: course.holes[0] };
}

test('acceptance 2: a new 18-hole course with par times shows every hole with its pin', async ({
  openConsole,
}) => {
  test.slow();
  const admin = await createClubAdmin();
  const page = await openConsole(admin, '/setup');
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await pressButton(page, 'Start drawing');
  await pressButton(page, 'Create course');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('52.1, 5.2');
  await pressButton(page, 'Use these coordinates');
  await expect(page.getByRole('region', { name: 'Course map' })).toHaveCSS('cursor', 'crosshair');
  for (const number of range(1, 19)) {
    await page.getByText(`Place the tee of hole ${number}`).waitFor();
    await clickMap(page, [40 * number, 400], [40 * number, 200]);
  }
  await page.getByRole('tab', { name: 'Holes' }).click();
  for (const number of range(1, 19)) {
    await page.getByLabel(`Par of hole ${number}`, { exact: true }).fill('4');
    await page.getByLabel(`Par time of hole ${number}`, { exact: true }).fill('13');
  }
  await pressButton(page, 'Suggest stroke indexes');
  await publishCourse(page);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.reload();

  await expect(page.getByText('18 holes · Par 72 · Par time 3 h 54')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Hole \d+$/ })).toHaveCount(18);
  await expect(page.getByRole('img', { name: /^Pin of hole \d+$/ })).toHaveCount(18);
});

test('a file without hole lines is numbered on the map, and its outlines attach', async ({
  openConsole,
}) => {
  const { holes: expectedHoles } = createSaltmarshLinksCourse();
  const { admin, courseId } = await createDraftCourse();
  const page = await openConsole(admin, `/setup?courseId=${courseId}`);
  await pressButton(page, 'Import a file');
  await chooseCourseFile(page, createUnnumberedOsmFile());
  await pressButton(page, 'Use this course');

  await pressButton(page, 'Continue with hole 1');
  await numberHoles(page, expectedHoles);
  await pressButton(page, 'Use these pars');
  await saveCourse(page);

  const { holes } = await getSavedCourse(admin, page);
  expect(holes.map(({ par }) => par)).toEqual(expectedHoles.map(({ par }) => par));
  expect(holes.filter((hole) => hole.greenPolygon && hole.fairways.length > 0)).toHaveLength(9);
});

test('a bunker is drawn and reshaped on the map', async ({ openConsole }) => {
  const { page, admin, hole } = await openFirstHole(openConsole, 'Draw bunker');

  await clickMap(page, [100, 100], [200, 100], [300, 300]);
  await page.keyboard.press('Backspace');
  await clickMap(page, [200, 200], [100, 100]);
  await page
    .getByRole('button', { name: /^Bunker/ })
    .last()
    .click();
  await clickMap(page, [150, 100]);
  await saveCourse(page);

  const { hazards } = (await getSavedCourse(admin, page)).holes[0];
  expect(hazards.slice(0, -1)).toEqual(hole.hazards);
  expect([hazards.at(-1).type, hazards.at(-1).polygon.length]).toEqual(['bunker', 4]);
});

test('an unfinished outline survives a change of theme', async ({ openConsole }) => {
  const { page, admin } = await openFirstHole(openConsole, 'Draw bunker');
  const heading = page.getByRole('heading').first();
  const getColor = () => heading.evaluate((element) => getComputedStyle(element).color);
  const lightColor = await getColor();
  await clickMap(page, [100, 100], [200, 100]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(getColor).not.toBe(lightColor);
  await clickMap(page, [200, 200], [100, 200], [100, 100]);
  await saveCourse(page);

  expect((await getSavedCourse(admin, page)).holes[0].hazards.at(-1).polygon).toHaveLength(4);
});

test('a tee is dragged at the first attempt, also where the tools wrap', async ({
  openConsole,
}) => {
  const { page, admin, hole } = await openFirstHole(openConsole, 'Place tee', 1280);
  await pressButton(page, 'Cancel');
  const label = page.getByRole('img', { name: 'Hole 1', exact: true });
  // Waits until the map has been fitted to the toolbar's new height.
  await (await label.elementHandle()).waitForElementState('stable');
  const marker = await label.boundingBox();

  await page.mouse.move(marker.x + 10, marker.y + 10);
  await page.mouse.down();
  await page.mouse.move(marker.x + 10, marker.y - 50, { steps: 8 });
  await page.mouse.up();
  await saveCourse(page);

  expect((await getSavedCourse(admin, page)).holes[0].tee.lat).toBeGreaterThan(
    hole.tee.lat + 0.0001,
  );
});

test('a green outline that crosses itself gets its own message', async ({ openConsole }) => {
  const { page } = await openFirstHole(openConsole, 'Draw green');

  await clickMap(page, [100, 100], [200, 200], [200, 100], [100, 200]);
  await page.keyboard.press('Enter');

  await expect(page.getByText('The green outline crosses itself.')).toBeVisible();
});

test('an exported course imports as the same course', async ({ openConsole }) => {
  const { course, admin } = await createCourse();
  const page = await openConsole(admin, `/setup?courseId=${course.id}&tab=details`);
  const expectedCourse = await getSavedCourse(admin, page);

  const download = page.waitForEvent('download');
  await chooseCourseAction(page, 'Export GeoJSON');
  const filePath = await (await download).path();
  await chooseCourseAction(page, 'Add another course');
  await pressButton(page, 'Import a file');
  await chooseCourseFile(page, filePath);
  await pressButton(page, 'Use this course');
  await expect(page).toHaveURL(/tab=map/);

  expect(page.url()).not.toContain(course.id);
  expect(await getSavedCourse(admin, page)).toEqual(expectedCourse);
});

test("a second admin's stale save is refused, and both edits survive", async ({ openConsole }) => {
  const { admin, courseId } = await createDraftCourse();
  const page = await openConsole(admin, `/setup?courseId=${courseId}&tab=details`);
  await page.getByLabel('Tee interval').fill('8');
  const { revision, course } = await callApi(admin, 'GET', `/courses/${courseId}/setup`);
  await callApi(admin, 'PUT', `/courses/${courseId}/setup`, {
    revision,
    course: { ...course, town: 'Eastmere' },
  });

  await pressButton(page, 'Save');
  await expect(page.getByText('Not saved: another admin changed this course first.')).toBeVisible();
  await pressButton(page, 'Combine changes');
  await saveCourse(page);

  expect(await getSavedCourse(admin, page)).toMatchObject({ town: 'Eastmere', teeIntervalMin: 8 });
});

test('signing out with unsaved edits asks first', async ({ openConsole }) => {
  const { admin, courseId } = await createDraftCourse();
  const page = await openConsole(admin, `/setup?courseId=${courseId}&tab=details`);
  // Other tests share the session.
  await stallRequests(page, '/auth/*');
  await page.getByLabel('Tee interval').fill('8');

  await chooseMenuItem(page, /^Account: /, 'Sign out');

  await expect(page.getByText('Your unsaved edits will be lost.')).toBeVisible();
});

test('closing the tab with unsaved edits asks first', async ({ openConsole }) => {
  const { admin, courseId } = await createDraftCourse();
  const page = await openConsole(admin, `/setup?courseId=${courseId}&tab=details`);
  await page.getByRole('switch', { name: 'Halfway break' }).click();

  const dialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});

test('a position walked without a signal survives a cold start', async ({ openPhone }) => {
  const admin = await createClubAdmin();
  const { courseId } = await createDraftCourse({ centre: { lat: 52.1, lng: 5.2 } }, admin);
  const phone = await openPhone(admin);
  async function continueWalk() {
    await pressButton(phone, /Staff console/);
    await pressButton(phone, 'Set up the course');
    await pressButton(phone, 'Continue with hole 1');
  }
  await continueWalk();
  await setOnline(phone, false);
  await setPosition(phone, { lat: 52.1005, lng: 5.2 });
  await pressButton(phone, 'Use my position');
  await phone.getByText('Edits saved on this phone').waitFor();
  await phone.waitForFunction(() => JSON.stringify(localStorage).includes('listClubCourses'));

  await phone.reload();
  await continueWalk();
  await setOnline(phone, true);

  await expect(phone.getByText('Draft saved')).toBeVisible();
  const { course } = await callApi(admin, 'GET', `/courses/${courseId}/setup`);
  expect(course.holes[0].tee).toEqual({ lat: 52.1005, lng: 5.2 });
});
