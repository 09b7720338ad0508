import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { participantRecords } from './participants';

interface StartListRecords {
  /** The message that the preview reports, by row number. */
  problems: Record<number, string>;
  questions: Api.SheetQuestion[];
  encoding: string;
  importRequests: Api.StartListRequest[];
}

export const startListRecords = defineRecords<StartListRecords>(() => ({
  problems: {},
  questions: [],
  encoding: 'UTF-8',
  importRequests: [],
}));

const MOCK_FILE: Omit<Api.SheetFile, 'encoding'> = {
  rows: [
    { rowNumber: 1, cells: ['Name', 'Nickname'] },
    { rowNumber: 2, cells: ['Jordan Vale', 'Jordy'] },
    { rowNumber: 3, cells: ['Noor Haddad', 'Nono'] },
  ],
  mapping: {
    headerRowNumber: 1,
    columns: {
      name: 0,
      firstName: null,
      lastName: null,
      email: null,
      handicap: null,
      teeSet: null,
      teeTime: null,
      startHole: null,
    },
  },
  sheetName: null,
  sheetNames: [],
};

function createPreview({
  rows,
  mapping,
  skippedRowNumbers,
  answers,
}: Api.StartListRequest): Api.StartListPreview {
  const entries = rows
    .filter(
      ({ rowNumber }) =>
        rowNumber > mapping.headerRowNumber && !skippedRowNumbers.includes(rowNumber),
    )
    .map(({ rowNumber, cells }): Api.StartListEntry => {
      const message = startListRecords.problems[rowNumber];
      return {
        rowNumber,
        name: cells[mapping.columns.name ?? 0] ?? '',
        email: null,
        handicap: null,
        courseHandicap: null,
        teeSetId: null,
        gender: null,
        team: null,
        division: null,
        start: null,
        problems: message ? [{ column: null, message }] : [],
        change: 'added',
      };
    });
  const questions = startListRecords.questions.map((question) => ({
    ...question,
    isAnswered: answers?.[question.name] !== undefined,
  }));
  return {
    entries,
    problems: [],
    ignoredRowNumbers: skippedRowNumbers,
    cancelledRowCount: 0,
    otherDateRowCount: 0,
    questions,
    flightCount: 0,
    missingParticipants: participantRecords.participants,
    canImport:
      entries.every(({ problems }) => problems.length === 0) &&
      questions.every(({ isAnswered }) => isAnswered),
  };
}

export const startListHandlers = [
  createHandler<Api.ReadStartListFileData, Api.ReadStartListFileResponse>(
    'post',
    '/events/{eventId}/start-list/file',
    () => ({ ...MOCK_FILE, encoding: startListRecords.encoding }),
  ),
  createHandler<Api.PreviewStartListData, Api.PreviewStartListResponse>(
    'post',
    '/events/{eventId}/start-list/preview',
    ({ body }) => createPreview(body),
  ),
  createHandler<Api.ImportStartListData, Api.ImportStartListResponse>(
    'post',
    '/events/{eventId}/start-list/import',
    ({ body }) => {
      startListRecords.importRequests.push(body);
      return createPreview(body);
    },
  ),
];
