import { useEffect, useEffectEvent, useState } from 'react';

import type { CourseSetup } from '@/api/generated';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useServices } from '@/hooks/common/useServices';

import type { CourseForm } from './useCourseForm';

/**
 * In the phone app, saves an edited draft on mount, on reconnection and on each call of the returned
 * function. A course that golfers play is saved only on request.
 */
export function useDraftAutosave(
  { isPublished, isInUse }: CourseSetup,
  { isDirty, isSaving, isStale }: CourseForm,
  saveCourse: () => Promise<void>,
): () => void {
  const isOnline = useIsOnline();
  const isEnabled = useServices().browser === null && !isPublished && !isInUse;
  const [requestCount, setRequestCount] = useState(0);

  const saveEdits = useEffectEvent(() => {
    if (isEnabled && isDirty && !isSaving && !isStale) void saveCourse();
  });
  useEffect(() => {
    if (isOnline) saveEdits();
  }, [isOnline, requestCount]);

  return () => setRequestCount((count) => count + 1);
}
