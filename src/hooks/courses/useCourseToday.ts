import { MS_PER_MINUTE } from '@fairpace/domain';

import { toLocalDate } from '@/utils';

import { useNow } from '../common/useNow';
import { useStaffCourse } from '../staff/useStaffScope';

/** The staff course's local date. Unlike the cached `course.today`, it changes at midnight. */
export function useCourseToday(): string {
  return toLocalDate(useNow(MS_PER_MINUTE), useStaffCourse());
}
