import { getMaxPenalties, MAX_PENALTIES, MAX_STROKES, type ScoreChanges } from '@fairpace/domain';
import { upperFirst } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  type ChoiceOption,
  Column,
  Row,
  SegmentedChoice,
  Text,
} from '@/components/common';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';

import type { PlayerScore } from '../playerColumns';
import { describeStrokes, FAIRWAY_APPEARANCES, getRecordedFairway } from '../scoreWording';
import { listCountOptions } from './countOptions';

interface ScoreDetailsProps {
  player: PlayerScore;
  isDisabled: boolean;
  onChange: (changes: ScoreChanges) => void;
  onClear: () => void;
  /** Offered in place of Clear. */
  onUndo?: () => void;
}

interface DetailChoiceProps<Value> {
  label: string;
  options: ChoiceOption<Value>[];
  value: Value | null;
  isDisabled: boolean;
  onChange: (value: Value | null) => void;
}

const FAIRWAY_OPTIONS = (['left', 'hit', 'right'] as const).map((value) => ({
  value,
  ...FAIRWAY_APPEARANCES[value],
}));

function DetailRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      <Text
        variant="labelMedium"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
      <Column flex={1}>{children}</Column>
    </Row>
  );
}

/** A second tap on the chosen option makes the value unrecorded again. */
function DetailChoice<Value>({ onChange, ...props }: DetailChoiceProps<Value>): ReactElement {
  return (
    <DetailRow label={props.label}>
      <SegmentedChoice
        {...props}
        onChange={(value) => onChange(value === props.value ? null : value)}
      />
    </DetailRow>
  );
}

/** The optional part of one player's score, under that player's name. */
export default function ScoreDetails({
  player: { label, score },
  isDisabled,
  onChange,
  onClear,
  onUndo,
}: ScoreDetailsProps): ReactElement {
  const { colors } = useAppTheme();
  const { status, strokes, putts, penalties } = score;
  const fairway = getRecordedFairway(score);
  const isBlank =
    status === 'unscored' && [putts, penalties, fairway].every((value) => value === null);
  const holedStrokes = status === 'holed' ? strokes : null;

  return (
    <View
      role="group"
      aria-label={`Details: ${label}`}
      style={[
        styles.panel,
        { backgroundColor: colors.background, borderColor: colors.outlineVariant },
      ]}
    >
      <Row>
        <Row flex={1} aria-live="polite">
          <Chip label={label} tone="ok" icon="account" style={styles.name} />
          <Text variant="titleSmall" numberOfLines={1} style={styles.name}>
            {upperFirst(describeStrokes(score))}
          </Text>
        </Row>
        {onUndo ? (
          <Button label="Undo" icon="undo" variant="text" onPress={onUndo} style={styles.clear} />
        ) : (
          <Button
            label="Clear"
            variant="text"
            isDisabled={isDisabled || isBlank}
            onPress={onClear}
            style={styles.clear}
          />
        )}
      </Row>
      <Column gap="sm">
        {score.fairway === 'na' ? (
          <DetailRow label="Fairway">
            <Text color="onSurfaceVariant" align="center">
              Not counted on a par 3
            </Text>
          </DetailRow>
        ) : (
          <DetailChoice
            label="Fairway"
            options={FAIRWAY_OPTIONS}
            value={fairway}
            isDisabled={isDisabled}
            onChange={(value) => onChange({ fairway: value })}
          />
        )}
        <DetailChoice
          label="Putts"
          options={listCountOptions(
            putts,
            MAX_STROKES,
            (holedStrokes ?? MAX_STROKES) - (penalties ?? 0),
          )}
          value={putts}
          isDisabled={isDisabled || status === 'picked_up' || status === 'skipped'}
          onChange={(value) => onChange({ putts: value })}
        />
        <DetailChoice
          label="Penalties"
          options={listCountOptions(
            penalties,
            MAX_PENALTIES,
            getMaxPenalties(holedStrokes ?? MAX_STROKES, putts),
          )}
          value={penalties}
          isDisabled={isDisabled}
          onChange={(value) => onChange({ penalties: value })}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  name: { flexShrink: 1 },
  clear: { marginRight: -spacing.md },
  // The height of a choice with its border, so that the sheet is as tall on a par 3.
  row: { minHeight: MIN_TOUCH_SIZE + 2 },
  label: { width: 68 },
});
