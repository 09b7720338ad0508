import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme';

import Row from '../Row';
import Text from '../Text';

interface TwoLineCellProps {
  title: string;
  /** Omitted from the cell when empty. */
  detail: string;
  detailTone?: Tone;
  /** An icon or a chip after the title. */
  badge?: ReactNode;
}

export default function TwoLineCell({
  title,
  detail,
  detailTone,
  badge,
}: TwoLineCellProps): ReactElement {
  return (
    <>
      <Row>
        <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {badge}
      </Row>
      {detail !== '' && (
        <Text variant="bodySmall" color="onSurfaceVariant" tone={detailTone}>
          {detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
