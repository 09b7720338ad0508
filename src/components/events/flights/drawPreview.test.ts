import { MOCK_COURSE } from '../../../../dev/mock-server/handlers/courses/courses';
import { previewDraw } from './drawPreview';

function previewPlayers(playerCount, overrides) {
  return previewDraw(
    {
      startType: 'one_tee',
      firstLocalTime: '08:00',
      intervalMinutes: 10,
      flightSize: 4,
      ...overrides,
    },
    {
      players: Array(playerCount).fill({ team: null }),
      event: { date: '2027-06-12', format: 'stroke' },
      holes: MOCK_COURSE.holes,
    },
  );
}

describe('previewDraw', () => {
  it('gives the flight sizes and the last tee time', () => {
    expect(previewPlayers(54)).toEqual({
      isPossible: true,
      title: '12 flights of 4 and 2 flights of 3',
      message: 'The last flight tees off at 10:10.',
    });
  });

  it("reports a field that exceeds a shotgun's capacity", () => {
    expect(previewPlayers(145, { startType: 'shotgun' })).toMatchObject({
      isPossible: false,
      title: 'This shotgun holds 144 of your 145 players',
    });
  });

  it('reports a draw that ends after midnight', () => {
    expect(previewPlayers(8, { firstLocalTime: '23:50' }).isPossible).toBe(false);
  });
});
