import { fireEvent, screen } from '@testing-library/react-native';

import { renderThemed } from '../../../../test/renderThemed';
import Button from './Button';
import IconButton from './IconButton';

let clockMs = 0;

beforeEach(() => {
  clockMs += 10_000;
});

function pressAfter(delayMs, name, pageX = 100) {
  clockMs += delayMs;
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp: clockMs,
    nativeEvent: { pageX, pageY: 100 },
  });
}

async function renderButtons() {
  const onPress = jest.fn();
  await renderThemed(
    <>
      <Button label="Send" onPress={onPress} />
      <Button label="Confirm" onPress={onPress} />
      <IconButton icon="plus" label="Zoom in" isRepeatable onPress={onPress} />
    </>,
  );
  return onPress;
}

it.each([
  ['acts once on a double tap', 'Send', 150, 'Send', 140, 1],
  ['acts again on a later tap', 'Send', 450, 'Send', 100, 2],
  ['ignores a second tap on a control that appeared under it', 'Send', 150, 'Confirm', 104, 1],
  ['acts on a quick tap on another control', 'Send', 150, 'Confirm', 160, 2],
  ['acts on each tap of a repeatable control', 'Zoom in', 150, 'Zoom in', 100, 2],
])('%s', async (_name, firstName, delayMs, secondName, secondX, expectedCount) => {
  const onPress = await renderButtons();

  pressAfter(0, firstName);
  pressAfter(delayMs, secondName, secondX);

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
