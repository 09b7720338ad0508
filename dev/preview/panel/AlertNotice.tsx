import type { ReactElement } from 'react';

import { Button, Column, Notice, Row } from '@/components/common';
import { useFlightRuntime } from '@/hooks/activeFlight/useFlightClient';
import type { Alert } from '@/services/notifications/types';

interface AlertNoticeProps {
  alert: Alert;
}

/** Stands in for a system notification. "Open" is a press on the notification itself. */
export default function AlertNotice({
  alert: { id, title, body, canAcknowledge },
}: AlertNoticeProps): ReactElement {
  const runtime = useFlightRuntime();
  return (
    <Row>
      <Column flex={1}>
        <Notice tone="warning" icon="bell-ring" title={title}>
          {body}
        </Notice>
      </Column>
      <Button variant="tonal" label="Open" onPress={() => runtime.handleAlertPress(id)} />
      {canAcknowledge && (
        <Button
          variant="tonal"
          label="Acknowledge"
          onPress={() => runtime.handleAcknowledgement(id)}
        />
      )}
    </Row>
  );
}
