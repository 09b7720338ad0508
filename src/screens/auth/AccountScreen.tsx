import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AccountCard from '@/components/account/profile/AccountCard';
import DistanceUnitCard from '@/components/account/profile/DistanceUnitCard';
import PrivacyCard from '@/components/account/profile/PrivacyCard';
import { Button, Column } from '@/components/common';
import { ConsolePage } from '@/components/layout';
import { useSignOut } from '@/hooks/account/useSignOut';

/** The console's counterpart of Profile. */
export default function AccountScreen(): ReactElement {
  const signOut = useSignOut();

  return (
    <ConsolePage
      title="My account"
      actions={<Button variant="outlined" icon="logout" label="Sign out" onPress={signOut} />}
    >
      <Column gap="md" style={styles.cards}>
        <AccountCard />
        <DistanceUnitCard />
        <PrivacyCard />
      </Column>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  cards: { maxWidth: 720 },
});
