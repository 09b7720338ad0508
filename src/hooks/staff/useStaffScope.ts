import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';

import type { CourseSummary, UserClub } from '@/api/generated';
import { listClubCoursesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '@/api/queryPersistence';
import type { StaffScopeParams } from '@/navigation/staff/types';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { useCurrentUser } from '../account/useSession';
import { useServices } from '../common/useServices';
import { useSocketEvent } from '../common/useSocket';

interface StaffScope {
  club: UserClub;
  courses: CourseSummary[];
  course: CourseSummary | undefined;
}

interface ResolvedStaffScope {
  club: UserClub | undefined;
  course: CourseSummary | undefined;
  coursesQuery: UseQueryResult<CourseSummary[], unknown>;
}

export const StaffScopeContext = createContext<StaffScope | null>(null);

/** An unpublished course that has flights or events can still have golfers on it. */
export function isCoursePlayable(course: CourseSummary | undefined): boolean {
  return course !== undefined && (course.isPublished || course.isInUse);
}

/** Finds the club and the course that a staff route's parameters select, else the last one shown. */
export function useResolvedStaffScope({
  clubId,
  courseId,
}: StaffScopeParams = {}): ResolvedStaffScope {
  const { clubs } = useCurrentUser();
  const isPhoneApp = useServices().browser === null;
  const club = clubId ? clubs.find(({ id }) => id === clubId) : clubs[0];
  const coursesQuery = useQuery({
    ...listClubCoursesOptions({ path: { clubId: club?.id ?? '' } }),
    // Course setup must open after a cold start without a connection.
    ...(isPhoneApp && PERSISTED_QUERY_OPTIONS),
    enabled: club !== undefined,
  });
  const lastCourseId = usePreferencesStore(({ staffCourseIds }) => staffCourseIds[club?.id ?? '']);
  const courses = coursesQuery.data ?? [];
  const course =
    courses.find(({ id }) => id === courseId) ??
    courses.find(({ id }) => id === lastCourseId) ??
    courses.find(({ isPublished }) => isPublished) ??
    courses.find(isCoursePlayable) ??
    courses[0];
  return { club, course, coursesQuery };
}

/** Follows changes to the club's courses, and keeps the shown one selected through them and a restart. */
export function useStaffScopeSync({ course, coursesQuery }: ResolvedStaffScope): void {
  useSocketEvent('connect', () => coursesQuery.refetch());
  useSocketEvent('course:update', ({ change }) => change === 'setup' && coursesQuery.refetch());

  const { id, clubId } = (isCoursePlayable(course) && course) || {};
  useEffect(() => {
    if (!id || !clubId) return;
    usePreferencesStore.setState(({ staffCourseIds }) => ({
      staffCourseIds: { ...staffCourseIds, [clubId]: id },
    }));
  }, [id, clubId]);
}

/** The club and the course that the current staff screen shows. */
export function useStaffScope(): StaffScope {
  const scope = useContext(StaffScopeContext);
  if (!scope) throw new Error('useStaffScope must be called inside a staff screen');
  return scope;
}

export function useStaffCourse(): CourseSummary {
  const { course } = useStaffScope();
  if (!course)
    throw new Error('useStaffCourse must be called on a route with requiresPublishedCourse');
  return course;
}
