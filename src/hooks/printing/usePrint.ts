import type { PrintJob } from '@/services/browser/types';

import { useToast } from '../common/useFeedback';
import { useServices } from '../common/useServices';

/** Returns a function that prints, or says why it cannot. */
export function usePrint(): (job: PrintJob) => void {
  const { browser } = useServices();
  const showToast = useToast();

  return (job) => {
    if (!browser) return showToast('To print, open Fairpace on a computer.', { icon: 'laptop' });
    browser
      .printDocument(job)
      .catch(() =>
        showToast('The pages could not be prepared. Reload and try again.', { isError: true }),
      );
  };
}
