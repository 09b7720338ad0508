import { use, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';

import { IconButton, SurfaceColorContext, Text, type IconButtonProps } from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import FieldMessage from './FieldMessage';

export interface OutlinedInputProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'style' | 'error' | 'disabled'
> {
  label: string;
  /** For a table cell, whose column title is the visible label. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  hint?: string;
  /** A short unit after the text: "min". */
  unit?: string;
  button?: IconButtonProps;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The look of every field, without a form binding. */
export default function OutlinedInput({
  label,
  isLabelHidden = false,
  errorMessage,
  hint,
  unit,
  button,
  isDisabled,
  style,
  contentStyle,
  ...inputProps
}: OutlinedInputProps): ReactElement {
  const backgroundColor = useAppTheme().colors[use(SurfaceColorContext)];
  const hasAdornment = button !== undefined || unit !== undefined;

  return (
    <View style={style}>
      <View>
        <TextInput
          mode="outlined"
          label={isLabelHidden ? undefined : label}
          aria-label={label}
          aria-invalid={errorMessage !== undefined}
          accessibilityHint={errorMessage ?? hint}
          error={errorMessage !== undefined}
          disabled={isDisabled}
          outlineStyle={styles.outline}
          contentStyle={[
            hasAdornment && styles.adorned,
            inputProps.multiline && styles.multiline,
            contentStyle,
          ]}
          style={[{ backgroundColor }, isLabelHidden && styles.dense]}
          {...inputProps}
        />
        {hasAdornment && (
          <View style={[styles.adornment, !isLabelHidden && styles.belowLabel]}>
            {unit !== undefined && (
              <Text color="onSurfaceVariant" style={styles.unit}>
                {unit}
              </Text>
            )}
            {button && <IconButton isDisabled={isDisabled} {...button} />}
          </View>
        )}
      </View>
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.field },
  dense: { height: MIN_TOUCH_SIZE },
  multiline: { minHeight: 96 },
  adorned: { paddingRight: MIN_TOUCH_SIZE },
  adornment: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    bottom: 0,
    justifyContent: 'center',
  },
  // Paper offsets the outline by this much to make room for the floating label.
  belowLabel: { top: 6 },
  unit: { paddingRight: spacing.md },
});
