import { emailField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { useToast } from '@/components/common';
import { EmailField, FormDialog, PasswordField } from '@/components/forms';
import { useChangeEmail } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useSession';

interface EmailDialogProps {
  onDismiss: () => void;
}

export default function EmailDialog({ onDismiss }: EmailDialogProps): ReactElement {
  const { email, isEmailVerified, hasPassword } = useCurrentUser();
  const changeEmail = useChangeEmail();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        email: emailField.refine((value) => value !== email, 'This is your current address'),
        currentPassword: z.string().min(hasPassword ? 1 : 0, 'Enter your password'),
      }),
    ),
    defaultValues: { email: email ?? '', currentPassword: '' },
  });

  const submitForm = handleSubmit((request) =>
    changeEmail.mutate(request, {
      onSuccess: () => {
        onDismiss();
        showToast(`Open the link that we sent to ${request.email}`);
      },
    }),
  );

  return (
    <FormDialog
      title="Change e-mail address"
      description={
        isEmailVerified
          ? 'Your address changes once you open the link that we send to the new one.'
          : 'We send a new confirmation link to the corrected address.'
      }
      control={control}
      error={changeEmail.error}
      onDismiss={onDismiss}
      action={{ label: 'Change address', isBusy: changeEmail.isPending, onPress: submitForm }}
    >
      <EmailField control={control} name="email" label="New e-mail" />
      {hasPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label="Password"
          onSubmitEditing={() => submitForm()}
        />
      )}
    </FormDialog>
  );
}
