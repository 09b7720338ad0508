import { describeDelaySource } from './aheadWording';

describe('describeDelaySource', () => {
  it.each([
    ['flight_ahead', 0, [true], 'The delay starts with the next flight.'],
    ['flight_ahead', 0, [false, true], 'The delay starts 2 flights ahead.'],
    ['flight_ahead', 0, [false], 'The course is busy. The delay is not yours.'],
    ['own_pace', 2, [false], 'You are holding up 2 flights. Please pick up the pace.'],
    ['own_pace', 0, [], 'Your flight has lost time. Please pick up the pace.'],
    ['unknown', 0, [false], null],
  ])(
    'describes cause %s with %i blocked flights and blocking flags %j',
    (delayCause, blockedFlightCount, blockingFlags, expected) => {
      const flights = blockingFlags.map((isBlocking) => ({ isBlocking }));

      expect(describeDelaySource({ pace: { delayCause, blockedFlightCount }, flights })).toBe(
        expected,
      );
    },
  );

  it('gives the holes of a delay section', () => {
    const flightsAhead = {
      pace: { delayCause: 'flight_ahead' },
      flights: [],
      delayHoleLabels: ['8', '9'],
    };

    expect(describeDelaySource(flightsAhead)).toBe(
      'The delay starts ahead of you, on holes 8 to 9. It is not yours.',
    );
  });
});
