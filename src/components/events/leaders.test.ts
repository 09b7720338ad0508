import { describeLeaders } from './leaders';

const EVENT = { format: 'stroke', rankingBasis: 'net', status: 'live' };
const LEADER = { name: 'Jordan Vale', position: 1, value: -3 };

describe('describeLeaders', () => {
  it('names a sole leader', () => {
    expect(describeLeaders(EVENT, [LEADER])).toBe('Jordan Vale leads with −3 net');
  });

  it('gives the gross score of a leader whose handicap is erased', () => {
    const leader = { ...LEADER, name: 'Deleted user', value: null, toPar: 9 };

    expect(describeLeaders(EVENT, [leader])).toBe('Deleted user leads with +9 gross');
  });

  it('counts joint winners', () => {
    const event = { ...EVENT, format: 'fairway', status: 'closed' };

    expect(describeLeaders(event, Array(2).fill({ ...LEADER, value: 7 }))).toBe(
      '2 players share the win with 7 points',
    );
  });

  it('returns undefined while no card is ranked', () => {
    expect(describeLeaders(EVENT, [{ ...LEADER, position: null }])).toBeUndefined();
  });
});
