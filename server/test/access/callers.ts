import { createGuestActor } from '../../dev/scenario/actors.ts';
import { createScenario } from '../../dev/scenario/scenario.ts';
import { createClub, createStaff } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';

/** A scenario, and every caller of the access matrix by name. */
export async function createScenarioWithCallers(server) {
  const course = await createCourse(server);
  const { club } = course;
  const scenario = await createScenario(server.app, course);
  const foreignClub = await createClub(server, 'Saltmarsh Golf Club');

  const removedStaff = await createStaff(server, club, 'admin');
  await club.admin.api.delete(`/clubs/${club.id}/staff/${removedStaff.id}/roles/admin`).expect(204);
  const deletedUser = await createStaff(server, club, 'admin');
  await deletedUser.api.post('/me/deletion').expect(204);

  const guest = await createGuestActor(server.app);
  await createFlight(server, course, [guest]);

  const callers = {
    ...scenario.actors,
    anonymous: {},
    otherOrganiser: await createStaff(server, club, 'organiser'),
    foreignAdmin: foreignClub.admin,
    foreignMarshal: await createStaff(server, foreignClub, 'marshal'),
    foreignOrganiser: await createStaff(server, foreignClub, 'organiser'),
    guest,
    removedStaff,
    deletedUser,
  };
  return { scenario, callers };
}
