import type { ReactElement } from 'react';

import type { Message } from '@/api/generated';
import { Button, useConfirm } from '@/components/common';

interface SkipRequestActionsProps {
  holeNumber: number;
  onAnswer: (answer: NonNullable<Message['skipAnswer']>) => void;
}

export default function SkipRequestActions({
  holeNumber,
  onAnswer,
}: SkipRequestActionsProps): ReactElement {
  const confirm = useConfirm();

  async function acceptRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Skip hole ${holeNumber}?`,
      message: 'Your flight moves on. Anyone without a score on this hole gets a net double bogey.',
      confirmLabel: `Skip hole ${holeNumber}`,
    });
    if (isConfirmed) onAnswer('accepted');
  }

  return (
    <>
      <Button label="Accept" icon="debug-step-over" onPress={acceptRequest} />
      <Button label="Decline" variant="outlined" onPress={() => onAnswer('declined')} />
    </>
  );
}
