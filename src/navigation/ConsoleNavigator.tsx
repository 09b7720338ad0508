import { createStackNavigator } from '@react-navigation/stack';
import { lazy, type ReactElement, Suspense } from 'react';

import { useOptionalUser } from '@/hooks/account/useSession';

import RootLayout from './RootLayout';
import { STACK_OPTIONS } from './stackOptions';
import type { RootStackParamList } from './types';

// Metro evaluates a default import at once, which would double the entry script's task.
const StaffNavigator = lazy(() => import('./staff/StaffNavigator'));
const ClubhouseScreen = lazy(() => import('@/screens/events/ClubhouseScreen'));
const DeleteAccountScreen = lazy(() => import('@/screens/auth/DeleteAccountScreen'));
const InvitationScreen = lazy(() => import('@/screens/auth/InvitationScreen'));
const JoinLinkScreen = lazy(() => import('@/screens/auth/JoinLinkScreen'));
const MagicLinkScreen = lazy(() => import('@/screens/auth/MagicLinkScreen'));
const PrivacyScreen = lazy(() => import('@/screens/auth/PrivacyScreen'));
const SignInScreen = lazy(() => import('@/screens/auth/SignInScreen'));
const StopReportScreen = lazy(() => import('@/screens/auth/StopReportScreen'));
const VerifyEmailScreen = lazy(() => import('@/screens/auth/VerifyEmailScreen'));

const Stack = createStackNavigator<RootStackParamList>();

export default function ConsoleNavigator(): ReactElement {
  const isSignedIn = useOptionalUser() !== null;

  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      layout={(props) => <RootLayout {...props} />}
      screenLayout={({ children }) => <Suspense>{children}</Suspense>}
    >
      {/* Sign-in takes the place of the requested page, so that its URL survives. */}
      <Stack.Screen name="Staff" component={isSignedIn ? StaffNavigator : SignInScreen} />
      <Stack.Screen
        name="DeleteAccount"
        component={isSignedIn ? DeleteAccountScreen : SignInScreen}
        options={{ title: 'Delete my data' }}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: 'Privacy' }} />
      <Stack.Screen name="MagicLink" component={MagicLinkScreen} options={{ title: 'Sign in' }} />
      <Stack.Screen
        name="VerifyEmail"
        component={VerifyEmailScreen}
        options={{ title: 'Confirm your address' }}
      />
      <Stack.Screen
        name="StopReport"
        component={StopReportScreen}
        options={{ title: 'Weekly report' }}
      />
      <Stack.Screen
        name="Invitation"
        component={InvitationScreen}
        options={{ title: 'Invitation' }}
      />
      <Stack.Screen
        name="StartRound"
        component={JoinLinkScreen}
        options={{ title: 'Join the round' }}
      />
      <Stack.Screen
        name="Clubhouse"
        component={ClubhouseScreen}
        options={{ title: 'Leaderboard' }}
      />
    </Stack.Navigator>
  );
}
