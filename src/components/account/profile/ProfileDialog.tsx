import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { useToast } from '@/components/common';
import { FormDialog, useEditForm } from '@/components/forms';
import { useUpdateProfile } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useSession';

import ProfileFields from '../ProfileFields';
import { profileSchema } from '../profileSchema';

interface ProfileDialogProps {
  onDismiss: () => void;
}

export default function ProfileDialog({ onDismiss }: ProfileDialogProps): ReactElement {
  const { displayName, handicap } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const showToast = useToast();
  const form = useEditForm({
    resolver: zodResolver(profileSchema),
    values: { displayName, handicap },
  });

  const submitForm = form.handleSubmit((profile) =>
    updateProfile.mutate(profile, {
      onSuccess: () => {
        onDismiss();
        showToast('Profile saved');
      },
    }),
  );

  return (
    <FormDialog
      title="Name and handicap"
      description="A new handicap applies from your next round."
      control={form.control}
      error={updateProfile.error}
      onDismiss={onDismiss}
      action={{ label: 'Save', isBusy: updateProfile.isPending, onPress: submitForm }}
    >
      <FormProvider {...form}>
        <ProfileFields onSubmit={submitForm} />
      </FormProvider>
    </FormDialog>
  );
}
