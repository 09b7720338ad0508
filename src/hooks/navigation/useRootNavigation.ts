import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootStackParamList } from '@/navigation/types';

/** Navigates to a root route from any screen: an action that a navigator cannot handle bubbles up. */
export function useRootNavigation(): StackNavigationProp<RootStackParamList> {
  return useNavigation();
}
