import { listLinkedCourses } from '@fairpace/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useFlightClient } from '../activeFlight/useFlightClient';
import { isCoursePlayable, useStaffCourse, useStaffScope } from '../staff/useStaffScope';

interface DutyControls {
  /** At the club that the screen shows. */
  isOnDuty: boolean;
  start: UseMutationResult<void, Error, void>;
  endDuty: () => Promise<void>;
}

/** The club at which this phone is on duty. */
export function useDutyClubId(): string | undefined {
  return useStore(useFlightClient().duty.store, (state) => state.duty?.clubId);
}

/** For staff screens in the phone app. */
export function useDuty(): DutyControls {
  const { duty } = useFlightClient();
  const { courses } = useStaffScope();
  const { id: courseId, clubId } = useStaffCourse();
  const linkedCourseIds = listLinkedCourses(courses.filter(isCoursePlayable), courseId).map(
    ({ id }) => id,
  );

  return {
    isOnDuty: useDutyClubId() === clubId,
    start: useMutation({ mutationFn: () => duty.startDuty({ clubId, courseId, linkedCourseIds }) }),
    endDuty: () => duty.endDuty(),
  };
}
