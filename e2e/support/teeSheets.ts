import { MS_PER_MINUTE } from '@fairpace/domain';
import { PNG } from 'pngjs';

import { callApi, createCourse } from './api';

const INTERVAL_MS = 10 * MS_PER_MINUTE;

/** A new course's sheet for today. `formatTime(2)` is the second tee time after the next one. */
export async function createTeeSheet() {
  const setup = await createCourse();
  const { course, marshal } = setup;
  const path = `/courses/${course.id}/tee-sheet`;
  const { date } = await callApi(marshal, 'GET', path);
  const nextTeeTime = Math.ceil(Date.now() / INTERVAL_MS) * INTERVAL_MS;
  const getTime = (slotIndex) => nextTeeTime + slotIndex * INTERVAL_MS;
  const formatTime = (slotIndex) =>
    new Date(getTime(slotIndex)).toLocaleTimeString('en-GB', {
      timeZone: course.timeZone,
      timeStyle: 'short',
    });
  return {
    ...setup,
    path,
    date,
    getTime,
    formatTime,
    pagePath: `/tee-sheet?courseId=${course.id}`,
  };
}

/** Each of `rows` is `[slotIndex, names, startHole, cart]`. */
function createSheetCsv(sheet, rows) {
  const lines = rows.map(
    ([slotIndex, names, startHole = 1, cart = 'No']) =>
      `${sheet.formatTime(slotIndex)},${startHole},"${names}",${cart}`,
  );
  return ['Tee time,Hole,Players,Cart', ...lines].join('\n');
}

export function createSheetFile(sheet, rows) {
  return {
    name: 'bookings.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(createSheetCsv(sheet, rows)),
  };
}

export async function importRows(sheet, rows) {
  const { marshal, path, date } = sheet;
  const file = await callApi(marshal, 'POST', `${path}/text`, {
    text: createSheetCsv(sheet, rows),
  });
  await callApi(marshal, 'POST', `${path}/import`, {
    ...file,
    date,
    skippedRowNumbers: [],
    cancelsMissingGroups: true,
  });
  return (await callApi(marshal, 'GET', path)).groups;
}

/** Shows the page as it prints. The document stays mounted, as it does behind a print dialog. */
export async function showPrintout(page, itemName) {
  await page.emulateMedia({ media: 'screen' });
  await page.evaluate('window.print = () => {}');
  await page.getByRole('button', { name: 'Print', exact: true }).click();
  await page.getByRole('menuitem', { name: itemName }).click();
  await page.emulateMedia({ media: 'print' });
}

/** Reads the QR code from the pixels of `locator`, as a camera would. */
export async function decodeQrCode(locator) {
  const { default: decodeQR } = await import('qr/decode.js');
  return decodeQR(PNG.sync.read(await locator.screenshot()), { timeLimit: Infinity });
}
