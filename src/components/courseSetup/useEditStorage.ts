import type { Timestamp } from '@fairpace/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { useWriteStoredCourse } from '@/hooks/courses/useStoredCourse';

import type { CourseForm } from './useCourseForm';

/**
 * In the phone app, writes each edit to the device's storage, because the system can close the app
 * at any time. A draft is also stored without edits, so that it opens offline. Returns true while
 * the form has unsaved edits that are stored.
 */
export function useEditStorage(
  { base, draft, isDirty }: CourseForm,
  fetchedAt: Timestamp,
): boolean {
  const navigation = useNavigation();
  const showToast = useToast();
  const isPhoneApp = useServices().browser === null;
  const { mutate: writeStoredCourse, isError } = useWriteStoredCourse(base.id);
  const editedCourse = isDirty ? draft : null;
  const hasStoredEdits = isPhoneApp && isDirty && !isError;

  useEffect(() => {
    if (!isPhoneApp) return;
    const needsCopy = editedCourse !== null || !base.isPublished;
    writeStoredCourse(needsCopy ? { setup: base, fetchedAt, editedCourse } : null);
  }, [isPhoneApp, writeStoredCourse, base, fetchedAt, editedCourse]);

  useEffect(() => {
    if (!hasStoredEdits) return undefined;
    return navigation.addListener('beforeRemove', () =>
      showToast('Your edits are only on this phone. Save them in Course setup.', {
        icon: 'cellphone',
      }),
    );
  }, [navigation, showToast, hasStoredEdits]);

  return hasStoredEdits;
}
