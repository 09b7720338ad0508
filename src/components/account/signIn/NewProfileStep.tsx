import type { ComponentProps, ReactElement } from 'react';

import { AuthLayout } from '@/components/layout';

import NewProfileForm from './NewProfileForm';

interface NewProfileStepProps extends Omit<ComponentProps<typeof NewProfileForm>, 'submitLabel'> {
  onBack: () => void;
}

export default function NewProfileStep({
  onBack,
  ...formProps
}: NewProfileStepProps): ReactElement {
  return (
    <AuthLayout
      title="Welcome to Fairpace"
      description="This address is new here. Tell us who to put on the scorecard."
      onBack={onBack}
    >
      <NewProfileForm submitLabel="Create account" {...formProps} />
    </AuthLayout>
  );
}
