import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { CourseSummary, UserClub } from '@/api/generated';
import { listClubCoursesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '@/api/queryPersistence';
import type { StaffScopeParams } from '@/navigation/staff/types';

import { useServices } from './useServices';
import { useCurrentUser } from './useSession';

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

/** Finds the club and the course that a staff route's parameters select. */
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
  const courses = coursesQuery.data ?? [];
  const course =
    courses.find(({ id }) => id === courseId) ??
    courses.find(({ isPublished }) => isPublished) ??
    courses[0];
  return { club, course, coursesQuery };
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
