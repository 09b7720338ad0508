import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import Row from './Row';
import Text from './Text';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  /** 1 for the title of a page. */
  level?: 1 | 2;
  /** Wraps below the title when both do not fit on one line. */
  trailing?: ReactNode;
  /** Truncates a small title, so that `trailing` never wraps. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function SectionHeading({
  title,
  subtitle,
  level = 2,
  trailing,
  isCompact = false,
  style,
}: SectionHeadingProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={style}>
      <View style={isCompact ? styles.fill : styles.part}>
        <Text
          variant={level === 1 && !isCompact ? 'headlineLarge' : 'headlineSmall'}
          headingLevel={level}
          numberOfLines={isCompact ? 1 : undefined}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(trailing) && (
        <Row wrap style={styles.part}>
          {trailing}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  part: { maxWidth: '100%' },
  fill: { flex: 1 },
});
