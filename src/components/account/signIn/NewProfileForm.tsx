import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { getErrorCode } from '@/api/errors';
import type { Profile } from '@/api/generated';
import { Button } from '@/components/common';
import { FormError } from '@/components/forms';

import ProfileFields from '../ProfileFields';
import { profileSchema } from '../profileSchema';
import type { Redemption } from './redemption';

interface NewProfileFormProps {
  redemption: Redemption;
  submitLabel: string;
  onSubmit: (profile: Profile) => void;
}

/** Completes the account of an address that an e-mailed link or code has proved. */
export default function NewProfileForm({
  redemption,
  submitLabel,
  onSubmit,
}: NewProfileFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: '', handicap: null },
  });
  const submitForm = form.handleSubmit((profile) => onSubmit(profile));
  const { error, isPending } = redemption;

  return (
    <FormProvider {...form}>
      <ProfileFields onSubmit={submitForm} />
      {getErrorCode(error) !== 'profile_required' && <FormError error={error} />}
      <Button size="large" label={submitLabel} isBusy={isPending} onPress={submitForm} />
    </FormProvider>
  );
}
