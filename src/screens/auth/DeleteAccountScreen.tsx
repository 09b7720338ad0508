import type { ReactElement } from 'react';

import DeletionError from '@/components/account/DeletionError';
import FactList, { type Fact } from '@/components/account/FactList';
import { Button, Card, useBreakpoint, useConfirm } from '@/components/common';
import { Screen } from '@/components/layout';
import { useDeleteAccount } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';

const DELETED_FACTS: Fact[] = [
  {
    icon: 'account-outline',
    title: 'Your account',
    description: 'Name, e-mail address, handicap and any staff roles.',
  },
  {
    icon: 'map-marker-outline',
    title: 'Your position history',
    description: 'Every position that your phone has sent.',
  },
  {
    icon: 'message-text-outline',
    title: 'Your messages',
    description: 'What you wrote, and anything that this device has not sent yet.',
  },
];

const RETAINED_FACTS: Fact[] = [
  {
    icon: 'table-large',
    title: 'Scores and hole times',
    description: 'They show as “Deleted user”, so that your partners’ cards stay whole.',
  },
];

export default function DeleteAccountScreen(): ReactElement {
  const { email } = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const isCompact = useBreakpoint() === 'compact';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your data?',
      message: `This deletes ${email ? `the account of ${email}` : 'your guest session'}. It cannot be undone.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  const actions = (
    <>
      <DeletionError error={deleteAccount.error} />
      <Button
        size="large"
        variant="danger"
        icon="trash-can-outline"
        label="Delete my account and data"
        isBusy={deleteAccount.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen
      title="Delete my data"
      subtitle={email ?? 'Guest round'}
      onBack={closeScreen}
      actions={isCompact && actions}
    >
      <Card title="Deleted at once">
        <FactList facts={DELETED_FACTS} tone="behind" />
      </Card>
      <Card title="Kept without your name">
        <FactList facts={RETAINED_FACTS} tone="neutral" />
      </Card>
      {!isCompact && actions}
    </Screen>
  );
}
