import { MS_PER_MINUTE } from '@fairpace/domain';

import { createMockFlight } from '../../../dev/mock-server/handlers/flights/flights';
import { describePace, getPaceFigure } from './paceWording';

const NOW = Date.parse('2026-06-12T09:40:00Z');
const FORECAST = Date.parse('2026-06-12T12:34:00Z');
const WAITING = { status: 'waiting', holeLogs: [] };

function createState({
  pace,
  progress,
  teeTime = NOW,
  suspension = null,
  nines = [],
  ...overrides
} = {}) {
  const flight = createMockFlight();
  return {
    cachedFlight: {
      course: { nines },
      flight: {
        ...flight,
        plan: { ...flight.plan, teeTime },
        pace: { ...flight.pace, forecastFinishAt: FORECAST, ...pace },
      },
      progress: {
        status: 'playing',
        holeLogs: [{ holeNumber: 7, breakEndsAt: null }],
        ...progress,
      },
      suspension,
    },
    now: NOW,
    deltaMin: 0,
    syncedAt: NOW,
    isOnline: true,
    pendingSummary: null,
    ...overrides,
  };
}

describe('describePace', () => {
  it('names the first tee by its nine', () => {
    const state = createState({ progress: WAITING, nines: [{ name: 'Red' }] });

    expect(describePace(state).detail).toBe('Your clock starts on the Red 1 tee');
  });

  it.each([
    [
      'gives the forecast on pace',
      {},
      { tone: 'ok', title: 'On pace', detail: 'Finish about 12:34' },
    ],
    [
      'tells a held-up flight that the delay is not theirs',
      { deltaMin: 3, pace: { delayCause: 'flight_ahead' } },
      {
        tone: 'warning',
        title: 'Warning · held up ahead',
        detail: 'Not your delay. Finish about 12:34',
      },
    ],
    [
      'tells a slow flight how many flights wait',
      { deltaMin: 9, pace: { delayCause: 'own_pace', gapAheadMin: 8, blockedFlightCount: 2 } },
      {
        tone: 'behind',
        title: 'Behind · close the gap',
        detail: '2 flights waiting. Finish about 12:34',
      },
    ],
    [
      'mentions no gap to a slow flight with nobody ahead',
      { deltaMin: 9, pace: { delayCause: 'own_pace' } },
      { title: 'Behind · please speed up' },
    ],
    [
      'takes the status from the exact delta on the phone',
      { deltaMin: 5.2, pace: { paceStatus: 'ok' } },
      { tone: 'behind', title: 'Behind · over par time' },
    ],
    [
      'ignores an outdated cause once the flight is on pace',
      { deltaMin: 1, pace: { delayCause: 'own_pace' } },
      { title: 'On pace' },
    ],
    [
      'counts down to the tee time',
      { progress: WAITING, teeTime: NOW + 11.5 * MS_PER_MINUTE },
      { title: 'Tee time in 12 min' },
    ],
    [
      'asks a flight that is still waiting 10 minutes after its tee time',
      { progress: WAITING, teeTime: NOW - 10 * MS_PER_MINUTE },
      { title: 'Already playing?' },
    ],
    [
      'gives the end of the halfway break',
      { progress: { holeLogs: [{ holeNumber: 10, breakEndsAt: NOW + 8 * MS_PER_MINUTE }] } },
      { title: 'Halfway break', detail: 'Be on the 10th tee by 9:48' },
    ],
    [
      'blames no flight that is at the turn',
      { deltaMin: 9, progress: { holeLogs: [{ holeNumber: 10, isAtTurn: true }] } },
      { tone: 'info', title: 'At the turn' },
    ],
    [
      'blames no flight that walks back after a suspension',
      { deltaMin: 9, progress: { holeLogs: [{ holeNumber: 4, absences: [{ endedAt: null }] }] } },
      { tone: 'info', title: 'Play has resumed' },
    ],
    [
      'calls an abandoned round paused',
      { progress: { status: 'abandoned' } },
      { title: 'Round paused' },
    ],
    [
      'accepts data that is exactly 2 minutes old',
      { syncedAt: NOW - 2 * MS_PER_MINUTE },
      { title: 'On pace' },
    ],
    [
      'gives the age of older data, and what is unsent',
      {
        syncedAt: NOW - 6 * MS_PER_MINUTE,
        isOnline: false,
        pendingSummary: '3 scores saved on this phone',
      },
      {
        tone: 'neutral',
        title: 'Last update 6 min ago',
        detail: 'Offline · 3 scores saved on this phone',
      },
    ],
    [
      'keeps the status just after the signal is lost',
      { isOnline: false },
      { title: 'On pace', detail: 'Offline · you can keep scoring' },
    ],
    [
      'keeps showing a suspension when the data is stale',
      { suspension: { reason: 'Lightning' }, syncedAt: NOW - 6 * MS_PER_MINUTE },
      { title: 'Play suspended · clock paused', detail: 'Last update 6 min ago · Lightning' },
    ],
  ])('%s', (_name, overrides, expected) => {
    expect(describePace(createState(overrides))).toMatchObject(expected);
  });
});

describe('getPaceFigure', () => {
  it('rounds the delta', () => {
    expect(getPaceFigure(createState({ deltaMin: 6.6 }))).toEqual({ value: '+7', unit: 'min' });
  });

  it('gives the tee time before the start', () => {
    expect(getPaceFigure(createState({ progress: WAITING }))).toEqual({ value: '9:40', unit: '' });
  });
});
