import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { SurfaceColorContext, Text } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme, type ColorName } from '@/theme';

import FieldMessage from './FieldMessage';

export interface FieldFrameProps {
  label: string;
  /** For a table cell, whose column title is the visible label. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  hint?: string;
  isDisabled?: boolean;
  isFocused?: boolean;
  outlineStyle?: StyleProp<ViewStyle>;
  messageStyle?: StyleProp<TextStyle>;
  style?: StyleProp<ViewStyle>;
  /** A row that contains the control, which carries the accessible name. */
  children: ReactNode;
}

/**
 * The outline, label and message of a field. Paper's `TextInput` is not used, because it animates
 * its label with `useNativeDriver`, which react-native-web does not support.
 */
export default function FieldFrame({
  label,
  isLabelHidden = false,
  errorMessage,
  hint,
  isDisabled = false,
  isFocused = false,
  outlineStyle,
  messageStyle,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = colors[use(SurfaceColorContext)];
  const highlight = getHighlightColor(errorMessage !== undefined, isFocused);
  const borderColor = colors[highlight ?? (isDisabled ? 'surfaceDisabled' : 'outline')];

  return (
    <View style={style}>
      <View
        style={[
          styles.outline,
          !isLabelHidden && styles.labelled,
          { backgroundColor, borderColor },
          isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
          outlineStyle,
        ]}
      >
        {children}
      </View>
      {!isLabelHidden && (
        <View aria-hidden style={styles.labelRow}>
          <Text
            variant="bodySmall"
            color={highlight ?? 'onSurfaceVariant'}
            numberOfLines={1}
            style={[styles.label, { backgroundColor }]}
          >
            {label}
          </Text>
        </View>
      )}
      <FieldMessage errorMessage={errorMessage} hint={hint} style={messageStyle} />
    </View>
  );
}

function getHighlightColor(hasError: boolean, isFocused: boolean): ColorName | undefined {
  if (hasError) return 'error';
  return isFocused ? 'primary' : undefined;
}

const styles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  labelled: { minHeight: MIN_TOUCH_SIZE + spacing.xs, marginTop: spacing.sm },
  // The row has the same height at every font scale, which centres the label on the outline.
  labelRow: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.sm,
    height: 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
