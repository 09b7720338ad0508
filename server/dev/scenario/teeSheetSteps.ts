import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@fairpace/domain';

import { getLocalDate } from '#server/courses/localTime';

import type { OperationInput } from './operations.ts';
import type { Scenario } from './scenario.ts';
import { createStep } from './step.ts';

const ROWS = [
  { rowNumber: 1, cells: ['Time', 'Name'] },
  { rowNumber: 2, cells: ['08:00', 'Mika Laine'] },
  { rowNumber: 3, cells: ['08:10', 'Noor Haddad'] },
];
const CSV = ROWS.map(({ cells }) => cells.join()).join('\n');

/** Tomorrow's sheet holds no flight of another step. */
function getSheetDate({ course }: Scenario): string {
  return getLocalDate(Date.now() + MS_PER_DAY, course.timeZone);
}

function createImportInput(scenario: Scenario): OperationInput {
  const mapping = { headerRowNumber: 1, columns: { teeTime: 0, name: 1 } };
  const date = getSheetDate(scenario);
  return { body: { rows: ROWS, mapping, skippedRowNumbers: [], date, cancelsMissingGroups: true } };
}

function createBookingsInput(scenario: Scenario): OperationInput {
  const booking = {
    id: randomUUID(),
    courseId: scenario.course.id,
    localTime: '09:00',
    startHole: 1,
    holeCount: 9,
    usesCarts: false,
    players: [{ name: 'Una Marsh', email: null, handicap: null }],
  };
  return { body: { date: getSheetDate(scenario), bookings: [booking] } };
}

export const TEE_SHEET_STEPS = [
  createStep('readTeeSheetFile', 'marshal', () => ({ file: CSV })),
  createStep('readTeeSheetText', 'marshal', () => ({ body: { text: CSV } })),
  createStep('previewTeeSheet', 'marshal', createImportInput),
  createStep('importTeeSheet', 'marshal', createImportInput),
  createStep('saveBookings', 'marshal', createBookingsInput),
  createStep(
    'getTeeSheet',
    'marshal',
    (scenario) => ({ query: { date: getSheetDate(scenario) } }),
    {
      firstGroupId: 'groups.0.id',
      secondGroupId: 'groups.1.id',
      firstGroupTeeTime: 'groups.0.teeTime',
    },
  ),
  createStep('undoTeeSheetImport', 'marshal', (scenario) => ({
    body: {
      date: getSheetDate(scenario),
      groups: [{ id: scenario.values.firstGroupId, version: 0, absence: null }],
    },
  })),
  createStep('setTeeTimes', 'marshal', ({ values }) => ({
    body: { flights: [{ id: values.firstGroupId, teeTime: Number(values.firstGroupTeeTime) }] },
  })),
  createStep('setGroupAbsence', 'marshal', ({ values }) => ({
    body: { flightIds: [values.firstGroupId], absence: null },
  })),
  createStep(
    'mergeFlights',
    'marshal',
    ({ values }) => ({ body: { flightIds: [values.firstGroupId, values.secondGroupId] } }),
    { mergedFlightId: 'mergedFlightId' },
  ),
  createStep('separateFlight', 'marshal'),
  createStep('issuePoster', 'marshal', () => ({ body: {} })),
];
