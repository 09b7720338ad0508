import type { StackNavigationOptions } from '@react-navigation/stack';

/** Screens draw their own headers. Without `flex`, a card on the web grows and the page scrolls. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
