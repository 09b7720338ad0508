import type { ClubRole, UserClub } from '@/api/generated';
import type { StaffRouteName, StaffSectionName } from '@/navigation/staff/types';
import type { IconName } from '@/theme';

interface StaffRoute {
  path: string;
  title: string;
  roles: ClubRole[];
  requiresPublishedCourse?: boolean;
  /** The sidebar item that a detail screen belongs to. */
  parent?: StaffRouteName;
}

export const STAFF_ROUTES: Record<StaffRouteName, StaffRoute> = {
  CourseOverview: {
    path: 'overview',
    title: 'Course overview',
    roles: ['marshal', 'admin'],
    requiresPublishedCourse: true,
  },
  FlightDetail: {
    path: 'flights/:flightId',
    title: 'Flight',
    roles: ['marshal', 'admin'],
    requiresPublishedCourse: true,
    parent: 'CourseOverview',
  },
  TeeSheet: {
    path: 'tee-sheet',
    title: 'Tee sheet',
    roles: ['marshal', 'admin'],
    requiresPublishedCourse: true,
  },
  DayReview: {
    path: 'day-review',
    title: 'Day review',
    roles: ['marshal', 'admin'],
    requiresPublishedCourse: true,
  },
  Statistics: {
    path: 'statistics',
    title: 'Statistics',
    roles: ['marshal', 'admin'],
    requiresPublishedCourse: true,
  },
  WeeklyReport: {
    path: 'weekly-report',
    title: 'Weekly report',
    roles: ['marshal', 'admin'],
    requiresPublishedCourse: true,
    parent: 'Statistics',
  },
  Golfers: {
    path: 'golfers',
    title: 'Find a golfer',
    roles: ['marshal', 'admin'],
    requiresPublishedCourse: true,
  },
  Golfer: {
    path: 'golfer',
    title: 'Golfer',
    roles: ['marshal', 'admin'],
    requiresPublishedCourse: true,
    parent: 'Golfers',
  },
  EventList: { path: 'events', title: 'Events', roles: ['organiser', 'admin'] },
  EventDetail: {
    path: 'events/:eventId',
    title: 'Event',
    roles: ['organiser', 'admin'],
    parent: 'EventList',
  },
  DailyFlags: {
    path: 'flags',
    title: 'Daily flags',
    roles: ['admin'],
    requiresPublishedCourse: true,
  },
  CourseSetup: { path: 'setup', title: 'Course setup', roles: ['admin'] },
  Sponsors: { path: 'sponsors', title: 'Sponsors', roles: ['admin'] },
  StaffManagement: { path: 'staff', title: 'Staff', roles: ['admin'] },
  Account: { path: 'account', title: 'My account', roles: [] },
};

interface SidebarSection {
  key: StaffSectionName;
  icon: IconName;
}

const SIDEBAR_SECTIONS: SidebarSection[] = [
  { key: 'CourseOverview', icon: 'map-outline' },
  { key: 'TeeSheet', icon: 'clipboard-text-clock-outline' },
  { key: 'DayReview', icon: 'history' },
  { key: 'Statistics', icon: 'chart-bar' },
  { key: 'Golfers', icon: 'magnify' },
  { key: 'EventList', icon: 'trophy-outline' },
  { key: 'DailyFlags', icon: 'flag-outline' },
  { key: 'CourseSetup', icon: 'vector-polygon' },
  { key: 'Sponsors', icon: 'handshake-outline' },
  { key: 'StaffManagement', icon: 'account-multiple-outline' },
];

export function canOpenRoute(club: UserClub | undefined, routeName: StaffRouteName): boolean {
  return STAFF_ROUTES[routeName].roles.some((role) => club?.roles.includes(role));
}

export function listSidebarItems(
  club: UserClub | undefined,
): (SidebarSection & { label: string })[] {
  return SIDEBAR_SECTIONS.filter(({ key }) => canOpenRoute(club, key)).map((section) => ({
    ...section,
    label: STAFF_ROUTES[section.key].title,
  }));
}

export function getStartRouteName(club: UserClub | undefined): StaffSectionName {
  return listSidebarItems(club)[0]?.key ?? 'CourseOverview';
}
