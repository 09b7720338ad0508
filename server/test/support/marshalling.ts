import { randomUUID } from 'node:crypto';

export function startDuty(staff, course) {
  return staff.api.put(`/courses/${course.id}/duty`).expect(204);
}

export async function reportDuty(staff, course, report = {}) {
  const { body } = await staff.api
    .post(`/courses/${course.id}/duty/reports`)
    .send({ position: course.holes[0].tee, isOffCourse: false, ...report })
    .expect(200);
  return body;
}

export async function getMarshallingStatus(staff, course) {
  return (await staff.api.get(`/clubs/${course.clubId}/marshalling`).expect(200)).body;
}

export async function callForHelp(golfer, flight, { id = randomUUID(), ...request } = {}) {
  const { body } = await golfer.api
    .put(`/flights/${flight.id}/help/${id}`)
    .send({ reason: 'injury', position: null, ...request })
    .expect(200);
  return body;
}
