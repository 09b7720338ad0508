import { ORGANISER, PLAYER, STAFF } from './callerGroups.ts';

/** Who may call each operation on the scenario's club, event and flight. All others get 401 or 403. */
export const ALLOWED_CALLERS = Object.assign(
  {},
  ...Object.values(import.meta.glob('./rows/*.ts', { eager: true, import: 'default' })),
);

/** Who is in the room of each of the scenario's resources. */
export const ROOM_MEMBERS = {
  flight: PLAYER,
  course: ['player', 'otherPlayer', 'guest'],
  club: STAFF,
  event: ORGANISER,
  'event-players': ['player', 'otherPlayer'],
};
