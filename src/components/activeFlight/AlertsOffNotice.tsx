import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice, useActionRunner } from '@/components/common';
import { useAlertAccess } from '@/hooks/alerts/useAlertAccess';

interface AlertsOffNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while notifications are enabled. */
export default function AlertsOffNotice({ style }: AlertsOffNoticeProps): ReactElement | null {
  const { isEnabled, enableAlerts } = useAlertAccess();
  const runAction = useActionRunner();
  if (isEnabled) return null;

  return (
    <Notice
      tone="warning"
      icon="bell-off"
      action={{ label: 'Turn on', onPress: () => runAction({ sendRequest: enableAlerts }) }}
      style={style}
    >
      Notifications are off, so a locked phone stays silent.
    </Notice>
  );
}
