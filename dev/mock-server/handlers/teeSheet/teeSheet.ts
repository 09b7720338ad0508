import { MS_PER_MINUTE } from '@fairpace/domain';

import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';
import { MOCK_COURSE } from '../courses/courses';

interface TeeSheetRecords {
  groups: Api.TeeSheetGroup[];
  suspendedAt?: number;
  isMappingRemembered: boolean;
  changes: Api.BookingChange[];
  bookingRequests: Api.BookingsRequest[];
  importRequests: Api.TeeSheetImportRequest[];
}

export const teeSheetRecords = defineRecords<TeeSheetRecords>(() => ({
  groups: [],
  suspendedAt: undefined,
  isMappingRemembered: false,
  changes: [],
  bookingRequests: [],
  importRequests: [],
}));

/** A booked group that is due off `minutesFromNow` from now. */
export function addMockGroup(
  name: string,
  minutesFromNow: number,
  overrides: Partial<Api.TeeSheetGroup> = {},
): Api.TeeSheetGroup {
  const groupNumber = teeSheetRecords.groups.length + 1;
  const group: Api.TeeSheetGroup = {
    id: `group-${groupNumber}`,
    code: `K7M2Q${groupNumber + 1}`,
    courseId: MOCK_COURSE.id,
    teeId: MOCK_COURSE.holeIds[0] ?? '',
    teeTime: (Math.floor(Date.now() / MS_PER_MINUTE) + minutesFromNow) * MS_PER_MINUTE,
    utcOffsetMinutes: MOCK_COURSE.utcOffsetMinutes,
    startHole: 1,
    shotgunLabel: null,
    holeCount: 18,
    usesCarts: false,
    players: [{ name, email: null, handicap: null }],
    mergedFlightIds: [],
    eventName: null,
    parTimeMinutes: 252,
    absence: null,
    isCheckedIn: false,
    isTracked: false,
    isOnTee: false,
    teedOffAt: null,
    clearance: { status: 'unknown', distanceMeters: null },
    ...overrides,
  };
  teeSheetRecords.groups.push(group);
  return group;
}

function createFile(): Api.TeeSheetFile {
  return {
    rows: [{ rowNumber: 1, cells: ['08:00', 'Jordan Vale'] }],
    mapping: { headerRowNumber: 0, columns: { teeTime: 0, name: 1 } },
    sheetName: null,
    sheetNames: [],
    encoding: 'UTF-8',
    isMappingRemembered: teeSheetRecords.isMappingRemembered,
  };
}

function createPreview({ date }: Api.TeeSheetImportRequest): Api.TeeSheetPreview {
  return {
    date,
    entries: [{ rowNumber: 1, name: 'Jordan Vale', problems: [] }],
    changes: teeSheetRecords.changes,
    problems: [],
    questions: [],
    ignoredRowNumbers: [],
    cancelledRowCount: 1,
    otherDateRowCount: 2,
    canImport: true,
  };
}

const PATH = '/courses/{courseId}/tee-sheet';

export const teeSheetHandlers = [
  createHandler<Api.GetTeeSheetData, Api.GetTeeSheetResponse>('get', PATH, ({ query }) => ({
    date: query.get('date') ?? MOCK_COURSE.today,
    teeIntervalMin: MOCK_COURSE.teeIntervalMin,
    suspendedAt: teeSheetRecords.suspendedAt,
    courses: [MOCK_COURSE],
    groups: teeSheetRecords.groups.filter(
      ({ teedOffAt }) => query.get('scope') !== 'tee' || teedOffAt !== null,
    ),
  })),
  createHandler<Api.SaveBookingsData, void>('put', `${PATH}/bookings`, ({ body }) => {
    teeSheetRecords.bookingRequests.push(body);
  }),
  createHandler<Api.SetGroupAbsenceData, void>(
    'put',
    `${PATH}/absences`,
    ({ body: { flightIds, absence } }) => {
      for (const group of teeSheetRecords.groups.filter(({ id }) => flightIds.includes(id)))
        group.absence = absence === 'removed' ? null : absence;
    },
  ),
  createHandler<Api.SetTeeTimesData, void>('put', `${PATH}/tee-times`, ({ body }) => {
    for (const { id, teeTime } of body.flights)
      findRecord(teeSheetRecords.groups, id).teeTime = teeTime;
  }),
  createHandler<Api.MergeFlightsData, Api.MergeFlightsResponse>(
    'post',
    `${PATH}/merges`,
    ({ body }) => {
      const [keptFlightId = '', mergedFlightId = ''] = body.flightIds;
      findRecord(teeSheetRecords.groups, keptFlightId).mergedFlightIds = [mergedFlightId];
      return { keptFlightId, mergedFlightId };
    },
  ),
  createHandler<Api.SeparateFlightData, void>(
    'delete',
    `${PATH}/merges/{mergedFlightId}`,
    ({ path }) => {
      for (const group of teeSheetRecords.groups)
        group.mergedFlightIds = group.mergedFlightIds.filter((id) => id !== path.mergedFlightId);
    },
  ),
  createHandler<Api.ReadTeeSheetFileData, Api.ReadTeeSheetFileResponse>(
    'post',
    `${PATH}/file`,
    createFile,
  ),
  createHandler<Api.ReadTeeSheetTextData, Api.ReadTeeSheetTextResponse>(
    'post',
    `${PATH}/text`,
    createFile,
  ),
  createHandler<Api.PreviewTeeSheetData, Api.PreviewTeeSheetResponse>(
    'post',
    `${PATH}/preview`,
    ({ body }) => createPreview(body),
  ),
  createHandler<Api.ImportTeeSheetData, Api.ImportTeeSheetResponse>(
    'post',
    `${PATH}/import`,
    ({ body }) => {
      teeSheetRecords.importRequests.push(body);
      const groups = teeSheetRecords.changes.map((_change, index) => ({
        id: `group-${index + 1}`,
        version: 1,
        absence: 'removed' as const,
      }));
      return { ...createPreview(body), undo: { date: body.date, groups } };
    },
  ),
  createHandler<Api.UndoTeeSheetImportData, Api.UndoTeeSheetImportResponse>(
    'post',
    `${PATH}/import/undo`,
    ({ body }) => {
      const keptCount = teeSheetRecords.groups.filter(({ isCheckedIn }) => isCheckedIn).length;
      return { undoneCount: body.groups.length - keptCount, keptCount };
    },
  ),
  createHandler<Api.IssuePosterData, Api.IssuePosterResponse>(
    'put',
    '/clubs/{clubId}/poster',
    ({ body }) => ({
      code: body.replacedCode ? 'NEW234' : 'PSTR23',
    }),
  ),
];
