import type { Hole, LatLng } from '@fairpace/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Chip,
  Column,
  IconButton,
  Row,
  Text,
  useLayoutWidth,
} from '@/components/common';
import PositionButton from '@/components/location/PositionButton';
import GreenMap from '@/components/map/GreenMap';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { formatHoleTitle } from '@/utils';
import { formatHoleName } from '@/utils/holeName';

import { describeFlag } from './flagWording';
import { useFlagEditor } from './useFlagEditor';

interface GreenCardProps {
  hole: Hole;
  date: string;
  isClosed: boolean;
  /** `hole` has a temporary green. */
  isTemporary: boolean;
  savedFlag: LatLng | null;
}

export const GREEN_MAP_HEIGHT = 176;

function GreenCard({ hole, date, isClosed, isTemporary, savedFlag }: GreenCardProps): ReactElement {
  const unit = useDistanceUnit();
  const { width, onLayout } = useLayoutWidth();
  const { flag, savingMessage, errorMessage, setFlag, retrySave } = useFlagEditor(
    hole,
    date,
    savedFlag,
  );
  const description = flag ? describeFlag(hole, flag, unit) : 'No flag yet';

  return (
    <Card style={styles.card}>
      <View onLayout={onLayout} style={styles.map}>
        <GreenMap
          hole={hole}
          flag={flag}
          width={width}
          height={GREEN_MAP_HEIGHT}
          onPress={setFlag}
        />
        {(isClosed || isTemporary) && (
          <Chip
            label={isClosed ? 'Closed' : 'Temporary green'}
            tone="warning"
            isSolid
            style={styles.condition}
          />
        )}
      </View>
      <Row style={styles.details}>
        <Column flex={1}>
          <Row align="baseline">
            <Text variant="titleLarge" headingLevel={2}>
              {formatHoleTitle(hole.label)}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              Par {hole.par}
            </Text>
          </Row>
          <Text
            aria-live="polite"
            variant="bodySmall"
            color="onSurfaceVariant"
            tone={errorMessage ? 'behind' : undefined}
          >
            {errorMessage ?? savingMessage ?? description}
          </Text>
        </Column>
        {flag && (
          <IconButton
            icon="flag-remove-outline"
            label={`Clear the flag of ${formatHoleName(hole.label)}`}
            onPress={() => setFlag(null)}
          />
        )}
      </Row>
      {retrySave && (
        <Button variant="outlined" icon="refresh" label="Try again" onPress={retrySave} />
      )}
      <PositionButton
        variant="tonal"
        accessibilityLabel={`Use my position for ${formatHoleName(hole.label)}`}
        onPosition={setFlag}
      />
    </Card>
  );
}

export default memo(GreenCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.sm, gap: spacing.sm },
  map: { overflow: 'hidden' },
  condition: { position: 'absolute', top: spacing.sm, left: spacing.sm, pointerEvents: 'none' },
  details: { minHeight: MIN_TOUCH_SIZE, gap: 0, paddingLeft: spacing.sm },
});
