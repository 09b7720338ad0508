import { createSaltmarshLinksCourse } from '../../server/dev/demoCourses';
import { callApi, createCourse } from '../support/api';
import { createClubAdmin } from '../support/clubs';
import { getButton, pressButton } from '../support/controls';
import {
  chooseCourseAction,
  chooseCourseFile,
  clickMap,
  createDraftCourse,
  createOsmFile,
  createUnnumberedOsmFile,
  numberHoles,
} from '../support/courseSetup';
import { failRequests, stallRequests } from '../support/network';
import { setOnline, setPosition } from '../support/phone';

function waitForMap(page) {
  return page.getByRole('img', { name: 'Hole 1', exact: true }).waitFor();
}

export async function showNewCourse({ openConsole, inspect }) {
  const page = await openConsole(await createClubAdmin());
  await page.getByText('No course yet').waitFor();
  await inspect(page, 'console-no-course');

  await pressButton(page, 'Set up the course');
  await page.getByText('Put your course on the map').waitFor();
  await inspect(page, 'setup-empty');

  await pressButton(page, 'Start drawing');
  await inspect(page, 'setup-new-course');

  await pressButton(page, 'Create course');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('151.22, -33.9');
  await pressButton(page, 'Use these coordinates');
  await inspect(page, 'setup-centre');

  await page.getByRole('textbox', { name: 'Coordinates' }).fill('-33.9, 151.22');
  await pressButton(page, 'Use these coordinates');
  for (const coordinates of ['-33.902, 151.218', '-33.899, 151.219', '-33.8988, 151.2198']) {
    await page.getByRole('textbox', { name: 'Coordinates' }).fill(coordinates);
    await page.keyboard.press('Enter');
  }
  await waitForMap(page);
  await inspect(page, 'setup-placing');

  await pressButton(page, 'Publish');
  await page.getByText('Not ready to publish').waitFor();
  await inspect(page, 'setup-problems');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Hole 1 / })
    .click();
  await page.getByLabel('Par of hole 1', { exact: true }).fill('4');
  await page.getByLabel('Par of hole 2', { exact: true }).fill('7');
  await page.getByLabel('Stroke index of hole 1', { exact: true }).fill('5');
  await page.getByLabel('Stroke index of hole 3', { exact: true }).fill('5');
  await page.getByText('Stroke index 5 is also on hole 3').waitFor();
  await inspect(page, 'setup-holes-invalid');

  await pressButton(page, 'Sponsors');
  await page.getByText('Discard your changes?').waitFor();
  await inspect(page, 'setup-unsaved');
}

export async function showImport({ openConsole, inspect }) {
  const { admin, courseId } = await createDraftCourse();
  const page = await openConsole(admin, `/setup?courseId=${courseId}`);
  await pressButton(page, 'Import a file');
  await inspect(page, 'setup-import');

  await chooseCourseFile(page, {
    name: 'card.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('hole,par'),
  });
  await page.getByText('cannot read this kind of file').waitFor();
  await inspect(page, 'setup-import-error');

  await stallRequests(page, '/clubs/*/course-previews');
  await chooseCourseFile(page, createOsmFile());
  await page.getByRole('progressbar', { name: 'Import progress' }).waitFor();
  await inspect(page, 'setup-import-progress');

  await pressButton(page, 'Cancel');
  await page.unrouteAll();
  await pressButton(page, 'Import a file');
  await chooseCourseFile(page, createOsmFile({ missingHoleNumbers: [6] }));
  await waitForMap(page);
  await inspect(page, 'setup-import-preview');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Import a file');
  await chooseCourseFile(page, createOsmFile());
  await pressButton(page, 'Use this course');
  await pressButton(page, 'Publish');
  await page.getByText('Publish Curlew Nine?').waitFor();
  await inspect(page, 'setup-publish');
}

export async function showNumbering({ openConsole, inspect }) {
  const { holes } = createSaltmarshLinksCourse();
  const { admin, courseId } = await createDraftCourse();
  const page = await openConsole(admin, `/setup?courseId=${courseId}`);
  await pressButton(page, 'Import a file');
  await chooseCourseFile(page, createUnnumberedOsmFile());
  await pressButton(page, 'Use this course');
  await pressButton(page, 'Continue with hole 1');
  await numberHoles(page, holes.slice(0, 3));
  await waitForMap(page);
  await inspect(page, 'setup-numbering');

  await numberHoles(page, holes.slice(3));
  await getButton(page, 'Use these pars').waitFor();
  await inspect(page, 'setup-suggested-pars');
}

export async function showEditor({ openConsole, inspect }) {
  const { course, admin } = await createCourse();
  const page = await openConsole(admin, `/setup?courseId=${course.id}`);
  await waitForMap(page);
  await inspect(page, 'setup-map');

  await pressButton(page, 'Hole 4, ready');
  await inspect(page, 'setup-hole');

  await page
    .getByRole('button', { name: /^Fairway/ })
    .first()
    .click();
  await inspect(page, 'setup-reshaping');

  await pressButton(page, 'Done');
  await pressButton(page, 'Draw bunker');
  await clickMap(page, [200, 160], [250, 140], [280, 190]);
  await inspect(page, 'setup-drawing');

  await page.getByRole('tab', { name: 'Holes' }).click();
  await inspect(page, 'setup-holes');

  await page.getByRole('tab', { name: 'Tee sets' }).click();
  await pressButton(page, 'Add a tee set');
  await inspect(page, 'setup-tee-sets');

  await page.getByRole('tab', { name: 'Details' }).click();
  await pressButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill('austral');
  await inspect(page, 'setup-time-zone');

  await pressButton(page, /Sydney/);
  await callApi(admin, 'PUT', `/courses/${course.id}/par-times`, {
    parTimes: [{ holeNumber: 3, parTimeMin: 20 }],
  });
  await page.getByText('Another admin changed hole 3').waitFor();
  await inspect(page, 'setup-details-stale');

  await chooseCourseAction(page, 'Unpublish');
  await page.getByText('Rounds in progress carry on').waitFor();
  await inspect(page, 'setup-unpublish');
}

export async function showWalk({ openPhone, inspect }) {
  const phone = await openPhone(await createClubAdmin());
  await pressButton(phone, /Staff console/);
  await pressButton(phone, 'Set up the course');
  await phone.getByText('Put your course on the map').waitFor();
  await inspect(phone, 'setup-phone-empty');

  await pressButton(phone, 'Start walking');
  await pressButton(phone, 'Create course');
  for (const [lat, nextTarget] of [
    [52.1, 'tee of hole 1'],
    [52.1005, 'green centre of hole 1'],
    [52.1036, 'tee of hole 2'],
  ]) {
    await setPosition(phone, { lat, lng: 5.2 });
    await pressButton(phone, 'Use my position');
    await phone.getByText(`Place the ${nextTarget}`).waitFor();
    await getButton(phone, 'Publish').waitFor();
  }
  await inspect(phone, 'setup-phone-walk');

  await setOnline(phone, false);
  await setPosition(phone, { lat: 52.104, lng: 5.2 });
  await pressButton(phone, 'Use my position');
  await phone.getByText('Edits saved on this phone').waitFor();
  await inspect(phone, 'setup-phone-offline');

  await pressButton(phone, 'Open menu');
  await inspect(phone, 'console-drawer');
}

export async function showLoadingStates({ openConsole, inspect }) {
  const { admin, courseId } = await createDraftCourse();
  const page = await openConsole(admin, `/setup?courseId=${courseId}&tab=details`);
  await stallRequests(page, '/courses/*/setup');
  await page.reload();
  await page.getByRole('heading', { name: 'Curlew Nine' }).waitFor();
  await inspect(page, 'setup-loading');

  await failRequests(page, '/courses/*/setup');
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await inspect(page, 'setup-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await page.getByLabel('Town').fill('Eastmere');
  await page.context().setOffline(true);
  await page.getByText('Edits not saved yet').waitFor();
  await inspect(page, 'setup-offline');

  await stallRequests(page, '/courses/*/setup');
  await page.context().setOffline(false);
  await pressButton(page, 'Save');
  await inspect(page, 'setup-saving');
}
