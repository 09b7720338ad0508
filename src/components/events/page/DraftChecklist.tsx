import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDetail } from '@/api/generated';
import { Illustration, type IllustrationName } from '@/components/brand';
import {
  Button,
  type ButtonProps,
  Card,
  CardScrollView,
  Chip,
  Column,
  Row,
  Text,
  TileGrid,
  useBreakpoint,
} from '@/components/common';
import { formatCount } from '@/utils';

import MissingGenderNotice from '../participants/MissingGenderNotice';
import type { EventTab } from '../types';
import { useGoLiveAction } from './useGoLiveAction';

interface DraftChecklistProps {
  event: EventDetail;
  sponsorCount: number;
  onOpenTab: (tab: EventTab) => void;
}

interface Step {
  title: string;
  message: string;
  illustration: IllustrationName;
  /** What the step has produced, or false while it is not done. */
  result: string | false;
  isOptional?: boolean;
  action: ButtonProps;
}

export default function DraftChecklist({
  event,
  sponsorCount,
  onOpenTab,
}: DraftChecklistProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const goLiveAction = useGoLiveAction(event);
  const steps: Step[] = [
    {
      title: 'Enter the field',
      message: 'Import your start list from a CSV or Excel file, or add players by hand.',
      illustration: 'people',
      result: event.participantCount > 0 && formatCount(event.participantCount, 'participant'),
      action: { label: 'Open participants', onPress: () => onOpenTab('participants') },
    },
    {
      title: 'Draw the flights',
      message:
        'From one tee, two tees or as a shotgun. Then print the start sheet and flight cards.',
      illustration: 'scorecard',
      result: event.flightCount > 0 && formatCount(event.flightCount, 'flight'),
      action: { label: 'Open flights', onPress: () => onOpenTab('flights') },
    },
    {
      title: 'Add sponsors',
      message: "Their logos appear on the leaderboard, or on a hole in the golfers' app.",
      illustration: 'flag',
      result: sponsorCount > 0 && formatCount(sponsorCount, 'sponsor'),
      isOptional: true,
      action: { label: 'Open sponsors', onPress: () => onOpenTab('sponsors') },
    },
    {
      title: 'Let golfers join',
      message: 'Once you go live, this page shows the leaderboard and every flight on the course.',
      illustration: 'trophy',
      result: false,
      action: goLiveAction,
    },
  ];
  const nextStep = steps.find(({ result, isOptional }) => !result && !isOptional);

  return (
    <CardScrollView>
      <MissingGenderNotice event={event} />
      <TileGrid minTileWidth={230}>
        {steps.map((step, index) => (
          <Card key={step.title} isSelected={step === nextStep} style={styles.fill}>
            <Row justify="space-between" style={styles.header}>
              <Text variant="overline" color="onSurfaceVariant">
                Step {index + 1}
              </Text>
              {step.result ? (
                <Chip label={step.result} tone="ok" icon="check" />
              ) : (
                step.isOptional && <Chip label="Optional" />
              )}
            </Row>
            {!isCompact && (
              <Column align="center">
                <Illustration name={step.illustration} />
              </Column>
            )}
            <Column gap="xs" style={styles.fill}>
              <Text variant="headlineSmall" headingLevel={2}>
                {step.title}
              </Text>
              <Text color="onSurfaceVariant">{step.message}</Text>
            </Column>
            <Button {...step.action} variant={step === nextStep ? 'primary' : 'outlined'} />
          </Card>
        ))}
      </TileGrid>
    </CardScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: { minHeight: 28 },
});
