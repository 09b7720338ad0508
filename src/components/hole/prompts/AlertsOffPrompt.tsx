import type { ReactElement } from 'react';

import { useActionRunner } from '@/components/common';
import { useAlertAccess } from '@/hooks/alerts/useAlertAccess';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useFlightClient, useFlightState } from '@/hooks/activeFlight/useFlightClient';

import PromptCard, { type PromptContent } from './PromptCard';

const PROMPT: PromptContent = {
  icon: 'bell-off',
  title: 'Notifications are off',
  message: 'With the phone in your pocket, you will not hear when play is suspended for lightning.',
};

/** Renders nothing while notifications are enabled, or after "Not now". */
export default function AlertsOffPrompt(): ReactElement | null {
  const { isEnabled, enableAlerts } = useAlertAccess();
  const runAction = useActionRunner();
  const { store } = useFlightClient();
  const flightId = useActiveFlight().flight.id;
  const isDismissed = useFlightState(({ silentFlightId }) => silentFlightId === flightId);
  if (isEnabled || isDismissed) return null;

  return (
    <PromptCard
      content={PROMPT}
      primaryAction={{ label: 'Turn on', onPress: () => runAction({ sendRequest: enableAlerts }) }}
      secondaryAction={{
        label: 'Not now',
        onPress: () => store.setState({ silentFlightId: flightId }),
      }}
    />
  );
}
