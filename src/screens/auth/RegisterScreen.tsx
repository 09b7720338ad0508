import { emailField, GUEST_NAME, MIN_PASSWORD_LENGTH, passwordField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import ProfileFields from '@/components/account/ProfileFields';
import { profileSchema } from '@/components/account/profileSchema';
import TextLink from '@/components/account/TextLink';
import { Button } from '@/components/common';
import { EmailField, Form, FormError, PasswordField } from '@/components/forms';
import { AuthLayout } from '@/components/layout';
import { useOptionalUser } from '@/hooks/account/useSession';
import { useRegisterUser } from '@/hooks/account/useSignIn';
import { useUnsavedChangesGuard } from '@/hooks/common/useUnsavedChangesGuard';
import type { RootScreenProps } from '@/navigation/types';

const registrationSchema = profileSchema.extend({ email: emailField, password: passwordField });

export default function RegisterScreen({
  route,
  navigation,
}: RootScreenProps<'Register'>): ReactElement {
  const registerUser = useRegisterUser();
  const guest = useOptionalUser();
  const displayName = guest && guest.displayName !== GUEST_NAME ? guest.displayName : '';
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      email: route.params.email,
      password: '',
      displayName,
      handicap: guest?.handicap ?? null,
    },
  });
  const submitForm = form.handleSubmit((registration) => registerUser.mutate(registration));
  useUnsavedChangesGuard(
    form.formState.isDirty && !registerUser.isPending && !registerUser.isSuccess,
  );

  return (
    <AuthLayout title="Create an account" hasTallContent onBack={navigation.goBack}>
      <Form onSubmit={submitForm}>
        <EmailField
          control={form.control}
          name="email"
          label="E-mail"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          autoComplete="new-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <FormProvider {...form}>
          <ProfileFields onSubmit={submitForm} />
        </FormProvider>
      </Form>
      <FormError error={registerUser.error} />
      <Button
        size="large"
        label="Create account"
        isBusy={registerUser.isPending}
        onPress={submitForm}
      />
      <TextLink
        prefix="What we keep and why:"
        label="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </AuthLayout>
  );
}
