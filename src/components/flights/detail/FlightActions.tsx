import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { FlightCommandRequest } from '@/api/generated';
import { Button, type ButtonProps, Row, useActionRunner } from '@/components/common';
import { useSendFlightCommand } from '@/hooks/useFlightCorrections';
import { useSendSkipRequest } from '@/hooks/useFlightMessages';
import { useDispatchMarshal } from '@/hooks/useInterventions';
import { spacing } from '@/theme';

import type { FlightDetail } from './flightDetail';

interface FlightActionsProps {
  detail: FlightDetail;
  onSkipRequested?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Dispatch, and the action that moves this flight on. */
export default function FlightActions({
  detail,
  onSkipRequested,
  style,
}: FlightActionsProps): ReactElement | null {
  const { flight, plannedHoleNumbers, isEnded, isMarshalDispatched } = detail;
  const runAction = useActionRunner();
  const dispatch = useDispatchMarshal(flight.id);
  const skipRequest = useSendSkipRequest(flight.id);
  const command = useSendFlightCommand(flight.id);
  if (isEnded) return null;

  function createCommandButton(label: string, request: FlightCommandRequest): ButtonProps {
    return {
      label,
      isBusy: command.isPending,
      onPress: () => runAction({ sendRequest: () => command.mutateAsync(request) }),
    };
  }

  function requestSkip(): void {
    runAction({
      confirmation: {
        title: `Ask the flight to skip hole ${flight.currentHole}?`,
        message:
          'If the golfers accept, they move on, and anyone without a score gets net double bogey.',
        confirmLabel: 'Send request',
      },
      sendRequest: () =>
        skipRequest.mutateAsync(flight.currentHole, { onSuccess: onSkipRequested }),
    });
  }

  function getAdvanceButton(): ButtonProps {
    if (flight.status === 'waiting')
      return createCommandButton('Start the clock', { type: 'tee_off' });
    if (flight.hasPhone)
      return { label: 'Ask to skip hole', isBusy: skipRequest.isPending, onPress: requestSkip };
    const holeNumber = plannedHoleNumbers[plannedHoleNumbers.indexOf(flight.currentHole) + 1];
    return holeNumber === undefined
      ? createCommandButton('Mark as finished', { type: 'finish' })
      : createCommandButton(`Move to hole ${holeNumber}`, { type: 'set_hole', holeNumber });
  }

  return (
    <Row wrap style={style}>
      <Button
        label={isMarshalDispatched ? 'Dispatched' : 'Dispatch'}
        icon={isMarshalDispatched ? 'check' : 'golf-cart'}
        variant="tonal"
        isBusy={dispatch.isPending}
        onPress={() => runAction({ sendRequest: dispatch.mutateAsync })}
        style={styles.button}
      />
      <Button {...getAdvanceButton()} variant="outlined" style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
