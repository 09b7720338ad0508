import { randomUUID } from 'node:crypto';

import { createCourseDraft } from '@fairpace/domain';

import { createSaltmarshLinksCourse } from '../../server/dev/demoCourses';
import { listHoleWays, serializeOsmXml } from '../../server/dev/demoCourses/osmFiles';
import { callApi, DEMO_LOGINS, signInDemoUser } from './api';
import { chooseFile, chooseMenuItem, pressButton } from './controls';

/**
 * Adds an empty nine-hole draft to the club of `clubAdmin`, or else the second demo club.
 * Returns `{ admin, courseId }`.
 */
export async function createDraftCourse(values = {}, clubAdmin = undefined) {
  const admin = clubAdmin ?? (await signInDemoUser(DEMO_LOGINS.saltmarshLinks.admin));
  const { id } = await callApi(admin, 'POST', `/clubs/${admin.user.clubs[0].id}/courses`, {
    id: randomUUID(),
    course: createCourseDraft({
      name: 'Curlew Nine',
      timeZone: 'Europe/London',
      holeCount: 9,
      ...values,
    }),
  });
  return { admin, courseId: id };
}

/** Saltmarsh Links as an OpenStreetMap export. */
export function createOsmFile({ missingHoleNumbers = [] } = {}) {
  const { holes } = createSaltmarshLinksCourse();
  const ways = holes
    .filter(({ number }) => !missingHoleNumbers.includes(number))
    .flatMap(listHoleWays);
  return {
    name: 'map.osm',
    mimeType: 'application/xml',
    buffer: Buffer.from(serializeOsmXml(ways)),
  };
}

/** Saltmarsh Links as an export that has its outlines, but no hole lines. */
export function createUnnumberedOsmFile() {
  const ways = createSaltmarshLinksCourse().holes.flatMap((hole) => listHoleWays(hole).slice(1));
  return { ...createOsmFile(), buffer: Buffer.from(serializeOsmXml(ways)) };
}

/** Places the tee and the green of each of `holes`, in order. */
export async function numberHoles(page, holes) {
  for (const { lat, lng } of holes.flatMap(({ tee, greenCentre }) => [tee, greenCentre])) {
    await page.getByRole('textbox', { name: 'Coordinates' }).fill(`${lat}, ${lng}`);
    await page.keyboard.press('Enter');
  }
}

export function chooseCourseAction(page, name) {
  return chooseMenuItem(page, 'More course actions', name);
}

export function chooseCourseFile(page, file) {
  return chooseFile(page, 'Choose a file', file);
}

/** Each position is `[x, y]`, in pixels from the map's top left corner. */
export async function clickMap(page, ...positions) {
  const map = await page.getByRole('region', { name: 'Course map' }).boundingBox();
  for (const [x, y] of positions) await page.mouse.click(map.x + x, map.y + y);
}

export async function publishCourse(page) {
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish course');
  await page.getByText('Published', { exact: true }).waitFor();
}
