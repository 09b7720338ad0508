import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HillFooter, type NavigationItem } from '@/components/layout';
import ProfileScreen from '@/screens/auth/ProfileScreen';
import HomeScreen from '@/screens/golfer/HomeScreen';

import type { HomeTabParamList } from './types';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

const TAB_ITEMS: NavigationItem<keyof HomeTabParamList>[] = [
  { key: 'Home', label: 'Rounds', icon: 'format-list-bulleted' },
  { key: 'Profile', label: 'Profile', icon: 'account' },
];

function HomeFooter({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <HillFooter
      tabs={TAB_ITEMS}
      activeKey={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name)}
      mainAction={{
        label: 'Start round',
        icon: 'golf-tee',
        onPress: () => navigation.navigate('StartRound'),
      }}
    />
  );
}

export default function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <HomeFooter {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
