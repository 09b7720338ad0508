import { abbreviateHoleLabel, formatStartHole, formatTeeName } from './holeName';
import { formatCourseHoleRanges } from './holeRanges';

const NAMED = { nines: [{ name: 'Blue' }, { name: 'Old Red' }] };
const UNNAMED = { nines: [{ name: '' }, { name: '' }] };

it.each([
  ['13', '13'],
  ['Old Red 4', 'O4'],
])('abbreviates %s to %s', (label, expected) => {
  expect(abbreviateHoleLabel(label)).toBe(expected);
});

it('abbreviates two nines with one initial differently', () => {
  expect(abbreviateHoleLabel('Links 4', ['Lakes 1', 'Links 1'])).toBe('Li4');
});

it.each([
  ['10', '10th tee'],
  ['Red 1', 'Red 1 tee'],
])('calls the tee of %s the %s', (label, expected) => {
  expect(formatTeeName(label)).toBe(expected);
});

it.each([
  ['13A', UNNAMED, '13A'],
  ['Old Red 4', NAMED, null],
  ['Old Red 4 (13A)', NAMED, '13A'],
])('names a start %s', (expected, course, shotgunLabel) => {
  expect(formatStartHole({ startHole: 13, shotgunLabel }, course)).toBe(expected);
});

it.each([
  ['Holes 7–10', UNNAMED],
  ['Blue 7–9, Old Red 1', NAMED],
])('lists holes as %s', (expected, course) => {
  expect(formatCourseHoleRanges(course, [7, 8, 9, 10])).toBe(expected);
});
