import type { ReactElement } from 'react';

import type { StartDelay } from '@/api/generated';
import type { FlightScope } from '@/api/liveFlights';
import { Button, Column, Notice, Row, useActionRunner } from '@/components/common';
import { useShortenDelay } from '@/hooks/flights/useStartDelays';
import { formatClockTime, formatCount, joinDetails } from '@/utils';

interface DelayInForceProps {
  scope: FlightScope;
  delay: StartDelay;
}

const SHORTENING_STEP_MINUTES = 10;

export default function DelayInForce({ scope, delay }: DelayInForceProps): ReactElement {
  const runAction = useActionRunner();
  const { mutateAsync, isPending } = useShortenDelay(scope);
  const flightCount = formatCount(delay.flightCount, 'flight');
  const shorterMinutes = delay.minutes - SHORTENING_STEP_MINUTES;

  function shortenDelay(minutes: number, confirmLabel: string, successMessage: string): void {
    runAction({
      confirmation: {
        title: `${confirmLabel}?`,
        message: `${flightCount} will tee off ${delay.minutes - minutes} min earlier, and get an alert with the new time.`,
        confirmLabel,
      },
      sendRequest: () => mutateAsync({ delayId: delay.id, minutes }),
      successMessage,
    });
  }

  return (
    <Column gap="sm">
      <Notice tone="warning" icon="clock-outline" title={`Already delayed by ${delay.minutes} min`}>
        {joinDetails(
          `${delay.authorName} at ${formatClockTime(delay.createdAt, delay.utcOffsetMinutes)}`,
          `${flightCount} waiting`,
        )}
      </Notice>
      {delay.canChange && (
        <Row wrap>
          {shorterMinutes > 0 && (
            <Button
              variant="outlined"
              label={`Shorten to ${shorterMinutes} min`}
              isDisabled={isPending}
              onPress={() => shortenDelay(shorterMinutes, 'Shorten the delay', 'Delay shortened')}
            />
          )}
          <Button
            variant="outlined"
            label="Undo"
            accessibilityLabel={`Undo the ${delay.minutes} min delay`}
            isDisabled={isPending}
            onPress={() => shortenDelay(0, 'Undo the delay', 'Delay undone')}
          />
        </Row>
      )}
    </Column>
  );
}
