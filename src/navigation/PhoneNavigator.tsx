import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useOptionalUser } from '@/hooks/useSession';
import SignInScreen from '@/screens/auth/SignInScreen';
import ChallengeScreen from '@/screens/golfer/ChallengeScreen';
import FlightPlayersScreen from '@/screens/golfer/FlightPlayersScreen';
import PastScorecardScreen from '@/screens/golfer/PastScorecardScreen';
import RoundSummaryScreen from '@/screens/golfer/RoundSummaryScreen';
import StartRoundScreen from '@/screens/golfer/StartRoundScreen';
import SyncStatusScreen from '@/screens/golfer/SyncStatusScreen';

import HomeTabs from './HomeTabs';
import RoundTabs from './RoundTabs';
import { STACK_OPTIONS } from './stackOptions';
import StaffNavigator from './staff/StaffNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

export default function PhoneNavigator(): ReactElement {
  const isSignedIn = useOptionalUser() !== null;

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="HomeTabs" component={HomeTabs} />
          <Stack.Screen name="Round" component={RoundTabs} />
          <Stack.Screen name="Challenge" component={ChallengeScreen} />
          <Stack.Screen name="FlightPlayers" component={FlightPlayersScreen} />
          <Stack.Screen name="PastScorecard" component={PastScorecardScreen} />
          <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
          <Stack.Screen name="StartRound" component={StartRoundScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="Staff" component={StaffNavigator} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
