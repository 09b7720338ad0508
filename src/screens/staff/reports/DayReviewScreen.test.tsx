import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { dayReviewRecords } from '../../../../dev/mock-server/handlers/statistics/dayReview';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { pressTexts } from '../../../../test/support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

function renderDayReview() {
  return renderStaffScreen('DayReview', { roles: ['marshal'] });
}

it('says where the longest delay of the day began', async () => {
  await renderDayReview();

  expect(
    await screen.findByText(
      'The longest delay began with the 8:50. 1 tracked flight waited 40 minutes behind it.',
    ),
  ).toBeOnTheScreen();
});

it('explains a flight that is chosen in the table', async () => {
  await renderDayReview();

  await pressTexts('Table', 'Rosa Novak');

  expect(
    await screen.findByText(
      'They waited 40 minutes behind the 8:50, most on holes 5 and 7. Their own play was 4 minutes inside par time.',
    ),
  ).toBeOnTheScreen();
});

it('copies an answer that names no other flight', async () => {
  await renderDayReview();

  await pressTexts('Table', 'Rosa Novak', 'Copy an answer for the golfer');

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledTimes(1));
  const [answer] = setStringAsync.mock.calls[0];
  expect(answer).toContain('You waited 40 minutes behind a slower group ahead');
  expect(answer).not.toMatch(/8:50|Pat Reyes/);
});

it('tells apart two groups with the same tee time', async () => {
  const [slowFlight] = dayReviewRecords.flights;
  dayReviewRecords.flights.push({ ...slowFlight, id: 'flight-3', startHoleLabel: '10' });

  await renderDayReview();

  expect(await screen.findByText(/began with the 8:50 from the 1st tee/)).toBeOnTheScreen();
});

it('moves the replay by a screen reader action', async () => {
  await renderDayReview();
  const slider = await screen.findByLabelText('Time of day');

  await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(screen.getByText('11:29')).toBeOnTheScreen();
});

it('says that no group played', async () => {
  dayReviewRecords.flights = [];

  await renderDayReview();

  expect(await screen.findByText('No group played on this day')).toBeOnTheScreen();
});
