import { createStackNavigator } from '@react-navigation/stack';
import { lazy, type ReactElement, Suspense } from 'react';

import { useCurrentUser } from '@/hooks/account/useSession';
import { getStartRouteName, STAFF_ROUTES } from '@/hooks/navigation/staffRoutes';

import { STACK_OPTIONS } from '../stackOptions';
import { createStaffNavigate } from './createStaffNavigate';
import MountOnFocus from './MountOnFocus';
import StaffScreenGuard from './StaffScreenGuard';
import StaffShell from './StaffShell';
import type { StaffStackParamList } from './types';

const CourseOverviewScreen = lazy(() => import('@/screens/staff/live/CourseOverviewScreen'));
const FlightDetailScreen = lazy(() => import('@/screens/staff/live/FlightDetailScreen'));
const TeeSheetScreen = lazy(() => import('@/screens/staff/live/TeeSheetScreen'));
const DayReviewScreen = lazy(() => import('@/screens/staff/reports/DayReviewScreen'));
const StatisticsScreen = lazy(() => import('@/screens/staff/reports/StatisticsScreen'));
const WeeklyReportScreen = lazy(() => import('@/screens/staff/reports/WeeklyReportScreen'));
const GolfersScreen = lazy(() => import('@/screens/staff/reports/GolfersScreen'));
const GolferScreen = lazy(() => import('@/screens/staff/reports/GolferScreen'));
const EventListScreen = lazy(() => import('@/screens/events/EventListScreen'));
const EventDetailScreen = lazy(() => import('@/screens/events/EventDetailScreen'));
const DailyFlagsScreen = lazy(() => import('@/screens/staff/setup/DailyFlagsScreen'));
const CourseSetupScreen = lazy(() => import('@/screens/staff/setup/CourseSetupScreen'));
const SponsorsScreen = lazy(() => import('@/screens/staff/setup/SponsorsScreen'));
const StaffManagementScreen = lazy(() => import('@/screens/staff/setup/StaffManagementScreen'));
const AccountScreen = lazy(() => import('@/screens/auth/AccountScreen'));

const Stack = createStackNavigator<StaffStackParamList>();

export default function StaffNavigator(): ReactElement {
  const { clubs } = useCurrentUser();

  return (
    <Stack.Navigator
      initialRouteName={getStartRouteName(clubs[0])}
      screenOptions={({ route }) => ({
        ...STACK_OPTIONS,
        animation: 'none',
        title: STAFF_ROUTES[route.name].title,
      })}
      layout={({ state, navigation, children }) => (
        <StaffShell route={state.routes[state.index]} onNavigate={createStaffNavigate(navigation)}>
          {children}
        </StaffShell>
      )}
      screenLayout={({ route, navigation, children }) => (
        <MountOnFocus>
          <StaffScreenGuard route={route} onNavigate={createStaffNavigate(navigation)}>
            {children}
          </StaffScreenGuard>
        </MountOnFocus>
      )}
    >
      <Stack.Screen name="CourseOverview" component={CourseOverviewScreen} />
      <Stack.Screen name="FlightDetail" component={FlightDetailScreen} />
      <Stack.Screen name="TeeSheet" component={TeeSheetScreen} />
      <Stack.Screen name="DayReview" component={DayReviewScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="WeeklyReport" component={WeeklyReportScreen} />
      <Stack.Screen name="Golfers" component={GolfersScreen} />
      <Stack.Screen name="Golfer" component={GolferScreen} />
      <Stack.Screen name="EventList" component={EventListScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="DailyFlags" component={DailyFlagsScreen} />
      <Stack.Screen name="CourseSetup" component={CourseSetupScreen} />
      <Stack.Screen name="Sponsors" component={SponsorsScreen} />
      <Stack.Screen name="StaffManagement" component={StaffManagementScreen} />
      {/* It needs no role, so its layout has no guard. */}
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        layout={({ children }) => (
          <MountOnFocus>
            <Suspense>{children}</Suspense>
          </MountOnFocus>
        )}
      />
    </Stack.Navigator>
  );
}
