import { screen } from '@testing-library/react-native';

import { renderRound } from '../../../test/support/renderApp';

test('opens the round', async () => {
  const { location } = await renderRound();

  expect(await screen.findByText('Card')).toBeOnTheScreen();
  expect(location.isTracking()).toBe(true);
});
