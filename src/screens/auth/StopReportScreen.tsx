import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import InvalidLinkView from '@/components/account/signIn/InvalidLinkView';
import { Button, Notice } from '@/components/common';
import { FormError } from '@/components/forms';
import { AuthLayout } from '@/components/layout';
import { useLinkToken } from '@/hooks/navigation/useLinks';
import { useCancelReportSubscription } from '@/hooks/statistics/useReports';
import type { RootScreenProps } from '@/navigation/types';

/** It waits for a press, because mail scanners open links. */
export default function StopReportScreen({ route }: RootScreenProps<'StopReport'>): ReactElement {
  const token = useLinkToken(route.params);
  const { mutate, isPending, isSuccess, error } = useCancelReportSubscription();

  if (!token || getErrorCode(error) === 'invalid_input')
    return (
      <InvalidLinkView advice="You can also switch the e-mail off under Statistics, Weekly report." />
    );
  if (isSuccess) {
    return (
      <AuthLayout title="Switched off">
        <Notice tone="ok">
          You will get no more weekly reports for this course. Statistics, Weekly report switches
          them on again.
        </Notice>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Stop the weekly report?"
      description="The report stays available in the console."
    >
      <FormError error={error} />
      <Button
        size="large"
        label="Switch the e-mail off"
        isBusy={isPending}
        onPress={() => mutate(token)}
      />
    </AuthLayout>
  );
}
