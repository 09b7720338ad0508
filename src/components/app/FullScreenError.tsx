import type { ReactElement } from 'react';

import { ErrorView } from '@/components/common';
import { Screen } from '@/components/layout';

interface FullScreenErrorProps {
  message: string;
  onRetry: () => void;
}

export default function FullScreenError({ message, onRetry }: FullScreenErrorProps): ReactElement {
  return (
    <Screen>
      <ErrorView message={message} onRetry={onRetry} />
    </Screen>
  );
}
