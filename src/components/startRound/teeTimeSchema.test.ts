import { createTeeTimeSchema, NOW } from './teeTimeSchema';

const schema = createTeeTimeSchema(120, Date.parse('2027-06-12T06:35:00Z'));

it('needs no time for now', () => {
  expect(schema.parse({ date: NOW, time: '' })).toEqual({});
});

it("reads the time on the course's clock", () => {
  expect(schema.parse({ date: '2027-06-12', time: '08:30' })).toEqual({
    teeTime: Date.parse('2027-06-12T06:30:00Z'),
    localTeeTime: { date: '2027-06-12', time: '08:30' },
  });
});

it.each([
  ['', 'Enter your tee time, like 08:30'],
  ['25:00', 'Enter your tee time, like 08:30'],
  ['09:01', 'Choose a time in the next 24 hours'],
])('rejects the time "%s"', (time, expected) => {
  const { error } = schema.safeParse({ date: '2027-06-13', time });

  expect(error.issues).toMatchObject([{ path: ['time'], message: expected }]);
});

it('rejects "Later today" with a time that has passed', () => {
  const { error } = schema.safeParse({ date: '2027-06-12', time: '08:00' });

  expect(error.issues).toMatchObject([
    { path: ['time'], message: 'That time has passed. Choose a later one' },
  ]);
});
