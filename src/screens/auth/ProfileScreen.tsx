import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AccountCard from '@/components/account/profile/AccountCard';
import DistanceUnitCard from '@/components/account/profile/DistanceUnitCard';
import GuestCard from '@/components/account/profile/GuestCard';
import PrivacyCard from '@/components/account/profile/PrivacyCard';
import ProfileHero from '@/components/account/profile/ProfileHero';
import StaffAccessCard from '@/components/account/profile/StaffAccessCard';
import { Button, Card, Text } from '@/components/common';
import { Screen } from '@/components/layout';
import OwnCardChoice from '@/components/players/OwnCardChoice';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useSignOut } from '@/hooks/account/useSignOut';
import { spacing } from '@/theme';

export default function ProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const version = Constants.expoConfig?.version;

  return (
    <Screen hasHillFooter hero={<ProfileHero user={user} />}>
      <StaffAccessCard />
      <GuestCard />
      <AccountCard />
      <DistanceUnitCard />
      <Card style={styles.choice}>
        <OwnCardChoice icon="golf-tee" />
      </Card>
      <PrivacyCard />
      <Button variant="outlined" icon="logout" label="Sign out" onPress={signOut} />
      {version !== undefined && (
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          align="center"
        >{`Fairpace ${version}`}</Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { paddingVertical: spacing.sm },
});
