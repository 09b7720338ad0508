import { screen, waitFor } from '@testing-library/react-native';

import { reportRecords } from '../../../../dev/mock-server/handlers/statistics/reports';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { pressTexts } from '../../../../test/support/userActions';

it('finds a golfer, and draws no conclusion from one round', async () => {
  await renderStaffScreen('Golfers', { params: { search: 'vale' } });

  await pressTexts('Jordan Vale');

  expect(await screen.findByText('Too few rounds to judge their pace')).toBeOnTheScreen();
  expect(screen.getByText('41 min')).toBeOnTheScreen();
});

it("opens a golfer's tracked round in Day review", async () => {
  await renderStaffScreen('Golfers', { params: { search: 'vale' } });

  await pressTexts('Jordan Vale', '41 min');

  expect(await screen.findByText('Every group, hole by hole')).toBeOnTheScreen();
});

it('says that a difference is within noise, with both samples', async () => {
  await renderStaffScreen('Statistics', { params: { tab: 'compare' } });

  expect(await screen.findByText('Within noise')).toBeOnTheScreen();
  expect(screen.getByText('32 flights on 8 days')).toBeOnTheScreen();
});

it('compares a month with the month before, on the chosen days', async () => {
  await renderStaffScreen('Statistics', {
    params: { tab: 'compare', from: '2026-03-01', to: '2026-03-31' },
  });

  await pressTexts('All days', 'Saturdays');

  await waitFor(() =>
    expect(reportRecords.comparisonQuery).toMatchObject({
      otherFrom: '2026-02-01',
      otherTo: '2026-02-28',
      days: 'sat',
    }),
  );
});

it('subscribes an admin to the weekly report', async () => {
  await renderStaffScreen('WeeklyReport', { roles: ['admin'] });
  await screen.findByText('4:10');

  await waitFor(() => expect(screen.getByRole('switch').props.disabled).toBe(false));
  await pressTexts('E-mail me this report');

  await waitFor(() => expect(reportRecords.isSubscribed).toBe(true));
});

it('offers a marshal no e-mail', async () => {
  await renderStaffScreen('WeeklyReport', { roles: ['marshal'] });

  await screen.findByText('4:10');

  expect(screen.queryByText('E-mail me this report')).toBeNull();
});
