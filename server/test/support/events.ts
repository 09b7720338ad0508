import { randomUUID } from 'node:crypto';

import { keyBy } from 'es-toolkit';
import { getLocalDate } from '../../src/courses/localTime.ts';
import { readSheetFile } from '../../src/sheets/files/readSheetFile.ts';
import { createStaff, createUser } from './accounts.ts';
import { createCourse, createLondonCourse } from './courses.ts';

export const DRAW = {
  startType: 'one_tee',
  order: 'name',
  firstLocalTime: '08:00',
  intervalMinutes: 10,
  flightSize: 4,
};

export function setEventStatus(event, status, acceptIncompleteCards = true) {
  return event.api.put(`${event.path}/status`).send({ status, acceptIncompleteCards });
}

/**
 * Today's gross stroke event, live unless `status` is 'draft', on `course` or a new one.
 * `event.api` sends requests as `event.organiser`, and its routes start with `event.path`.
 */
export async function createEvent(server, { course, status = 'live', ...overrides } = {}) {
  // A test with a fixed date needs a fixed zone.
  const createEventCourse = overrides.date ? createLondonCourse : createCourse;
  const eventCourse = course ?? (await createEventCourse(server));
  const organiser = await createStaff(server, eventCourse.club, 'organiser');
  const settings = {
    name: 'Spring Medal',
    date: getLocalDate(Date.now(), eventCourse.timeZone),
    format: 'stroke',
    rankingBasis: 'gross',
    teeSetId: 'yellow',
    handicapAllowancePercent: 100,
    isLiveScoringEnabled: true,
    isOpenEntryEnabled: false,
    ...overrides,
  };
  const { body } = await organiser.api
    .post('/events')
    .send({ ...settings, id: randomUUID(), courseId: eventCourse.id })
    .expect(200);
  const event = {
    ...body,
    status,
    settings,
    course: eventCourse,
    organiser,
    api: organiser.api,
    path: `/events/${body.id}`,
  };
  if (status === 'live') await setEventStatus(event, 'live').expect(200);
  return event;
}

export function updateEvent(event, changes) {
  return event.api.put(event.path).send({ ...event.settings, ...changes });
}

export function saveParticipant(event, { id = randomUUID(), ...values } = {}) {
  return event.api
    .put(`${event.path}/participants/${id}`)
    .send({ name: 'Kim Dahl', email: null, handicap: null, teeSetId: null, ...values });
}

export function setParticipantStatus(event, participant, status) {
  return event.api.put(`${event.path}/participants/${participant.id}/status`).send({ status });
}

/** Reads `csv` without starting a worker thread, and sends its rows to the `step` 'preview' or 'import'. */
export async function sendStartList(event, step, csv, overrides = {}) {
  const file = await readSheetFile(Buffer.from(csv), {});
  return event.api
    .post(`${event.path}/start-list/${step}`)
    .send({ ...file, skippedRowNumbers: [], removedParticipantIds: [], ...overrides });
}

export async function getEventResource(event, resource) {
  return (await event.api.get(`${event.path}/${resource}`).expect(200)).body;
}

/** An event with Ann and Ben in `flights[0]`, and Cat and Dan in `flights[1]`, from hole 10. */
export async function createEventWithFlights(server, overrides = {}) {
  const event = await createEvent(server, overrides);
  await sendStartList(
    event,
    'import',
    'Name,Handicap,Time,Hole\nAnn,10,08:00,1\nBen,18,08:00,1\nCat,4,08:10,10\nDan,30,08:10,10',
  );
  const { flights } = await getEventResource(event, 'flights');
  const [ann, ben, cat, dan] = flights.flatMap((flight) => flight.participants);
  return { ...event, flights, ann, ben, cat, dan };
}

/** A new golfer who joined as `participant` with the flight code. `event.flights` must list it. */
export async function joinAsParticipant(server, event, participant) {
  const golfer = await createUser(server);
  const { code } = event.flights.find((flight) => flight.id === participant.flightId);
  await golfer.api.post('/event-entries').send({ code, participantId: participant.id }).expect(200);
  return golfer;
}

export function scoreParticipant(golfer, participant, holeNumber, changes) {
  return golfer.api
    .put(`/rounds/${participant.roundId}/scores/${holeNumber}`)
    .send({ editedAt: Date.now(), ...changes });
}

/** Imports `lines` of "Name,Handicap,Team,Time". The result has each participant by first name. */
export async function createEventWithPlayers(server, overrides, lines) {
  const event = await createEvent(server, overrides);
  await sendStartList(event, 'import', ['Name,Handicap,Team,Time', ...lines].join('\n'));
  const { flights } = await getEventResource(event, 'flights');
  const participants = flights.flatMap((flight) => flight.participants);
  return {
    ...event,
    flights,
    ...keyBy(participants, ({ name }) => name.split(' ')[0].toLowerCase()),
  };
}

export async function listLeaderboardRows(event, query = '') {
  return (await getEventResource(event, `leaderboard${query}`)).rows;
}
