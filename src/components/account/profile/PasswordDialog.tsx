import { MIN_PASSWORD_LENGTH, passwordField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { type DialogProps, useToast } from '@/components/common';
import { FormDialog, PasswordField } from '@/components/forms';
import { useChangePassword } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useSession';

interface PasswordDialogProps extends Pick<
  DialogProps,
  'title' | 'description' | 'dismissLabel' | 'onDismiss'
> {
  requiresCurrentPassword?: boolean;
}

const newPasswordSchema = z.object({ currentPassword: z.string(), newPassword: passwordField });
const passwordChangeSchema = newPasswordSchema.extend({
  currentPassword: z.string().min(1, 'Enter your current password'),
});

export default function PasswordDialog({
  requiresCurrentPassword = false,
  ...dialogProps
}: PasswordDialogProps): ReactElement {
  const { email } = useCurrentUser();
  const changePassword = useChangePassword();
  const showToast = useToast();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(requiresCurrentPassword ? passwordChangeSchema : newPasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = handleSubmit((passwords) =>
    changePassword.mutate(passwords, {
      onSuccess: () => {
        dialogProps.onDismiss();
        showToast('Password saved');
      },
    }),
  );

  return (
    <FormDialog
      {...dialogProps}
      control={control}
      username={email ?? undefined}
      error={changePassword.error}
      action={{ label: 'Save password', isBusy: changePassword.isPending, onPress: submitForm }}
    >
      {requiresCurrentPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out and ask for a sign-in link."
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
    </FormDialog>
  );
}
