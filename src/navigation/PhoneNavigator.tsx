import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import FullScreenError from '@/components/app/FullScreenError';
import SuspensionNotice from '@/components/activeFlight/SuspensionNotice';
import { useOptionalUser } from '@/hooks/account/useSession';
import { useFlightRouting } from '@/hooks/navigation/useFlightRouting';
import DeleteAccountScreen from '@/screens/auth/DeleteAccountScreen';
import InvitationScreen from '@/screens/auth/InvitationScreen';
import MagicLinkScreen from '@/screens/auth/MagicLinkScreen';
import PrivacyScreen from '@/screens/auth/PrivacyScreen';
import RegisterScreen from '@/screens/auth/RegisterScreen';
import SignInScreen from '@/screens/auth/SignInScreen';
import VerifyEmailScreen from '@/screens/auth/VerifyEmailScreen';
import ChallengeScreen from '@/screens/golfer/history/ChallengeScreen';
import CourseGameScreen from '@/screens/golfer/history/CourseGameScreen';
import EventRankingScreen from '@/screens/golfer/EventRankingScreen';
import FlightPlayersScreen from '@/screens/golfer/round/FlightPlayersScreen';
import GameScreen from '@/screens/golfer/history/GameScreen';
import PastScorecardScreen from '@/screens/golfer/history/PastScorecardScreen';
import RoundSummaryScreen from '@/screens/golfer/history/RoundSummaryScreen';
import StartRoundScreen from '@/screens/golfer/StartRoundScreen';
import SyncStatusScreen from '@/screens/golfer/SyncStatusScreen';
import TeeTimeScreen from '@/screens/golfer/TeeTimeScreen';

import HomeTabs from './HomeTabs';
import RootLayout from './RootLayout';
import RoundTabs from './RoundTabs';
import { STACK_OPTIONS } from './stackOptions';
import StaffNavigator from './staff/StaffNavigator';
import type { LinkParams, RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

/** Gives a second link a screen of its own, without the first link's result. */
function getLinkId({ params }: { params: LinkParams }): string | undefined {
  return params?.token;
}

export default function PhoneNavigator(): ReactElement | null {
  const user = useOptionalUser();
  const isSignedIn = user !== null;
  const {
    isRestored,
    isUnreadable,
    retryRestoration,
    hasFlight,
    isFlightInProgress,
    handleFlightFocus,
  } = useFlightRouting();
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
      layout={(props) => (
        <>
          <RootLayout {...props} />
          {isSignedIn && <SuspensionNotice />}
        </>
      )}
      initialRouteName={isSignedIn && isFlightInProgress ? 'Round' : undefined}
    >
      {isSignedIn && (
        <>
          <Stack.Screen name="HomeTabs" component={HomeTabs} />
          {hasFlight && (
            <>
              <Stack.Screen
                name="Round"
                component={RoundTabs}
                // On iOS, a drag on the map that starts near the left edge would otherwise leave the round.
                options={{ gestureEnabled: false }}
                listeners={{ focus: handleFlightFocus }}
              />
              <Stack.Screen name="FlightPlayers" component={FlightPlayersScreen} />
            </>
          )}
          <Stack.Screen name="Challenge" component={ChallengeScreen} />
          <Stack.Screen name="EventRanking" component={EventRankingScreen} />
          <Stack.Screen name="Game" component={GameScreen} />
          <Stack.Screen name="CourseGame" component={CourseGameScreen} />
          <Stack.Screen name="PastScorecard" component={PastScorecardScreen} />
          <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
          <Stack.Screen
            name="StartRound"
            component={user.isGuest ? TeeTimeScreen : StartRoundScreen}
            getId={({ params }) => params?.code}
          />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Staff" component={StaffNavigator} />
        </>
      )}
      {(!isSignedIn || user.isGuest) && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
        </>
      )}
      <Stack.Screen name="TeeTime" component={TeeTimeScreen} getId={({ params }) => params?.code} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="MagicLink" component={MagicLinkScreen} getId={getLinkId} />
      <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} getId={getLinkId} />
      <Stack.Screen name="Invitation" component={InvitationScreen} getId={getLinkId} />
    </Stack.Navigator>
  );
}
