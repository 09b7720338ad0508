import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import Icon from '../Icon';
import IconButton from './IconButton';
import Row from '../Row';

interface SearchFieldProps {
  /** Shown as the placeholder and read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function SearchField({
  label,
  value,
  onChangeText,
  maxLength,
  autoFocus,
  style,
}: SearchFieldProps): ReactElement {
  const { colors, fonts } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = fonts.bodyLarge;

  return (
    <Row
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFocused && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
        style,
      ]}
    >
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={maxLength}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface, fontFamily, fontSize }]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderWidth: 1, borderRadius: radii.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
