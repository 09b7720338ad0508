import { type ReactElement, useState } from 'react';

import { Card, Icon, IconCircle, ListRow } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useAppTheme } from '@/theme';
import { joinDetails } from '@/utils';

import EmailDialog from './EmailDialog';
import PasswordDialog from './PasswordDialog';
import ProfileDialog from './ProfileDialog';
import VerificationNotice from '../VerificationNotice';

export default function AccountCard(): ReactElement {
  const { tones } = useAppTheme();
  const { displayName, handicap, email, isEmailVerified, hasPassword, isGuest } = useCurrentUser();
  const [openDialog, setOpenDialog] = useState<'profile' | 'email' | 'password'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const passwordTitle = hasPassword ? 'Change password' : 'Set a password';

  return (
    <>
      {!isEmailVerified && !isGuest && <VerificationNotice />}
      <Card isFlush>
        <ListRow
          leading={<IconCircle icon="account-edit-outline" />}
          title="Name and handicap"
          subtitle={joinDetails(displayName, handicap?.toFixed(1) ?? 'No handicap')}
          onPress={() => setOpenDialog('profile')}
        />
        {email !== null && (
          <>
            <ListRow
              hasDivider
              leading={<IconCircle icon="email-outline" />}
              title="E-mail"
              subtitle={email}
              onPress={() => setOpenDialog('email')}
              trailing={
                isEmailVerified && (
                  <Icon name="check-decagram" size={22} color={tones.ok.solid} label="Confirmed" />
                )
              }
            />
            <ListRow
              hasDivider
              leading={<IconCircle icon="lock-outline" />}
              title={passwordTitle}
              subtitle={hasPassword ? undefined : 'You sign in with a link by e-mail'}
              onPress={() => setOpenDialog('password')}
            />
          </>
        )}
      </Card>
      {openDialog === 'profile' && <ProfileDialog onDismiss={closeDialog} />}
      {openDialog === 'email' && <EmailDialog onDismiss={closeDialog} />}
      {openDialog === 'password' && (
        <PasswordDialog
          title={passwordTitle}
          description="Saving it signs you out on your other devices."
          requiresCurrentPassword={hasPassword}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
