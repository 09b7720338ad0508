import { getLocalDate } from '../../src/courses/localTime.ts';
import { createStaff } from './accounts.ts';
import { createCourse } from './courses.ts';

/** Today's empty sheet. It is about noon at the course. `sheet.api` sends requests as a marshal. */
export async function createSheet(server, existingCourse) {
  const course = existingCourse ?? (await createCourse(server));
  const marshal = await createStaff(server, course.club, 'marshal');
  return {
    course,
    marshal,
    api: marshal.api,
    path: `/courses/${course.id}/tee-sheet`,
    date: getLocalDate(Date.now(), course.timeZone),
  };
}

export async function readText(sheet, text) {
  return (await sheet.api.post(`${sheet.path}/text`).send({ text }).expect(200)).body;
}

/** Sends the rows of `text` to the `step` 'preview' or 'import'. */
export async function sendSheet(sheet, step, text, overrides = {}) {
  const request = { date: sheet.date, skippedRowNumbers: [], cancelsMissingGroups: true };
  return sheet.api
    .post(`${sheet.path}/${step}`)
    .send({ ...(await readText(sheet, text)), ...request, ...overrides });
}

/** Each group also has `localTime` and `names`. */
export async function listGroups(sheet) {
  const { body } = await sheet.api.get(sheet.path).query({ date: sheet.date }).expect(200);
  return body.groups.map((group) => ({
    ...group,
    localTime: new Date(group.teeTime + group.utcOffsetMinutes * 60_000)
      .toISOString()
      .slice(11, 16),
    names: group.players.map(({ name }) => name).join(', '),
  }));
}

export async function importGroups(sheet, text, overrides) {
  const { status, body } = await sendSheet(sheet, 'import', text, overrides);
  if (status !== 200) throw new Error(`The import returned ${status}: ${body.message}`);
  return listGroups(sheet);
}

export function setAbsence(sheet, group, absence) {
  return sheet.api.put(`${sheet.path}/absences`).send({ flightIds: [group.id], absence });
}

export function swapGroups(sheet, first, second) {
  const flights = [
    { id: first.id, teeTime: second.teeTime },
    { id: second.id, teeTime: first.teeTime },
  ];
  return sheet.api.put(`${sheet.path}/tee-times`).send({ flights });
}
