import { type ReactElement, useState } from 'react';

import { FilterChip, useActionRunner, useToast } from '@/components/common';
import LocationExplanationDialog from '@/components/location/LocationExplanationDialog';
import { useAlertAccess } from '@/hooks/alerts/useAlertAccess';
import { useDuty } from '@/hooks/duty/useDuty';
import { useLocationAccess } from '@/hooks/location/useLocation';

const END_CONFIRMATION = {
  title: 'End your duty?',
  message: 'This phone stops alerting you and sharing your position.',
  confirmLabel: 'End duty',
  cancelLabel: 'Stay on duty',
};

/** Starts and ends the user's duty. Only the phone app can render it. */
export default function DutySwitch(): ReactElement {
  const { isOnDuty, start, endDuty } = useDuty();
  const { access, requestAccess, openSettings } = useLocationAccess();
  const { isEnabled, requestAlerts, enableAlerts } = useAlertAccess();
  const runAction = useActionRunner();
  const showToast = useToast();
  const [isExplaining, setIsExplaining] = useState(false);

  function showLocationError(): void {
    showToast('Alerts reach a locked phone only with precise location. Turn it on for Fairpace.', {
      isError: true,
      action: { label: 'Open settings', onPress: openSettings },
    });
  }

  async function startDuty(): Promise<void> {
    if ((await requestAccess()) !== 'granted') return showLocationError();
    await start.mutateAsync();
    if (await requestAlerts()) showToast('You are on duty. You can lock your phone.');
    else
      showToast('You are on duty, but notifications are off, so a locked phone stays silent.', {
        isError: true,
        action: { label: 'Turn on', onPress: enableAlerts },
      });
  }

  function handlePress(): void {
    if (start.isPending) return;
    if (isOnDuty) runAction({ confirmation: END_CONFIRMATION, sendRequest: endDuty });
    else if (access === 'undetermined') setIsExplaining(true);
    else runAction({ sendRequest: startDuty });
  }

  function handleAnswer(isAccepted: boolean): void {
    setIsExplaining(false);
    if (isAccepted) runAction({ sendRequest: startDuty });
  }

  const isSilent = !isEnabled || access !== 'granted';
  const dutyAppearance = isSilent
    ? ({ label: 'On duty, silent', icon: 'bell-off', tone: 'warning' } as const)
    : ({ label: 'On duty', icon: 'bell-ring', tone: 'ok' } as const);
  const idleAppearance = {
    label: start.isPending ? 'Starting…' : 'Go on duty',
    icon: 'bell-outline',
  } as const;

  return (
    <>
      <FilterChip
        {...(isOnDuty ? dutyAppearance : idleAppearance)}
        isSelected={isOnDuty}
        onPress={handlePress}
      />
      {isExplaining && <LocationExplanationDialog purpose="duty" onAnswer={handleAnswer} />}
    </>
  );
}
