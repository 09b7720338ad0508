import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { type ChoiceOption, Column, SegmentedChoice, Text } from '@/components/common';

export interface Group {
  groupSize: number;
  usesCarts: boolean;
}

interface GroupFieldsProps {
  value: Group;
  /** The number of players on the card. */
  minSize?: number;
  onChange: (changes: Partial<Group>) => void;
}

export const DEFAULT_GROUP: Group = { groupSize: 4, usesCarts: false };

const CART_OPTIONS: ChoiceOption<boolean>[] = [
  { value: false, label: 'Walking', icon: 'walk' },
  { value: true, label: 'In carts', icon: 'golf-cart' },
];

export default function GroupFields({
  value,
  minSize = 1,
  onChange,
}: GroupFieldsProps): ReactElement {
  const sizeOptions = range(1, MAX_PLAYERS_PER_FLIGHT + 1).map((size) => ({
    value: size,
    label: String(size),
    isDisabled: size < minSize,
  }));

  return (
    <Column gap="sm">
      <Text variant="labelMedium" color="onSurfaceVariant">
        How many golfers are in your group?
      </Text>
      <SegmentedChoice
        label="Golfers in your group"
        options={sizeOptions}
        value={value.groupSize}
        onChange={(groupSize) => onChange({ groupSize })}
      />
      <SegmentedChoice
        label="Walking or in carts"
        options={CART_OPTIONS}
        value={value.usesCarts}
        onChange={(usesCarts) => onChange({ usesCarts })}
      />
    </Column>
  );
}
