import type { ReactElement } from 'react';

import EmptyView from './EmptyView';

interface ForbiddenViewProps {
  onBack?: () => void;
}

export default function ForbiddenView({ onBack }: ForbiddenViewProps): ReactElement {
  return (
    <EmptyView
      illustration="lock"
      title="Not allowed"
      message="Your account does not have access to this."
      action={onBack && { label: 'Go back', icon: 'arrow-left', onPress: onBack }}
    />
  );
}
