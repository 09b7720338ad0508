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
};

/** The routes of the phone's and the console's root stacks. */
export type RootStackParamList = {
  SignIn: undefined;
  DeleteAccount: undefined;
  Staff: NavigatorScreenParams<StaffStackParamList> | undefined;

  // Phone only
  HomeTabs: NavigatorScreenParams<HomeTabParamList> | undefined;
  StartRound: { code?: string } | undefined;
  Round: NavigatorScreenParams<RoundTabParamList> | undefined;
  FlightPlayers: undefined;
  SyncStatus: undefined;
  Challenge: { roundId: string };
  RoundSummary: { roundId: string };
  PastScorecard: { roundId: string };

  // Console only
  Clubhouse: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
