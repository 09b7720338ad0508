import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  /** The phone form: the value above its label, without `detail`. */
  isCompact?: boolean;
  onPress?: () => void;
}

export default function StatTile({
  label,
  value,
  detail,
  tone,
  isCompact = false,
  onPress,
}: StatTileProps): ReactElement {
  if (isCompact) {
    return (
      <Card onPress={onPress} style={[styles.tile, styles.compact]}>
        <Text variant="headlineMedium" tone={tone}>
          {value}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {label}
        </Text>
      </Card>
    );
  }

  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="overline" color="onSurfaceVariant">
        {label}
      </Text>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={16} />
        </View>
      )}
      <Row wrap align="baseline" rowGap={0}>
        <Text variant="displaySmall" tone={tone} style={styles.text}>
          {value}
        </Text>
        {detail !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
            {detail}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.md },
  compact: { paddingHorizontal: spacing.md },
  chevron: { position: 'absolute', top: spacing.md, right: spacing.sm },
  text: { flexShrink: 1 },
});
