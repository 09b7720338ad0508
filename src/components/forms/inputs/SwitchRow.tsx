import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row, Text } from '@/components/common';
import { MIN_TOUCH_SIZE, useAppTheme } from '@/theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A labelled switch without a form binding. A press on the label also toggles it. */
export default function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { tones } = useAppTheme();

  return (
    <Row gap="lg">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text variant="titleMedium">{label}</Text>
        {hint !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        color={tones.ok.solid}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
