import { expect, it } from 'vitest';

import { parseCoordinates } from './parseCoordinates.ts';

it.each([
  '56.345, -2.805',
  ' (56.345 −2.805) ',
  '56.345,-2.805',
  '56.345\t-2.805',
  '56,345; -2,805',
  '56,345, -2,805',
  '56.345° N, 2.805° W',
  '2.805W 56.345N',
  `56°20'42.0"N 2°48'18.0"W`,
  'N 56° 20.7′ W 2° 48.3′',
  'geo:56.345,-2.805?z=17',
  'https://maps.example.com/@56.345,-2.805,17z',
  'https://maps.example.com/@56.1,-2.1,17z/data=!3d56.345!4d-2.805',
  'https://maps.example.com/#map=17/56.345/-2.805',
])('parses %s', (text) => {
  expect(parseCoordinates(text).point).toEqual({
    lat: expect.closeTo(56.345, 6),
    lng: expect.closeTo(-2.805, 6),
  });
});

it.each(['', 'St Andrews', '56.345', '56,345', '1, 2, 3', '56N 2S'])(
  'explains the format for %j',
  (text) => {
    expect(parseCoordinates(text).message).toMatch(/^Enter latitude and longitude/);
  },
);

it('recognises a swapped pair by its range', () => {
  expect(parseCoordinates('151.22, -33.9').message).toMatch(/swapped/);
});

it("recognises a swapped pair by the course's location", () => {
  expect(parseCoordinates('-2.805, 56.345', { lat: 56.35, lng: -2.81 }).message).toMatch(/swapped/);
});

it('refuses values that are out of range', () => {
  expect(parseCoordinates('200, 300').message).toMatch(/-90 to 90/);
});

it.each(['https://maps.app.goo.gl/AbC123', 'osm.org/go/euu4oY'])(
  'says why the short link %s is refused',
  (link) => {
    expect(parseCoordinates(link).message).toMatch(/link has no coordinates/);
  },
);
