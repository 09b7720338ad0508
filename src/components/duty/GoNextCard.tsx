import type { Suspension } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Chip, Column, Icon, Row, Text } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useNearbyStaff } from '@/hooks/duty/useNearbyStaff';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils';

import LastVisitNotice from './LastVisitNotice';
import LogVisitButton from './LogVisitButton';
import type { MarshalTarget } from './marshalTargets';

interface GoNextCardProps {
  target: MarshalTarget;
  targetCount: number;
  isOutdated: boolean;
  suspensions: readonly Suspension[];
  onOpen: () => void;
}

/** The phone's form of "Needs a marshal": the one place to go now. */
export default function GoNextCard({
  target,
  targetCount,
  isOutdated,
  suspensions,
  onOpen,
}: GoNextCardProps): ReactElement {
  const { id: ownId } = useCurrentUser();
  const distanceText = useNearbyStaff(target.position).find(
    ({ userId }) => userId === ownId,
  )?.distanceText;
  const { summary } = target;

  return (
    <Card style={styles.card}>
      <Column>
        <Row justify="space-between">
          <Text variant="overline" color="onSurfaceVariant">
            {joinDetails(
              isOutdated ? 'At the last update' : 'Go next',
              targetCount > 1 && `1 of ${targetCount}`,
            )}
          </Text>
          {Boolean(distanceText) && (
            <Row gap="xs">
              <Icon name="navigation-variant" size={14} />
              <Text variant="bodySmall" color="onSurfaceVariant">
                {distanceText}
              </Text>
            </Row>
          )}
        </Row>
        <Row wrap justify="space-between" rowGap={0}>
          <Text variant="headlineMedium" headingLevel={2}>
            {target.title}
          </Text>
          {summary && <Chip tone="behind" icon="alert" label="Slow play" />}
        </Row>
        <Text numberOfLines={2}>{target.description}</Text>
      </Column>
      {summary && <LastVisitNotice summary={summary} suspensions={suspensions} />}
      {summary ? (
        <Row wrap>
          <Button
            variant="outlined"
            label={summary.flight.hasPhone ? 'Message' : 'Open'}
            icon={summary.flight.hasPhone ? 'message-text-outline' : undefined}
            onPress={onOpen}
            style={styles.button}
          />
          <LogVisitButton
            icon="clipboard-check-outline"
            flightId={target.id}
            flightLabel={summary.label}
            style={styles.button}
          />
        </Row>
      ) : (
        <Button label="Which group do you see?" onPress={onOpen} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
