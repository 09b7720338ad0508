import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { TeeSheetGroup } from '@/api/generated';
import {
  Button,
  Card,
  Chip,
  Column,
  IconButton,
  Row,
  Text,
  useBreakpoint,
} from '@/components/common';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { formatHoursMinutes, joinDetails } from '@/utils';

import { getGroupStatus } from '../groupStatus';
import type { SheetDay } from '../sheetDay';
import { describeRound, formatPlayers, formatTeeTime } from '../sheetWording';
import type { GroupActions } from '../useGroupActions';
import ClearanceNotice from './ClearanceNotice';
import GroupCode from './GroupCode';

interface StarterPanelProps {
  day: SheetDay;
  group: TeeSheetGroup;
  actions: GroupActions;
  isBusy: boolean;
  /** Set while the panel shows another group than the next one. */
  onClose: (() => void) | undefined;
}

export default function StarterPanel({
  day,
  group,
  actions,
  isBusy,
  onClose,
}: StarterPanelProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const { players, usesCarts, parTimeMinutes } = group;
  const mainAction = actions.teeOff || actions.restore || actions.open;
  const otherActions = compact([actions.edit, actions.noShow || actions.cancel]);
  const roundText = describeRound(day, group);

  return (
    <Card isFlush style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Row justify="space-between" align="flex-end">
          <Column>
            {onClose ? (
              <Row>
                <Chip {...getGroupStatus(day, group)} />
              </Row>
            ) : (
              <Text variant="overline" color="onSurfaceVariant" headingLevel={2}>
                {day.isToday ? 'Next off' : 'First off'}
              </Text>
            )}
            <Text variant="displayMedium" maxFontSizeMultiplier={1}>
              {formatTeeTime(group)}
            </Text>
          </Column>
          <Column align="flex-end" style={styles.summary}>
            {onClose && (
              <IconButton
                icon="close"
                label="Back to next off"
                onPress={onClose}
                style={styles.close}
              />
            )}
            <Chip
              label={joinDetails(
                `${players.length} ${usesCarts ? 'in carts' : 'walking'}`,
                formatHoursMinutes(parTimeMinutes),
              )}
            />
          </Column>
        </Row>
        <Column>
          <Text variant="bodyLarge">{formatPlayers(group)}</Text>
          {roundText !== '' && <Text color="onSurfaceVariant">{roundText}</Text>}
        </Column>
        {!onClose && day.isToday && <ClearanceNotice day={day} group={group} />}
        {group.absence === null && <GroupCode group={group} size={isCompact ? 128 : 176} />}
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        <Row>
          {mainAction && <Button {...mainAction} isBusy={isBusy} style={styles.button} />}
          {actions.swap && (
            <IconButton
              {...actions.swap}
              icon="swap-vertical"
              variant="outlined"
              isDisabled={isBusy}
            />
          )}
        </Row>
        <Row>
          {otherActions.map(({ label, onPress }) => (
            <Button
              key={label}
              variant="outlined"
              label={label}
              isDisabled={isBusy}
              onPress={onPress}
              style={styles.button}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { padding: spacing.lg, paddingBottom: 0, gap: spacing.sm },
  summary: { flexShrink: 1, paddingBottom: spacing.lg },
  close: { marginTop: -MIN_TOUCH_SIZE / 4, marginRight: -spacing.md },
  actions: { padding: spacing.lg, paddingTop: spacing.sm },
  button: { flex: 1 },
});
