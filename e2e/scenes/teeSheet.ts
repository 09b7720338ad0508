import { findPointAlongLine } from '@fairpace/domain';
import { range } from 'es-toolkit';

import { callApi, registerGolfer } from '../support/api';
import {
  chooseFile,
  chooseMenuItem,
  fillFields,
  getButton,
  pressButton,
} from '../support/controls';
import { expect } from '../support/fixtures';
import { createSheetFile, createTeeSheet, importRows, showPrintout } from '../support/teeSheets';

const ROWS = [
  [-4, 'Maeve Vale, Rosa Novak, Guest, Guest', 1, 'Yes'],
  [-3, 'Kenji Reyes, Ari Lindqvist'],
  [-2, 'Hugo Farrow, Una Marsh, Theo Park'],
  [-1, 'Oakridge Ltd x 4', 1, 'Yes'],
  [0, 'Noor Haddad, Jordan Vale, Finn Garland, Guest'],
  [1, 'Greta Stone, Lars Quinlan'],
  [3, 'Pat Okafor, Sam Yates, Lee Costa, Mei Tanaka', 1, 'Yes'],
  [4, 'Elena Varga, Bruno Fontaine, Guest'],
  [5, 'Will Abbott'],
  [
    6,
    'Carys Brennan-Wainwright, Dev Sandhu, Nadia Jansen, Oscar Redfern, Siobhán Thackeray',
    1,
    'Yes',
  ],
  [14, 'Ivan Zeller, Hana Iwata'],
  [2, 'Freya Mensah, Yusuf Park', 10],
];

async function checkIn({ code }) {
  const golfer = await registerGolfer();
  await callApi(golfer, 'POST', '/flights/join', { code });
  return golfer;
}

/** The group's phone walks from the tee to 280 m out in the last four minutes. */
async function playFirstShots({ course }, group) {
  const [{ tee, centreLine }] = course.holes;
  const fixes = range(17).map((index) => ({
    ...findPointAlongLine([tee, ...centreLine.slice(1)], Math.max(0, index - 2) * 20),
    at: Date.now() - (16 - index) * 15_000,
    accuracyMeters: 5,
  }));
  await callApi(await checkIn(group), 'POST', '/fixes', { flightId: group.id, fixes });
}

export async function showStarter({ openConsole, inspect }) {
  const sheet = await createTeeSheet();
  const groups = await importRows(sheet, ROWS);
  const setAbsence = ({ id }, absence) =>
    callApi(sheet.marshal, 'PUT', `${sheet.path}/absences`, { flightIds: [id], absence });
  await setAbsence(groups[1], 'no_show');
  await setAbsence(groups[9], 'cancelled');
  await callApi(sheet.marshal, 'POST', `/flights/${groups[2].id}/commands`, {
    type: 'tee_off',
    at: groups[2].teeTime,
  });
  await playFirstShots(sheet, groups[3]);
  await checkIn(groups[5]);

  const page = await openConsole(sheet.marshal, sheet.pagePath);
  await expect(page.getByText('Ready to go.')).toBeVisible();
  await inspect(page, 'tee-sheet');

  await pressButton(page, 'Edit group');
  await expect(page.getByRole('textbox', { name: 'Player 4' })).toBeVisible();
  await inspect(page, 'tee-sheet-edit-group');
  await pressButton(page, 'Cancel');

  await getButton(page, /Carys\sBrennan/).click();
  await inspect(page, 'tee-sheet-selected-group');

  await page
    .getByRole('button', { name: /^Actions for/ })
    .nth(5)
    .click();
  await page.getByRole('menuitem', { name: 'Merge with another group' }).click();
  await inspect(page, 'tee-sheet-merge');
  await pressButton(page, 'Cancel');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('radio', { name: 'All groups' }).click();
  await page.setViewportSize({ width: 1440, height: 900 });
  await inspect(page, 'tee-sheet-list');

  await page.context().setOffline(true);
  await pressButton(page, 'Teed off');
  await expect(page.getByText(/1 change unsent/)).toBeVisible();
  await inspect(page, 'tee-sheet-offline');
}

export async function showImport({ openConsole, inspect }) {
  const sheet = await createTeeSheet();
  const page = await openConsole(sheet.marshal, sheet.pagePath);
  await expect(page.getByText('No groups on this day')).toBeVisible();
  await inspect(page, 'tee-sheet-empty');

  await chooseMenuItem(page, 'Add', 'Fill a range of times');
  await fillFields(page, { 'First time': '800', 'Last time': '1130' });
  await inspect(page, 'tee-sheet-fill');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Import or paste');
  await inspect(page, 'tee-sheet-import');
  await fillFields(page, {
    'Or paste rows': 'Name\tHole\nNoor Haddad (12.0)\t1A\nJordan Vale\t1B',
  });
  await pressButton(page, 'Check rows');
  await expect(page.getByText('When does the shotgun start?')).toBeVisible();
  await inspect(page, 'tee-sheet-import-questions');

  await importRows(sheet, ROWS);
  await page.reload();
  await pressButton(page, 'Import or paste');
  const changedRows = [
    ...ROWS.slice(0, 5),
    [2, ROWS[5][1]],
    [3, 'Pat Okafor, Sam Yates, Lee Costa, Zoë Park'],
    ...ROWS.slice(8),
    [8, 'Emeka Naidoo x 3'],
  ];
  await chooseFile(page, 'Choose a CSV or xlsx file', createSheetFile(sheet, changedRows));
  await expect(page.getByText('Cancel the 1 group not in these rows')).toBeVisible();
  await inspect(page, 'tee-sheet-import-changes');
}

export async function showPrintouts({ openConsole, inspect }) {
  const sheet = await createTeeSheet();
  await importRows(sheet, ROWS);
  const page = await openConsole(sheet.marshal, sheet.pagePath);
  await expect(getButton(page, 'Teed off')).toBeVisible();

  await showPrintout(page, 'Print the sheet');
  await expect(page.locator('#print table')).toBeVisible();
  await inspect(page, 'tee-sheet-printed');

  await showPrintout(page, 'Print the first-tee poster');
  await expect(page.locator('#print .poster')).toBeVisible();
  await inspect(page, 'tee-sheet-poster');
}
