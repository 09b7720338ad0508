import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/theme';

import PaperCardCell from './PaperCardCell';

function renderCell(savedText) {
  const onMove = jest.fn();
  function StatefulCell() {
    const [text, setText] = useState(savedText);
    return <PaperCardCell label="Score" text={text} onChange={setText} onMove={onMove} />;
  }
  render(
    <PaperProvider theme={lightTheme}>
      <StatefulCell />
    </PaperProvider>,
  );
  return { input: screen.getByLabelText('Score'), onMove };
}

/** Appends each key to the input's value, as an input does when no text is selected. */
function typeKeys(input, keys) {
  for (const key of keys) fireEvent.changeText(input, input.props.value + key);
}

function pressKey(input, key) {
  fireEvent(input, 'keyPress', { nativeEvent: { key } });
}

it.each([
  ['', '10'],
  ['4', '10'],
  ['1', '10'],
  ['1', '5'],
  ['4', '4'],
])('replaces "%s" with the typed %s and moves on once', (savedText, keys) => {
  const { input, onMove } = renderCell(savedText);

  typeKeys(input, keys);

  expect([input.props.placeholder, onMove.mock.calls]).toEqual([keys, [['right']]]);
});

it('replaces a typed 1 after the focus has left the cell', () => {
  const { input } = renderCell('');
  typeKeys(input, '1');
  fireEvent(input, 'blur');

  typeKeys(input, '3');

  expect(input.props.placeholder).toBe('3');
});

it.each(['Backspace', 'Delete'])('clears a score with %s', (key) => {
  const { input } = renderCell('10');

  pressKey(input, key);

  expect(input.props.placeholder).toBe('');
});

it('moves left on Backspace in a blank cell', () => {
  const { input, onMove } = renderCell('');

  pressKey(input, 'Backspace');

  expect(onMove).toHaveBeenCalledWith('left');
});
