import type { ReactElement } from 'react';

import { Column, IconCircle, type IconName, Row, Text } from '@/components/common';
import type { Tone } from '@/theme';

export interface Fact {
  icon: IconName;
  title: string;
  description: string;
}

interface FactListProps {
  facts: Fact[];
  tone?: Tone;
}

export default function FactList({ facts, tone }: FactListProps): ReactElement {
  return (
    <Column gap="lg">
      {facts.map(({ icon, title, description }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconCircle icon={icon} tone={tone} />
          <Column flex={1}>
            <Text variant="titleMedium">{title}</Text>
            <Text color="onSurfaceVariant">{description}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
