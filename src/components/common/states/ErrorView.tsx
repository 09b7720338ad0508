import type { ReactElement } from 'react';

import EmptyView from './EmptyView';

interface ErrorViewProps {
  message: string;
  onRetry: () => void;
}

export default function ErrorView({ message, onRetry }: ErrorViewProps): ReactElement {
  return (
    <EmptyView
      illustration="bunker"
      title="That did not load"
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
