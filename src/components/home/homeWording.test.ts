import { createMockPastRound } from '../../../dev/mock-server/handlers/history/pastRounds';
import {
  describeActiveFlight,
  describePastRound,
  describeScoredHoles,
  formatGreeting,
} from './homeWording';

const TEE_TIME = Date.parse('2027-06-12T08:30:00Z');

function createRound({
  startHole = 1,
  holeCount = 18,
  holeNumber = startHole,
  status = 'playing',
}) {
  return {
    flight: { code: 'K7M2QD', utcOffsetMinutes: 60, plan: { teeTime: TEE_TIME, startHole } },
    progress: { status, holeLogs: status === 'waiting' ? [] : [{ holeNumber }] },
    holes: Array(holeCount),
    course: { nines: [] },
    currentHole: { number: holeNumber, label: String(holeNumber) },
  };
}

it.each([
  [11, 'Good morning, Alex'],
  [12, 'Good afternoon, Alex'],
  [18, 'Good evening, Alex'],
])('greets at hour %i with "%s"', (hour, expected) => {
  expect(formatGreeting('Alex Moreau', hour)).toBe(expected);
});

it.each([
  [{ status: 'waiting' }, 0, 'Today 9:30 · Hole 1 · Flight K7M2QD'],
  [{ holeNumber: 7 }, 6, 'Hole 7 of 18 · +4 after 6 · Flight K7M2QD'],
  [{ startHole: 10, holeCount: 9, holeNumber: 12 }, 2, 'Hole 12 · +4 after 2 · Flight K7M2QD'],
  [{ status: 'finished' }, 18, '+4 after 18 · Flight K7M2QD'],
])('describes the active round %j', (options, thru, expected) => {
  expect(describeActiveFlight(createRound(options), { toPar: 4, thru }, TEE_TIME)).toBe(expected);
});

it.each([
  [2026, 'Sat 6 June · Yellow tees'],
  [2027, '6 Jun 2026 · Yellow tees'],
])('describes a round of 2026 in %i as "%s"', (currentYear, expected) => {
  expect(describePastRound(createMockPastRound(), currentYear)).toBe(expected);
});

it.each([
  [{ thru: 18, holeCount: 18 }, null],
  [{ thru: 9, holeCount: 9 }, '9 holes'],
  [{ thru: 12, holeCount: 18 }, '12 of 18 holes'],
])('labels the card %j', (totals, expected) => {
  expect(describeScoredHoles(totals)).toBe(expected);
});
