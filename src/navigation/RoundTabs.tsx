import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HillFooter, type NavigationItem } from '@/components/layout';
import { useFlightCompletion } from '@/components/activeFlight/useFlightCompletion';
import { ScoreSheetProvider, useScoreSheet } from '@/components/scorecard';
import { useActiveFlightMessages } from '@/hooks/activeFlight/useActiveFlightMessages';
import FlightsAheadScreen from '@/screens/golfer/round/FlightsAheadScreen';
import HoleScreen from '@/screens/golfer/round/HoleScreen';
import LiveChallengeScreen from '@/screens/golfer/round/LiveChallengeScreen';
import MessagesScreen from '@/screens/golfer/round/MessagesScreen';
import ScorecardScreen from '@/screens/golfer/round/ScorecardScreen';

import type { RoundTabParamList } from './types';

const Tabs = createBottomTabNavigator<RoundTabParamList>();

function RoundFooter({ state, navigation }: BottomTabBarProps): ReactElement {
  useFlightCompletion();
  const { openScoreSheet } = useScoreSheet();
  const { unreadCount } = useActiveFlightMessages();
  const tabs: NavigationItem<keyof RoundTabParamList>[] = [
    { key: 'Hole', label: 'Hole', icon: 'golf' },
    { key: 'Scorecard', label: 'Card', icon: 'table-large' },
    { key: 'FlightsAhead', label: 'Ahead', icon: 'account-group' },
    { key: 'Messages', label: 'Messages', icon: 'message-text', badgeCount: unreadCount },
  ];
  return (
    <HillFooter
      tabs={tabs}
      activeKey={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name)}
      mainAction={{ label: 'Score', icon: 'pencil', onPress: openScoreSheet }}
    />
  );
}

export default function RoundTabs(): ReactElement {
  return (
    <ScoreSheetProvider>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <RoundFooter {...props} />}
      >
        <Tabs.Screen name="Hole" component={HoleScreen} />
        <Tabs.Screen name="Scorecard" component={ScorecardScreen} />
        <Tabs.Screen name="FlightsAhead" component={FlightsAheadScreen} />
        <Tabs.Screen name="Messages" component={MessagesScreen} />
        <Tabs.Screen name="LiveChallenge" component={LiveChallengeScreen} />
      </Tabs.Navigator>
    </ScoreSheetProvider>
  );
}
