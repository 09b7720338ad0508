export const STAFF = ['marshal', 'admin'];
export const ADMIN = ['admin'];
/** An admin manages every event of the club. */
export const ORGANISER = ['admin', 'organiser'];
export const PLAYER = ['player'];
export const EVENT_CREATORS = ['admin', 'organiser', 'otherOrganiser'];

export const OUTSIDERS = [
  'otherPlayer',
  'openPlayer',
  'otherOrganiser',
  'foreignMarshal',
  'foreignAdmin',
  'foreignOrganiser',
  'removedStaff',
];
export const SIGNED_IN = [...PLAYER, ...STAFF, 'organiser', ...OUTSIDERS];
/** `guest` is a guest session in a flight of its own on the scenario's course. */
export const ANY_SESSION = [...SIGNED_IN, 'guest'];
export const EVERYONE = [...ANY_SESSION, 'anonymous', 'deletedUser'];
