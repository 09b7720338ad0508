import { createGroupSchema } from './groupSchema';

const GROUP = {
  playerCount: 2,
  names: '',
  teeTime: '08:00',
  holeCount: 9,
  startHole: 1,
  currentHole: null,
};

it.each([
  ['There are more names than players', { names: 'Una, Kim, Sam' }],
  ['Choose a hole that the group plays', { currentHole: 10 }],
])('rejects a group with "%s"', (message, overrides) => {
  const { error } = createGroupSchema(18).safeParse({ ...GROUP, ...overrides });

  expect(error.issues).toMatchObject([{ message }]);
});
