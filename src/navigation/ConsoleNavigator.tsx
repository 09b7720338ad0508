import { createStackNavigator } from '@react-navigation/stack';
import { lazy, type ReactElement, Suspense } from 'react';

import { useOptionalUser } from '@/hooks/useSession';
import SignInScreen from '@/screens/auth/SignInScreen';

import { STACK_OPTIONS } from './stackOptions';
import StaffNavigator from './staff/StaffNavigator';
import type { RootStackParamList } from './types';

const ClubhouseScreen = lazy(() => import('@/screens/events/ClubhouseScreen'));

const Stack = createStackNavigator<RootStackParamList>();

export default function ConsoleNavigator(): ReactElement {
  const isSignedIn = useOptionalUser() !== null;

  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      screenLayout={({ children }) => <Suspense>{children}</Suspense>}
    >
      {/* Sign-in takes the place of the requested page, so that its URL survives. */}
      <Stack.Screen name="Staff" component={isSignedIn ? StaffNavigator : SignInScreen} />
      <Stack.Screen
        name="Clubhouse"
        component={ClubhouseScreen}
        options={{ title: 'Leaderboard' }}
      />
    </Stack.Navigator>
  );
}
