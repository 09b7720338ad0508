import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type ButtonProps, Row, useActionRunner } from '@/components/common';
import DispatchButton from '@/components/duty/DispatchButton';
import LogVisitButton from '@/components/duty/LogVisitButton';
import { useSendFlightCommand } from '@/hooks/flights/useFlightCorrections';
import { useSendSkipRequest } from '@/hooks/messages/useFlightMessages';
import { spacing } from '@/theme';
import { formatHoleName } from '@/utils/holeName';

import SeenControls from '../delays/SeenControls';
import { toUntrackedGroup } from '../delays/untrackedGroups';
import type { FlightDetail } from './flightDetail';

interface FlightActionsProps {
  detail: FlightDetail;
  onSkipRequested?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Dispatch, Log a visit, and the action that moves this flight on. */
export default function FlightActions({
  detail,
  onSkipRequested,
  style,
}: FlightActionsProps): ReactElement | null {
  const { flight, isEnded, isMarshalDispatched } = detail;
  const runAction = useActionRunner();
  const skipRequest = useSendSkipRequest(flight.id);
  const command = useSendFlightCommand(flight.id);
  if (isEnded) return null;

  function startClock(): void {
    runAction({ sendRequest: () => command.mutateAsync({ type: 'tee_off' }) });
  }

  function requestSkip(): void {
    runAction({
      confirmation: {
        title: `Ask the flight to skip ${formatHoleName(flight.currentHoleLabel)}?`,
        message:
          'If the golfers accept, they move on, and anyone without a score gets net double bogey.',
        confirmLabel: 'Send request',
      },
      sendRequest: () => {
        onSkipRequested?.();
        return skipRequest.mutateAsync(flight.currentHole);
      },
    });
  }

  function renderAdvanceControl(): ReactElement {
    const untrackedGroup = toUntrackedGroup(flight, detail.label);
    if (untrackedGroup) return <SeenControls group={untrackedGroup} />;
    const button: ButtonProps =
      flight.status === 'waiting'
        ? { label: 'Start the clock', isBusy: command.isPending, onPress: startClock }
        : {
            label: 'Ask to skip',
            accessibilityLabel: 'Ask to skip hole',
            isBusy: skipRequest.isPending,
            onPress: requestSkip,
          };
    return <Button {...button} variant="outlined" style={styles.button} />;
  }

  return (
    <Row wrap gap="xs" style={style}>
      <DispatchButton
        flightId={flight.id}
        position={flight.estimate?.position ?? flight.lastFix}
        isDispatched={isMarshalDispatched}
        style={styles.dispatch}
        buttonStyle={styles.button}
      />
      {detail.isOnCourse && (
        <LogVisitButton
          flightId={flight.id}
          flightLabel={detail.label}
          variant="tonal"
          style={styles.button}
        />
      )}
      {renderAdvanceControl()}
    </Row>
  );
}

const styles = StyleSheet.create({
  dispatch: { flexGrow: 1 },
  // Narrow enough for three buttons in one row of the overview's panel.
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
