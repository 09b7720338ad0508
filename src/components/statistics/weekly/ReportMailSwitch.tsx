import type { ReactElement } from 'react';

import { Card, useActionRunner } from '@/components/common';
import { SwitchRow } from '@/components/forms';
import { useReportSubscription, useSetReportSubscription } from '@/hooks/statistics/useReports';

export default function ReportMailSwitch(): ReactElement {
  const runAction = useActionRunner();
  const subscription = useReportSubscription().data;
  const { mutateAsync, isPending } = useSetReportSubscription();

  return (
    <Card>
      <SwitchRow
        label="E-mail me this report"
        hint="Every Monday morning, after a week with play. It names no golfer."
        value={subscription?.isSubscribed ?? false}
        isDisabled={!subscription || isPending}
        onChange={(isSubscribed) => runAction({ sendRequest: () => mutateAsync(isSubscribed) })}
      />
    </Card>
  );
}
