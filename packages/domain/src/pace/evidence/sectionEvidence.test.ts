import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildStagedFlight,
  calculateDayPace,
  listEntryMinutes,
  repeatMinutes,
} from '../../../test/paceFactories.ts';

const BOOKED = { booking: 'tee_sheet' };

/** A flight at par time, `groupCount` groups without a phone, and a flight with `holeMinutes`. */
function countSections(groupCount, holeMinutes) {
  const teeMinute = (groupCount + 1) * 10;
  const flights = [
    buildStagedFlight('ahead', 0, repeatMinutes(12, 17), BOOKED),
    ...range(1, groupCount + 1).map((index) => buildBooking(`booked ${index}`, index * 10)),
    buildStagedFlight('behind', teeMinute, holeMinutes, BOOKED),
  ];
  return calculateDayPace(flights, listEntryMinutes(teeMinute, holeMinutes).at(-1)).delaySections
    .length;
}

describe('the evidence for a delay section', () => {
  it('is a rapid loss behind one group', () => {
    expect(countSections(1, repeatMinutes(15, 4))).toBe(1);
  });

  it('is not a drift of under 2 minutes a hole behind one group', () => {
    expect(countSections(1, repeatMinutes(13.8, 9))).toBe(0);
  });

  it('is the same drift behind four groups, which absorb part of a delay', () => {
    expect(countSections(4, repeatMinutes(13.8, 9))).toBe(1);
  });

  it('is not the number of groups alone', () => {
    expect(countSections(6, repeatMinutes(12.5, 11))).toBe(0);
  });

  it('is not one search for a ball', () => {
    expect(countSections(4, [...repeatMinutes(12, 8), 18])).toBe(0);
  });
});
