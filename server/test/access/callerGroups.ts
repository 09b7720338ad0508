export const STAFF = ['marshal', 'admin'];
export const ADMIN = ['admin'];
export const ORGANISER = ['organiser'];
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
export const SIGNED_IN = [...PLAYER, ...STAFF, ...ORGANISER, ...OUTSIDERS];
export const EVERYONE = [...SIGNED_IN, 'anonymous', 'deletedUser'];
