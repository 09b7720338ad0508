import type { ReactElement } from 'react';

import type { Hole } from '@/api/generated';
import { IconButton } from '@/components/common';

import { findRelativeHole } from './holeSequence';

const STEPS = {
  previous: { offset: -1, icon: 'chevron-left', label: 'Look at the previous hole' },
  next: { offset: 1, icon: 'chevron-right', label: 'Look at the next hole' },
} as const;

interface HoleStepButtonProps {
  direction: keyof typeof STEPS;
  /** In playing order. */
  holes: Hole[];
  hole: Hole;
  onViewHole: (holeNumber: number) => void;
}

export default function HoleStepButton({
  direction,
  holes,
  hole,
  onViewHole,
}: HoleStepButtonProps): ReactElement {
  const { offset, icon, label } = STEPS[direction];
  const targetHole = findRelativeHole(holes, hole, offset);
  return (
    <IconButton
      icon={icon}
      label={label}
      variant="onBrand"
      isRepeatable
      isDisabled={!targetHole}
      onPress={() => targetHole && onViewHole(targetHole.number)}
    />
  );
}
