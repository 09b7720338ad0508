import type { ReactElement, ReactNode } from 'react';

import { FeedbackProvider } from '@/components/common';

import RejectionToast from './RejectionToast';

interface AppFeedbackProps {
  children: ReactNode;
}

/** Apart from `App`, so that the console evaluates the shared components after its first render. */
export default function AppFeedback({ children }: AppFeedbackProps): ReactElement {
  return (
    <FeedbackProvider>
      <RejectionToast />
      {children}
    </FeedbackProvider>
  );
}
