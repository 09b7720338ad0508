import { screen } from '@testing-library/react-native';

import { HoleMinutesChart } from '.';
import { renderThemed } from '../../../test/renderThemed';

const HOLES = [
  { holeNumber: 1, deltaMinutes: 1.2 },
  { holeNumber: 2, deltaMinutes: 3.6 },
  { holeNumber: 3, deltaMinutes: null },
];

it('describes the timed holes to a screen reader', async () => {
  await renderThemed(<HoleMinutesChart holes={HOLES} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Minutes against par time: hole 1 +1, hole 2 +4',
  );
});

it('labels only the slow holes', async () => {
  await renderThemed(<HoleMinutesChart holes={HOLES} />);

  expect(screen.getByText(/^\+/)).toHaveTextContent('+4');
});
