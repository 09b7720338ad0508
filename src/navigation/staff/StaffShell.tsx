import type { ReactElement, ReactNode } from 'react';

import { type MenuItem, useBreakpoint } from '@/components/common';
import StaffAlerts from '@/components/duty/StaffAlerts';
import { ConsoleShell } from '@/components/layout';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useSignOut } from '@/hooks/account/useSignOut';
import { getStartRouteName, listSidebarItems, STAFF_ROUTES } from '@/hooks/navigation/staffRoutes';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useResolvedStaffScope, useStaffScopeSync } from '@/hooks/staff/useStaffScope';
import { formatRoles } from '@/utils/roles';

import type { StaffLocation, StaffNavigate, StaffRouteName } from './types';

interface StaffShellProps {
  route?: StaffLocation;
  onNavigate: StaffNavigate;
  children: ReactNode;
}

const HOME_ITEM = { key: 'HomeTabs', label: 'Back to my golf', icon: 'golf-tee' } as const;

export default function StaffShell({
  route = { name: 'CourseOverview' },
  onNavigate,
  children,
}: StaffShellProps): ReactElement {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const rootNavigation = useRootNavigation();
  const scope = useResolvedStaffScope(route.params);
  const { club, course, coursesQuery } = scope;
  useStaffScopeSync(scope);
  const sectionName = STAFF_ROUTES[route.name].parent ?? route.name;

  const courseItems = (coursesQuery.data ?? []).map(
    ({ id, clubId, name, isPublished, isInUse }): MenuItem => ({
      label: name,
      description: (!isPublished && (isInUse ? 'Unpublished' : 'Draft')) || undefined,
      icon: 'golf',
      isSelected: id === course?.id,
      onPress: () => onNavigate(sectionName, { clubId, courseId: id }),
    }),
  );
  const otherClubItems = user.clubs
    .filter(({ id }) => id !== club?.id)
    .map((otherClub): MenuItem => ({
      label: otherClub.name,
      description: 'Switch club',
      icon: 'swap-horizontal',
      onPress: () => onNavigate(getStartRouteName(otherClub), { clubId: otherClub.id }),
    }));
  const hasChoice = courseItems.length > 1 || otherClubItems.length > 0;

  const openSection = (name: StaffRouteName): void =>
    onNavigate(name, { clubId: route.params?.clubId, courseId: route.params?.courseId });

  const accountItems: MenuItem[] = [
    { label: 'My account', icon: 'account-outline', onPress: () => openSection('Account') },
    { label: 'Sign out', icon: 'logout', onPress: signOut },
  ];
  const canMarshal = club?.roles.some((role) => role !== 'organiser');
  const isNarrow = useBreakpoint() !== 'expanded';
  const isPhoneApp = rootNavigation.getState().routeNames.includes('HomeTabs');

  return (
    <ConsoleShell
      items={[...listSidebarItems(club), ...(isPhoneApp ? [HOME_ITEM] : [])]}
      activeKey={sectionName}
      onSelect={(key) => (key === HOME_ITEM.key ? rootNavigation.popTo(key) : openSection(key))}
      switcher={
        hasChoice
          ? {
              title: course?.name ?? 'No course yet',
              subtitle: club?.name ?? '',
              items: [...courseItems, ...otherClubItems],
            }
          : undefined
      }
      userMenu={{
        title: user.displayName,
        subtitle: formatRoles(club?.roles ?? []),
        items: accountItems,
      }}
    >
      {club && canMarshal && (
        <StaffAlerts
          key={club.id}
          clubId={club.id}
          openFlightId={route.params?.flightId}
          onOpen={({ courseId, flightId }) =>
            onNavigate(flightId && isNarrow ? 'FlightDetail' : 'CourseOverview', {
              clubId: club.id,
              courseId,
              flightId: flightId ?? undefined,
            })
          }
        />
      )}
      {children}
    </ConsoleShell>
  );
}
