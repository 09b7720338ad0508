import type { Gender } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle, type IconName, Row, SegmentedChoice, Text } from '@/components/common';

interface CardChoiceProps {
  icon?: IconName;
  value: Gender | null | undefined;
  onChange: (gender: Gender) => void;
}

const LABEL = 'Pars and rating';

const OPTIONS = [
  { value: 'men', label: 'Men’s' },
  { value: 'women', label: 'Women’s' },
] as const;

/** Which of a tee set's two cards a player uses. */
export default function CardChoice({ icon, value, onChange }: CardChoiceProps): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Row gap="md" style={styles.label}>
        {icon && <IconCircle icon={icon} />}
        <Text variant="titleMedium" style={styles.text}>
          {LABEL}
        </Text>
      </Row>
      <SegmentedChoice label={LABEL} options={OPTIONS} value={value ?? 'men'} onChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: 120 },
  text: { flexShrink: 1 },
});
