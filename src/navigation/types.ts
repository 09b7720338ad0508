import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { StaffStackParamList } from './staff/types';

export type HomeTabParamList = {
  Home: undefined;
  Profile: undefined;
};

export type RoundTabParamList = {
  Hole: undefined;
  Scorecard: undefined;
  FlightsAhead: undefined;
  Messages: undefined;
  LiveChallenge: undefined;
};

/** In the console the token stays in the URL's fragment, which is never sent to a server. */
export type LinkParams = { token: string } | undefined;

/** The routes of the phone's and the console's root stacks. */
export type RootStackParamList = {
  DeleteAccount: undefined;
  Privacy: undefined;
  MagicLink: LinkParams;
  VerifyEmail: LinkParams;
  Invitation: LinkParams;
  StopReport: LinkParams;
  StartRound: { code?: string } | undefined;
  Staff: NavigatorScreenParams<StaffStackParamList> | undefined;

  // Phone only
  /** `declinedCode` is a join code whose holder chose to sign in first. */
  SignIn: { declinedCode?: string } | undefined;
  /** `playerName` preselects the user's name on the booking. */
  TeeTime: { code?: string; playerName?: string } | undefined;
  Register: { email: string };
  HomeTabs: NavigatorScreenParams<HomeTabParamList> | undefined;
  Round: NavigatorScreenParams<RoundTabParamList> | undefined;
  FlightPlayers: undefined;
  SyncStatus: undefined;
  Challenge: { roundId: string };
  EventRanking: { eventId: string; flightId: string };
  RoundSummary: { roundId: string };
  Game: undefined;
  CourseGame: { courseId: string };
  PastScorecard: { roundId: string };

  // Console only
  Clubhouse: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
