import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import FullScreenError from '@/components/app/FullScreenError';
import { useRoundRouting } from '@/hooks/useRoundRouting';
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

export default function PhoneNavigator(): ReactElement | null {
  const isSignedIn = useOptionalUser() !== null;
  const {
    isRestored,
    isUnreadable,
    retryRestoration,
    hasRound,
    isRoundInProgress,
    handleRoundFocus,
  } = useRoundRouting();
  if (isUnreadable) {
    return (
      <FullScreenError
        message="Fairpace could not read what is saved on this phone."
        onRetry={retryRestoration}
      />
    );
  }
  if (isSignedIn && !isRestored) return null;

  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      initialRouteName={isSignedIn && isRoundInProgress ? 'Round' : undefined}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="HomeTabs" component={HomeTabs} />
          {hasRound && (
            <>
              <Stack.Screen
                name="Round"
                component={RoundTabs}
                listeners={{ focus: handleRoundFocus }}
              />
              <Stack.Screen name="FlightPlayers" component={FlightPlayersScreen} />
            </>
          )}
          <Stack.Screen name="Challenge" component={ChallengeScreen} />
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
