import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { LoginRequest } from '@/api/generated';
import { Button } from '@/components/common';
import { EmailField, Form, FormError, PasswordField } from '@/components/forms';
import { useSendMagicLink, useSignIn } from '@/hooks/account/useSignIn';

interface SignInFormProps {
  form: UseFormReturn<LoginRequest>;
  onLinkSent: (email: string) => void;
}

export default function SignInForm({ form, onLinkSent }: SignInFormProps): ReactElement {
  const signIn = useSignIn();
  const sendLink = useSendMagicLink();

  const submitPassword = form.handleSubmit((credentials) => {
    sendLink.reset();
    signIn.mutate(credentials);
  });

  async function requestLink(): Promise<void> {
    signIn.reset();
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    sendLink.mutate(email, { onSuccess: () => onLinkSent(email) });
  }

  return (
    <Form onSubmit={submitPassword}>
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
        enterKeyHint="go"
        onSubmitEditing={() => submitPassword()}
      />
      <FormError error={signIn.error ?? sendLink.error} />
      <Button size="large" label="Sign in" isBusy={signIn.isPending} onPress={submitPassword} />
      <Button
        size="large"
        variant="outlined"
        icon="email-outline"
        label="E-mail me a sign-in link"
        isBusy={sendLink.isPending}
        onPress={requestLink}
      />
    </Form>
  );
}
