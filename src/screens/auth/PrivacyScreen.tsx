import type { ReactElement } from 'react';

import FactList, { type Fact } from '@/components/account/FactList';
import { Button, Card } from '@/components/common';
import { Screen } from '@/components/layout';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import type { RootScreenProps } from '@/navigation/types';

const POSITION_FACTS: Fact[] = [
  {
    icon: 'map-marker-outline',
    title: 'Only during a round',
    description:
      'Tracking continues with the screen off, and ends with the round. Positions away from the course never leave your phone.',
  },
  {
    icon: 'golf-cart',
    title: 'Seen by the club',
    description:
      "The club's staff and your event's organiser see where your flight is. Other golfers see only its hole and pace.",
  },
  {
    icon: 'calendar-clock-outline',
    title: 'Deleted after 30 days',
    description: "Only the time that each hole took stays, for the club's statistics.",
  },
  {
    icon: 'bell-outline',
    title: 'Staff on duty',
    description: 'Colleagues see your latest position on the course, until your duty ends.',
  },
];

const ACCOUNT_FACTS: Fact[] = [
  {
    icon: 'account-outline',
    title: 'Name, handicap and scores',
    description:
      "Shared with your flight and the club that you play at. An event can show them on its clubhouse screen. Other flights' phones never show your name.",
  },
  {
    icon: 'email-outline',
    title: 'E-mail address',
    description: 'Used to sign you in, and to find you on a tee sheet or a start list.',
  },
  {
    icon: 'account-question-outline',
    title: 'Without an account',
    description: 'A guest round loses its name, handicap and messages after 30 days.',
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports',
    description: 'They carry an account number, and no name, address or position.',
  },
];

export default function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  const closeScreen = useCloseScreen();

  return (
    <Screen title="Privacy" subtitle="What we keep, and who sees it" onBack={closeScreen}>
      <Card title="Your position">
        <FactList facts={POSITION_FACTS} />
      </Card>
      <Card title="Your account">
        <FactList facts={ACCOUNT_FACTS} />
      </Card>
      {navigation.getState().routeNames.includes('DeleteAccount') && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label="Delete my data"
          onPress={() => navigation.navigate('DeleteAccount', undefined, { pop: true })}
        />
      )}
    </Screen>
  );
}
