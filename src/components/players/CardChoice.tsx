import type { Gender } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Row, SegmentedChoice, Text } from '@/components/common';

interface CardChoiceProps {
  value: Gender | null | undefined;
  onChange: (gender: Gender) => void;
}

const LABEL = 'Pars and rating';

const OPTIONS = [
  { value: 'men', label: 'Men’s' },
  { value: 'women', label: 'Women’s' },
] as const;

/** Which of a tee set's two cards a player uses. */
export default function CardChoice({ value, onChange }: CardChoiceProps): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Text variant="titleMedium">{LABEL}</Text>
      <SegmentedChoice label={LABEL} options={OPTIONS} value={value ?? 'men'} onChange={onChange} />
    </Row>
  );
}
