import { describe, expect, it } from 'vitest';

import {
  buildStagedFlight,
  calculatePaceById,
  listEntryMinutes,
  repeatMinutes,
} from '../../../test/paceFactories.ts';

const SLIGHTLY_SLOW_STAGES = { greenSeconds: 280, movingSeconds: 222 };

/** Four tracked flights at par time, `freeTeeTimeCount` free tee times, and the examined flight. */
function isNamed({
  holeMinutes = [13.2, 13.2, 13.2],
  stages = SLIGHTLY_SLOW_STAGES,
  freeTeeTimeCount = 1,
} = {}) {
  const teeMinute = 40 + freeTeeTimeCount * 10;
  const flights = [
    ...[0, 10, 20, 30].map((minute) =>
      buildStagedFlight(`at ${minute}`, minute, repeatMinutes(12, 12)),
    ),
    buildStagedFlight('own', teeMinute, holeMinutes, { stages }),
  ];
  const minute = listEntryMinutes(teeMinute, holeMinutes).at(-1);
  return calculatePaceById(flights, minute).own.delayCause === 'own_pace';
}

describe('the odds of a flight with slightly slow stage times', () => {
  it('name it behind one possible group', () => {
    expect(isNamed()).toBe(true);
  });

  it('do not name it behind five possible groups', () => {
    expect(isNamed({ freeTeeTimeCount: 5 })).toBe(false);
  });

  it('name it when it loses most on a par 4', () => {
    expect(isNamed({ holeMinutes: [12.8, 14.6, 12.8] })).toBe(true);
  });

  it('do not name it when it loses most on the par 3', () => {
    expect(isNamed({ holeMinutes: [12.8, 12.8, 14.6] })).toBe(false);
  });

  it('do not name it from a short measured walk', () => {
    const stages = { ...SLIGHTLY_SLOW_STAGES, movingMeters: 80, movingSeconds: 80 };

    expect(isNamed({ stages })).toBe(false);
  });
});
