import { formatStart } from './wording';

describe('formatStart', () => {
  const teeTime = Date.parse('2027-06-12T06:00:00Z');

  it("gives the course's time and the starting hole", () => {
    expect(
      formatStart({ teeTime, startHole: 10, shotgunLabel: null, utcOffsetMinutes: 120 }, {}),
    ).toBe('8:00, hole 10');
  });

  it('gives the label of a shotgun flight', () => {
    expect(
      formatStart({ teeTime, startHole: 7, shotgunLabel: '7B', utcOffsetMinutes: 0 }, {}),
    ).toBe('6:00, hole 7B');
  });
});
