import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { fontFamilies, MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';

import { isCellComplete, normalizeCellText, parseCellText } from './paperScores';

export type Direction = 'left' | 'right' | 'up' | 'down';

interface PaperCardCellProps {
  ref: Ref<TextInput>;
  label: string;
  text: string;
  autoFocus: boolean;
  onChange: (text: string) => void;
  onMove: (direction: Direction) => void;
}

export const CELL_WIDTH = 36;

const ARROW_DIRECTIONS: Partial<Record<string, Direction>> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};

/**
 * The input holds only an unfinished score, and shows `text` as its placeholder, so the first key
 * replaces the score. Selecting the text instead would race with fast typing, and a key that equals
 * the selected text would report no change.
 */
export default function PaperCardCell({
  ref,
  label,
  text,
  autoFocus,
  onChange,
  onMove,
}: PaperCardCellProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [unfinishedText, setUnfinishedText] = useState('');
  const isReplaceable = text !== '' && unfinishedText === '';
  const isInvalid = parseCellText(text) === undefined;

  function handleChangeText(typedText: string): void {
    const newText = normalizeCellText(typedText);
    onChange(newText);
    setUnfinishedText(isCellComplete(newText) ? '' : newText);
    if (isCellComplete(newText)) onMove('right');
  }

  function handleKey(key: string): void {
    const direction = key === 'Backspace' && text === '' ? 'left' : ARROW_DIRECTIONS[key];
    if (direction) onMove(direction);
    else if (isReplaceable && (key === 'Backspace' || key === 'Delete')) onChange('');
  }

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      aria-invalid={isInvalid}
      value={unfinishedText}
      placeholder={text}
      placeholderTextColor={colors.onSurface}
      caretHidden={isReplaceable}
      maxLength={2}
      inputMode="numeric"
      autoComplete="off"
      autoFocus={autoFocus}
      submitBehavior="submit"
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        setUnfinishedText('');
      }}
      onChangeText={handleChangeText}
      onKeyPress={({ nativeEvent }) => handleKey(nativeEvent.key)}
      onSubmitEditing={() => onMove('right')}
      style={[
        styles.input,
        { color: colors.onSurface, borderColor: colors.outline },
        isFocused && { borderColor: colors.primary, backgroundColor: colors.selected },
        isInvalid && { borderColor: colors.error, backgroundColor: tones.behind.tint },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: CELL_WIDTH,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    borderWidth: 1,
    borderRadius: spacing.sm,
    textAlign: 'center',
    fontFamily: fontFamilies.display,
    fontSize: 20,
  },
});
