import type { ReactElement } from 'react';

import MeterBar from '@/components/charts/MeterBar';
import { Column, Row, Text } from '@/components/common';
import type { Tone } from '@/theme';

interface MeterRowProps {
  title: string;
  detail: string;
  value: string;
  ratio: number;
  tone: Tone;
  leading: ReactElement;
}

export default function MeterRow({
  title,
  detail,
  value,
  ratio,
  tone,
  leading,
}: MeterRowProps): ReactElement {
  return (
    <Row accessible gap="md">
      {leading}
      <Column flex={1} gap="xs">
        <Row>
          <Column flex={1}>
            <Text variant="titleSmall">{title}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {detail}
            </Text>
          </Column>
          <Text variant="titleLarge">{value}</Text>
        </Row>
        <MeterBar ratio={ratio} tone={tone} />
      </Column>
    </Row>
  );
}
