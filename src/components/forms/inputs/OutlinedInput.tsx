import { useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import { IconButton, Text, type IconButtonProps } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';

import FieldFrame, { type FieldFrameProps } from './FieldFrame';
import { selectInputText } from './selectInputText';

export interface OutlinedInputProps
  extends Omit<TextInputProps, 'style'>, Omit<FieldFrameProps, 'isFocused' | 'children'> {
  ref?: Ref<TextInput>;
  /** A short unit after the text: "min". */
  unit?: string;
  button?: IconButtonProps;
  contentStyle?: StyleProp<TextStyle>;
}

const IS_WEB = Platform.OS === 'web';

/** A text input without a form binding. */
export default function OutlinedInput({
  label,
  isLabelHidden,
  errorMessage,
  hint,
  isDisabled = false,
  outlineStyle,
  messageStyle,
  style,
  unit,
  button,
  contentStyle,
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: OutlinedInputProps): ReactElement {
  const { colors, fonts } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = fonts.bodyLarge;
  const frameProps = { label, isLabelHidden, errorMessage, hint, isDisabled, outlineStyle, style };

  return (
    <FieldFrame {...frameProps} messageStyle={messageStyle} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        aria-invalid={errorMessage !== undefined}
        aria-disabled={isDisabled}
        accessibilityHint={errorMessage ?? hint}
        readOnly={isDisabled}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        selectTextOnFocus={selectTextOnFocus && !IS_WEB}
        onFocus={(event) => {
          setIsFocused(true);
          if (selectTextOnFocus && IS_WEB && event.target instanceof HTMLInputElement)
            selectInputText(event.target);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily, fontSize, color: isDisabled ? colors.onSurfaceDisabled : colors.onSurface },
          (button !== undefined || unit !== undefined) && styles.adorned,
          inputProps.multiline && styles.multiline,
          contentStyle,
        ]}
        {...inputProps}
      />
      {unit !== undefined && (
        <Text color="onSurfaceVariant" style={styles.unit}>
          {unit}
        </Text>
      )}
      {button && <IconButton isDisabled={isDisabled} style={styles.button} {...button} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    // Overrides the intrinsic width of a browser's input.
    width: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  adorned: { paddingRight: spacing.xs },
  multiline: { minHeight: 96, paddingVertical: spacing.lg, verticalAlign: 'top' },
  unit: { paddingRight: spacing.lg },
  // Overlaps the outline, so that a field has the same height with and without a button.
  button: { marginVertical: -1, marginRight: spacing.xs },
});
