import { CODE_LENGTH, codeField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/common';
import { CodeField } from '@/components/forms';
import { AuthLayout } from '@/components/layout';

interface CodeStepProps {
  onSubmit: (code: string) => void;
  onBack: () => void;
}

const codeSchema = z.object({ code: codeField });

export default function CodeStep({ onSubmit, onBack }: CodeStepProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const submitCode = handleSubmit(({ code }) => onSubmit(code));

  return (
    <AuthLayout
      title="Play with a code"
      description={`Scan the starter's QR code or the first-tee poster with your camera, or type the ${CODE_LENGTH} characters beside it.`}
      hasTallContent
      onBack={onBack}
    >
      <CodeField
        control={control}
        name="code"
        label="Code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => submitCode()}
      />
      <Button size="large" label="Find my tee time" onPress={submitCode} />
    </AuthLayout>
  );
}
