import { fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  createMapHole,
  createMapWrapper,
  createPoint,
  matchPoint,
} from '../../../test/support/maps';
import GreenMap from './GreenMap';

/** The green is 30 m deep and fills 150 points. */
function renderGreenMap(flag = null) {
  const onPress = jest.fn();
  render(
    <GreenMap hole={createMapHole()} flag={flag} width={198} height={198} onPress={onPress} />,
    { wrapper: createMapWrapper() },
  );
  return onPress;
}

it('reports a tap at the top left as the back left of the green', () => {
  const onPress = renderGreenMap();

  fireGestureHandler(getByGestureTestId('tap-area'), [{ state: State.ACTIVE, x: 74, y: 49 }]);

  expect(onPress).toHaveBeenCalledWith(matchPoint(360, 5));
});

it('sets a flag without a pointer', () => {
  const onPress = renderGreenMap();

  fireEvent(
    screen.getByRole('button', { name: 'Put the flag of hole 1 at the front' }),
    'click',
    {},
  );

  expect(onPress).toHaveBeenCalledWith(matchPoint(341, 0));
});

it('shows the flag', () => {
  renderGreenMap(createPoint(350, 0));

  expect(screen.getByLabelText('Flag')).toBeOnTheScreen();
});
