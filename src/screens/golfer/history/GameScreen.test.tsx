import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { pastRoundRecords } from '../../../../dev/mock-server/handlers/history/pastRounds';
import { renderPhoneApp } from '../../../../test/support/renderApp';
import { pressControl } from '../../../../test/support/userActions';

const COURSE = { courseId: 'course-1', courseName: 'Heron Lakes', roundCount: 10, bestRound: null };

/** Ten rounds that improve from +20 to +11, without putts. */
function renderGame() {
  const trend = range(10).map((index) => ({
    roundId: `round-${index}`,
    playDate: `2026-06-1${index}`,
    toPar: 20 - index,
    fairwayHitRate: 0.5,
    greenHitRate: null,
    putts: null,
  }));
  const breakdown = { birdie: 9, par: 36, bogey: 90, double_bogey: 45 };
  Object.assign(pastRoundRecords.game, { roundCount: 10, trend, breakdown, courses: [COURSE] });
  return renderPhoneApp({ routes: [{ name: 'Game' }] });
}

it('invites a golfer without scores to play', async () => {
  await renderPhoneApp({ routes: [{ name: 'Game' }] });

  expect(await screen.findByRole('button', { name: 'Start a round' })).toBeOnTheScreen();
});

it('gives the average score with its sample', async () => {
  await renderGame();

  expect(await screen.findByText('+15.5')).toBeOnTheScreen();
  expect(screen.getByText('to par, per 18 holes · From 10 rounds')).toBeOnTheScreen();
});

it('credits an improvement', async () => {
  await renderGame();

  expect(await screen.findByText('Better in your last 5')).toBeOnTheScreen();
});

it('says what to record for a trend without values', async () => {
  await renderGame();

  await pressControl('Putts', 'radio');

  expect(await screen.findByText(/^Record your putts to see/)).toBeOnTheScreen();
});

it("leads to the averages of a course's holes", async () => {
  pastRoundRecords.holeAverages = [{ holeNumber: 1, par: 4, averageStrokes: 5.26, roundCount: 9 }];
  await renderGame();

  await pressControl(/Heron Lakes/);

  expect(await screen.findByText('5.3')).toBeOnTheScreen();
});
