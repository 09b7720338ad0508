import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { StaffAlert } from '@/api/generated';
import { type IconName, useToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { useMarshallingFeed } from '@/hooks/duty/useMarshallingStatus';

import HelpCallNotice from './HelpCallNotice';

interface StaffAlertsProps {
  clubId: string;
  /** The flight whose replies the screen already shows. */
  openFlightId: string | undefined;
  /** Opens the overview of the course, with the flight if one is given. */
  onOpen: (target: Pick<StaffAlert, 'courseId' | 'flightId'>) => void;
}

/** Null where the screen itself shows the alert, so that a sound is enough. */
const TOAST_ICONS: Record<StaffAlert['kind'], IconName | null> = {
  help: null,
  suspension: null,
  dispatch: 'golf-cart',
  reply: 'message-text',
  slow_flight: 'alert-outline',
  delay_section: 'alert-outline',
};

/** Above every staff screen: shows the calls for help, and announces each new alert once. */
export default function StaffAlerts({
  clubId,
  openFlightId,
  onOpen,
}: StaffAlertsProps): ReactElement | null {
  const { feedback } = useServices();
  const showToast = useToast();
  const status = useMarshallingFeed(clubId);
  const alerts = status?.alerts;
  const knownIds = useRef<Set<string>>(null);

  const announceAlert = useEffectEvent((alert: StaffAlert) => {
    feedback.announceMessage();
    const icon = TOAST_ICONS[alert.kind];
    if (icon && !(alert.kind === 'reply' && alert.flightId === openFlightId))
      showToast(`${alert.title}: ${alert.body}`, {
        icon,
        action: { label: 'Open', onPress: () => onOpen(alert) },
      });
  });

  useEffect(() => {
    if (!alerts) return;
    // What is current when the console opens causes no alert.
    const ids = (knownIds.current ??= new Set(alerts.map(({ id }) => id)));
    const newAlert = alerts.find(({ id }) => !ids.has(id));
    for (const { id } of alerts) ids.add(id);
    if (newAlert) announceAlert(newAlert);
  }, [alerts]);

  if (!status?.helpCalls.length) return null;
  return (
    <ScrollView style={styles.calls}>
      {status.helpCalls.map((call) => (
        <HelpCallNotice
          key={call.id}
          clubId={clubId}
          call={call}
          onOpenFlight={() => onOpen(call)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  calls: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
});
