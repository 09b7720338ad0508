import type { StackScreenProps } from '@react-navigation/stack';

/** Without these, a screen shows the user's first club and that club's first course. */
export type StaffScopeParams = { clubId?: string; courseId?: string };

export type StaffStackParamList = {
  CourseOverview:
    | (StaffScopeParams & { flightId?: string; tab?: string; filter?: string; view?: string })
    | undefined;
  FlightDetail: StaffScopeParams & { flightId: string; tab?: string };
  TeeSheet: (StaffScopeParams & { date?: string; tee?: string }) | undefined;
  DayReview: (StaffScopeParams & { date?: string; flightId?: string }) | undefined;
  Statistics:
    | (StaffScopeParams & { from?: string; to?: string; tab?: string; holeCount?: string })
    | undefined;
  WeeklyReport: (StaffScopeParams & { week?: string }) | undefined;
  Golfers: (StaffScopeParams & { search?: string }) | undefined;
  Golfer: (StaffScopeParams & { name?: string; userId?: string }) | undefined;
  EventList: StaffScopeParams | undefined;
  EventDetail: StaffScopeParams & {
    eventId: string;
    tab?: string;
    view?: string;
    participantId?: string;
    flightId?: string;
  };
  DailyFlags: (StaffScopeParams & { date?: string }) | undefined;
  CourseSetup: (StaffScopeParams & { tab?: string; hole?: string }) | undefined;
  Sponsors: StaffScopeParams | undefined;
  StaffManagement: StaffScopeParams | undefined;
  Account: StaffScopeParams | undefined;
};

export type StaffRouteName = keyof StaffStackParamList;

/** The routes that require no id. */
export type StaffSectionName = Exclude<StaffRouteName, 'FlightDetail' | 'EventDetail'>;

export type StaffScreenProps<Name extends StaffRouteName> = StackScreenProps<
  StaffStackParamList,
  Name
>;

export interface StaffLocation {
  name: StaffRouteName;
  params?: StaffScopeParams & { flightId?: string };
}

/** Opens a section, and unmounts the screens of the current one. */
export type StaffNavigate = (
  name: StaffRouteName,
  params: StaffScopeParams & { flightId?: string },
) => void;
