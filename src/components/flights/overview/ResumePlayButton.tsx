import type { ReactElement } from 'react';

import { Button, useActionRunner, useBreakpoint } from '@/components/common';
import { useResumePlay } from '@/hooks/messages/useSuspensions';

interface ResumePlayButtonProps {
  courseId: string;
  suspensionId: string;
}

export default function ResumePlayButton({
  courseId,
  suspensionId,
}: ResumePlayButtonProps): ReactElement {
  const size = useBreakpoint() === 'compact' ? 'large' : 'medium';
  const runAction = useActionRunner();
  const { mutateAsync, isPending } = useResumePlay(courseId, suspensionId);

  function resumePlay(): void {
    runAction({
      confirmation: {
        title: 'Resume play?',
        message: 'Every flight is told to play on, and the pace clocks run again.',
        confirmLabel: 'Resume now',
      },
      sendRequest: mutateAsync,
      successMessage: 'Play has resumed',
    });
  }

  return (
    <Button label="Resume play" icon="play" size={size} isBusy={isPending} onPress={resumePlay} />
  );
}
