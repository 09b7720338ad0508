import { codeField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button, Strong, Text, useHardwareBack, useToast } from '@/components/common';
import { CodeField, FormError } from '@/components/forms';
import { AuthLayout } from '@/components/layout';
import { useRedeemMagicCode, useSendMagicLink } from '@/hooks/account/useSignIn';

import NewProfileStep from './NewProfileStep';
import { isProfileRequired } from './redemption';

interface EmailCodeStepProps {
  email: string;
  onBack: () => void;
}

const codeSchema = z.object({ code: codeField });

export default function EmailCodeStep({ email, onBack }: EmailCodeStepProps): ReactElement {
  const redeemCode = useRedeemMagicCode();
  const sendLink = useSendMagicLink();
  const showToast = useToast();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  useHardwareBack(onBack, useIsFocused());

  const submitCode = handleSubmit(({ code }) => {
    sendLink.reset();
    redeemCode.mutate({ email, code });
  });

  function resendLink(): void {
    redeemCode.reset();
    sendLink.mutate(email, { onSuccess: () => showToast('We sent you a new e-mail') });
  }

  if (isProfileRequired(redeemCode)) {
    return (
      <NewProfileStep
        redemption={redeemCode}
        onSubmit={(profile) => redeemCode.mutate({ email, code: getValues('code'), profile })}
        onBack={onBack}
      />
    );
  }
  return (
    <AuthLayout title="Check your e-mail" onBack={onBack}>
      <Text color="onSurfaceVariant">
        Open the link that we sent to <Strong>{email}</Strong>, or type its code here. It works
        once, for 15 minutes.
      </Text>
      <CodeField
        control={control}
        name="code"
        label="Code"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => submitCode()}
      />
      <FormError error={redeemCode.error ?? sendLink.error} />
      <Button size="large" label="Sign in" isBusy={redeemCode.isPending} onPress={submitCode} />
      <Button
        variant="text"
        label="Send a new e-mail"
        isBusy={sendLink.isPending}
        onPress={resendLink}
      />
    </AuthLayout>
  );
}
