import { type ReactElement, type ReactNode, Suspense, useMemo } from 'react';

import {
  EmptyView,
  ForbiddenView,
  LoadingView,
  QueryView,
  SkeletonList,
} from '@/components/common';
import { ConsolePage } from '@/components/layout';
import { useCurrentUser } from '@/hooks/account/useSession';
import { canOpenRoute, getStartRouteName, STAFF_ROUTES } from '@/hooks/navigation/staffRoutes';
import {
  isCoursePlayable,
  StaffScopeContext,
  useResolvedStaffScope,
} from '@/hooks/staff/useStaffScope';

import type { StaffLocation, StaffNavigate } from './types';

interface StaffScreenGuardProps {
  route: StaffLocation;
  onNavigate: StaffNavigate;
  children: ReactNode;
}

/** Renders a staff screen when the user has its role and its scope is loaded; otherwise a fallback. */
export default function StaffScreenGuard({
  route,
  onNavigate,
  children,
}: StaffScreenGuardProps): ReactElement {
  const { clubs } = useCurrentUser();
  const { club, course, coursesQuery } = useResolvedStaffScope(route.params);
  const { title, requiresPublishedCourse } = STAFF_ROUTES[route.name];
  const courses = coursesQuery.data;
  const scope = useMemo(
    () => club && courses && { club, courses, course },
    [club, courses, course],
  );

  if (clubs.length === 0) {
    return (
      <EmptyView
        illustration="people"
        title="This console is for club staff"
        message="Ask your club for an invitation. To play, open the Fairpace app on your phone."
        action={{ label: 'Open my account', onPress: () => onNavigate('Account', {}) }}
      />
    );
  }
  if (!canOpenRoute(club, route.name)) {
    return <ForbiddenView onBack={() => onNavigate(getStartRouteName(clubs[0]), {})} />;
  }
  if (!scope) {
    return (
      <ConsolePage title={title}>
        <QueryView query={coursesQuery}>{() => null}</QueryView>
      </ConsolePage>
    );
  }
  if (requiresPublishedCourse && !isCoursePlayable(course)) {
    const canSetUp = canOpenRoute(club, 'CourseSetup');
    const openSetup = (): void =>
      onNavigate('CourseSetup', { clubId: scope.club.id, courseId: course?.id });
    return (
      <ConsolePage title={title}>
        <EmptyView
          illustration="map"
          title={course ? `${course.name} is not published yet` : 'No course yet'}
          message={
            canSetUp
              ? 'Set up and publish your course, and golfers can start rounds on it.'
              : "Your club's admin has to set up and publish the course first."
          }
          action={canSetUp ? { label: 'Set up the course', onPress: openSetup } : undefined}
        />
      </ConsolePage>
    );
  }

  const loadingPage = (
    <ConsolePage title={title}>
      <LoadingView>
        <SkeletonList />
      </LoadingView>
    </ConsolePage>
  );
  return (
    <StaffScopeContext value={scope}>
      <Suspense fallback={loadingPage}>{children}</Suspense>
    </StaffScopeContext>
  );
}
