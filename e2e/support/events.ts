import { randomUUID } from 'node:crypto';

import { toLocalDate, toLocalTime } from '../../src/utils/dates';
import { callApi, createCourse, registerGolfer } from './api';
import { chooseFile } from './controls';

/** A draft for today on a course of its own. `callEvent` calls a route under /events/:eventId. */
export async function createDraftEvent(settings = {}) {
  const { course, organiser } = await createCourse();
  const summaries = await callApi(organiser, 'GET', `/clubs/${course.clubId}/courses`);
  const { utcOffsetMinutes } = summaries.find(({ id }) => id === course.id);
  const now = Date.now();
  const event = await callApi(organiser, 'POST', '/events', {
    id: randomUUID(),
    courseId: course.id,
    name: 'Autumn Trophy',
    date: toLocalDate(now, utcOffsetMinutes),
    format: 'stroke',
    rankingBasis: 'net',
    teeSetId: course.teeSets[0].id,
    handicapAllowancePercent: 95,
    isLiveScoringEnabled: true,
    isOpenEntryEnabled: false,
    ...settings,
  });
  const callEvent = (method, path, body) =>
    callApi(organiser, method, `/events/${event.id}${path}`, body);
  return { event, course, organiser, callEvent, localTime: toLocalTime(now, utcOffsetMinutes) };
}

export async function addParticipants({ callEvent }, names) {
  for (const [index, name] of names.entries()) {
    await callEvent('PUT', `/participants/${randomUUID()}`, {
      name,
      email: null,
      handicap: 4.5 + index,
      teeSetId: null,
    });
  }
}

/** Enters `names`, draws a shotgun start for now and goes live. Returns the flights. */
export async function startShotgun({ callEvent, localTime }, names) {
  await addParticipants({ callEvent }, names);
  const { flights } = await callEvent('POST', '/draw', {
    startType: 'shotgun',
    order: 'handicap',
    firstLocalTime: localTime,
    intervalMinutes: 10,
    flightSize: 4,
  });
  await callEvent('PUT', '/status', { status: 'live' });
  return flights;
}

/** Registers a golfer who joins as the first participant of `flight`, and returns their session. */
export async function joinEventFlight({ code, participants: [{ id, name }] }) {
  const golfer = await registerGolfer(name);
  await callApi(golfer, 'POST', '/event-entries', { code, participantId: id });
  return golfer;
}

/** Scores each of `holes` with the edit that `getEdit(hole)` returns. */
export async function scoreHoles(golfer, { roundId }, holes, getEdit) {
  // In sequence: the requests lock one row, so in parallel they would only occupy the server's pool.
  for (const hole of holes)
    await callApi(golfer, 'PUT', `/rounds/${roundId}/scores/${hole.number}`, getEdit(hole));
}

export function chooseStartList(page, lines) {
  return chooseFile(page, 'Choose file', {
    name: 'start-list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}
