import { callApi } from './support/api';
import { chooseFile, getButton, pressButton } from './support/controls';
import { URLS } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  createSheetFile,
  createTeeSheet,
  decodeQrCode,
  importRows,
  showPrintout,
} from './support/teeSheets';

const ROWS = [
  [1, 'Noor Haddad, Jordan Vale'],
  [2, 'Greta Stone'],
];

test("the second morning's import takes three clicks", async ({ openConsole }) => {
  const sheet = await createTeeSheet();
  await importRows(sheet, ROWS);
  const page = await openConsole(sheet.marshal, sheet.pagePath);

  await pressButton(page, 'Import or paste');
  await chooseFile(
    page,
    'Choose a CSV or xlsx file',
    createSheetFile(sheet, [...ROWS, [3, 'Ivan Zeller']]),
  );
  await expect(page.getByText('The columns are read as they were last time.')).toBeVisible();
  await pressButton(page, 'Import');

  await expect(page.getByText('Imported: 1 added · 2 unchanged')).toBeVisible();
  await expect(getButton(page, /Ivan\sZeller/)).toBeVisible();
});

test("a colleague's screen follows Teed off and its undo", async ({ openConsole }) => {
  const sheet = await createTeeSheet();
  const [first, second] = await importRows(sheet, ROWS);
  const page = await openConsole(sheet.marshal, sheet.pagePath);
  const colleaguePage = await openConsole(sheet.admin, sheet.pagePath);
  await expect(colleaguePage.getByText(first.code)).toBeVisible();

  await getButton(page, 'Teed off').dblclick();
  await expect(colleaguePage.getByText(second.code)).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(colleaguePage.getByText(first.code)).toBeVisible();
});

test('the printed QR codes decode to the links of the groups and the poster', async ({
  openDevice,
}) => {
  const sheet = await createTeeSheet();
  const groups = await importRows(sheet, ROWS);
  const poster = await callApi(sheet.marshal, 'PUT', `/clubs/${sheet.course.clubId}/poster`, {});
  // 288 dots per inch, which is less than an office printer's resolution.
  const page = await openDevice(URLS.console + sheet.pagePath, sheet.marshal, {
    deviceScaleFactor: 3,
  });
  await expect(page.getByText(groups[0].code)).toBeVisible();

  await showPrintout(page, 'Print the sheet');
  const links = [];
  for (const { code } of groups)
    links.push(
      await decodeQrCode(page.locator('#print tr', { hasText: code }).locator('td').last()),
    );
  await showPrintout(page, 'Print the first-tee poster');
  links.push(await decodeQrCode(page.locator('#print .poster')));

  expect(links).toEqual([...groups, poster].map(({ code }) => `${URLS.console}/join?code=${code}`));
});
