import { setStringAsync } from 'expo-clipboard';
import { memo, type ReactElement } from 'react';

import type { DayFlight, DayReview } from '@/api/generated';
import {
  Button,
  Chip,
  Column,
  Icon,
  IconButton,
  LabelledFigure,
  Row,
  Text,
  useActionRunner,
} from '@/components/common';
import { formatFlightLabel } from '@/components/flights/flightWording';
import {
  formatClockTime,
  formatDelta,
  formatHoursMinutes,
  formatNumber,
  formatTeeName,
  joinDetails,
  MISSING_VALUE,
} from '@/utils';

import {
  describeFinding,
  describeFlightDelay,
  listStaffActions,
  writeGolferAnswer,
} from './dayWording';

interface FlightExplanationProps {
  flight: DayFlight;
  day: DayReview;
  onSelectFlight: (flightId: string) => void;
  onOpenFlight: (flightId: string) => void;
}

function listFigures({ roundMinutes, explanation }: DayFlight): [string, string][] {
  if (!explanation) return [];
  return [
    ['Round', roundMinutes === null ? MISSING_VALUE : formatHoursMinutes(roundMinutes)],
    ['Against par time', formatDelta(explanation.deltaMin)],
    ['Waited, min', formatNumber(explanation.waitMinutes)],
  ];
}

function FlightExplanation({
  flight,
  day,
  onSelectFlight,
  onOpenFlight,
}: FlightExplanationProps): ReactElement {
  const runAction = useActionRunner();
  const finding = describeFinding(flight);
  const index = day.flights.indexOf(flight);

  function renderStepButton(step: -1 | 1): ReactElement {
    const other = day.flights[index + step];
    return (
      <IconButton
        icon={step < 0 ? 'chevron-left' : 'chevron-right'}
        label={step < 0 ? 'Previous group' : 'Next group'}
        isRepeatable
        isDisabled={!other}
        onPress={() => other && onSelectFlight(other.id)}
      />
    );
  }

  function copyAnswer(): void {
    runAction({
      sendRequest: () => setStringAsync(writeGolferAnswer(flight, day)),
      successMessage: 'Answer copied. It names no other flight.',
    });
  }

  return (
    <Column role="region" aria-label="Flight explanation" gap="md">
      <Row gap="xs">
        <Column flex={1} aria-live="polite">
          <Row wrap rowGap={0}>
            <Text variant="headlineSmall" headingLevel={2}>
              {formatFlightLabel(flight, day, day.flights)} flight
            </Text>
            {finding && <Chip {...finding} />}
          </Row>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {joinDetails(
              flight.shotgunLabel !== null && formatClockTime(flight.teeTime, day),
              formatTeeName(flight.startHoleLabel),
              flight.playerNames.join(', '),
            )}
          </Text>
        </Column>
        {renderStepButton(-1)}
        {renderStepButton(1)}
      </Row>
      {flight.explanation && (
        <Row wrap gap="xl">
          {listFigures(flight).map(([label, value]) => (
            <LabelledFigure key={label} label={label} value={value} />
          ))}
        </Row>
      )}
      <Text>{describeFlightDelay(flight, day)}</Text>
      {listStaffActions(flight, day).map((text) => (
        <Row key={text} align="flex-start">
          <Icon name="golf-cart" size={16} />
          <Column flex={1}>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
      <Column gap="xs">
        <Button
          variant="outlined"
          icon="content-copy"
          label="Copy an answer for the golfer"
          onPress={copyAnswer}
        />
        <Button
          variant="text"
          label="Hole times and messages"
          onPress={() => onOpenFlight(flight.id)}
        />
      </Column>
    </Column>
  );
}

export default memo(FlightExplanation);
