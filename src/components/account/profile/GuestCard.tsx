import type { ReactElement } from 'react';

import { Button, Card, Text } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

import TextLink from '../TextLink';

/** Offers a guest an account. It renders nothing for a user who has one. */
export default function GuestCard(): ReactElement | null {
  const navigation = useRootNavigation();
  if (!useCurrentUser().isGuest) return null;

  return (
    <Card title="Keep this round">
      <Text color="onSurfaceVariant">
        You are playing as a guest. With a free account, your card and statistics stay yours.
        Without one, they go after 30 days or when this phone starts another round.
      </Text>
      <Button
        variant="tonal"
        icon="account-plus-outline"
        label="Create an account"
        onPress={() => navigation.navigate('Register', { email: '' })}
      />
      <TextLink prefix="Have one?" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
