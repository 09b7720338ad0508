import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { statisticsRecords } from '../../../../dev/mock-server/handlers/statistics/statistics';
import { failRoute } from '../../../../test/support/mockApi';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { pressControl } from '../../../../test/support/userActions';

const renderStatistics = (params, roles) => renderStaffScreen('Statistics', { params, roles });

it('shows a bottleneck with its waiting and its number of flights', async () => {
  await renderStatistics();

  expect(await screen.findByText('Hole 1 · Par 4')).toBeOnTheScreen();
  expect(screen.getByText('+2.0 min')).toBeOnTheScreen();
  expect(screen.getAllByText('0.5 min waiting · 40 flights')).toHaveLength(2);
});

it('says "Not enough rounds yet" in place of each null figure', async () => {
  statisticsRecords.planner.plans = null;
  statisticsRecords.roundStatistics.total.meanWaitMinutes = null;

  await renderStatistics();

  expect(await screen.findAllByText('Not enough rounds yet')).toHaveLength(2);
});

it("includes a day without play in the trend's text alternative", async () => {
  await renderStatistics({ tab: 'rounds' });

  expect(
    await screen.findByLabelText(
      /^Day by day. Thu 11 June.*: average 4:24, 25% within par time · 40 flights. Fri 12 June.*: Not enough rounds yet · 0 flights$/,
    ),
  ).toBeOnTheScreen();
});

it('applies only the selected par times', async () => {
  await renderStatistics({ tab: 'holes' });
  await pressControl('Review and apply');

  await fireEventAsync(screen.getByLabelText('Hole 1: 14 → 16 min'), 'valueChange', false);
  await pressControl('Apply 1 par time');

  expect(await screen.findByText('A new par time is suggested for 1 hole')).toBeOnTheScreen();
  expect(statisticsRecords.holeStatistics.holes.slice(0, 2)).toMatchObject([
    { parTimeMin: 14 },
    { parTimeMin: 18 },
  ]);
});

it('does not offer a marshal to apply par times', async () => {
  await renderStatistics({ tab: 'holes' }, ['marshal']);

  expect(
    await screen.findByText(
      "The round's par time would go from 4:12 to 4:15. An admin can apply this.",
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Review and apply')).toBeNull();
});

it('appends the next page of past flights', async () => {
  await renderStatistics({ tab: 'flights' });

  await pressControl('Show more');

  expect(await screen.findByText('Tom Reid')).toBeOnTheScreen();
  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
});

it('names an exported file after the course, the table and the range', async () => {
  const { files } = await renderStatistics({
    tab: 'flights',
    from: '2026-05-01',
    to: '2026-05-31',
  });

  await pressControl('Export CSV');
  await pressControl('Late starts', 'menuitem');

  await waitFor(() =>
    expect(files.saveFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'heron-lakes-late-starts-2026-05-01-to-2026-05-31.csv' }),
    ),
  );
});

it('explains a range that is too long', async () => {
  failRoute('get', '/courses/:courseId/statistics/holes', 400, 'invalid_date_range', {
    limitDays: 366,
  });

  await renderStatistics();

  expect(await screen.findByText('Choose a period of up to 366 days.')).toBeOnTheScreen();
});
