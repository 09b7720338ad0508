import { type CourseProblem, findMissingPoint, type HoleDraft } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  FilterChip,
  Icon,
  SectionHeading,
  Text,
  Touchable,
  useBreakpoint,
} from '@/components/common';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import type { MapEditor } from './useMapEditor';

interface HolePickerProps {
  editor: MapEditor;
  problems: CourseProblem[];
}

const STATUSES = {
  ready: { description: 'ready', tone: 'ok', icon: 'check-bold' },
  incomplete: { description: 'needs attention', tone: 'warning', icon: 'alert' },
  unplaced: { description: 'not on the map yet', tone: 'neutral', icon: null },
} as const;

function getHoleStatus(hole: HoleDraft, problems: CourseProblem[]): keyof typeof STATUSES {
  if (findMissingPoint(hole)) return 'unplaced';
  return problems.some(({ holeNumber }) => holeNumber === hole.number) ? 'incomplete' : 'ready';
}

export default function HolePicker({ editor, problems }: HolePickerProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const columnStyle = useBreakpoint() === 'medium' ? styles.nineColumns : styles.sixColumns;
  const { holes } = editor.course;
  const readyCount = holes.filter((hole) => getHoleStatus(hole, problems) === 'ready').length;

  return (
    <Column gap="md" style={styles.picker}>
      <SectionHeading
        title="Holes"
        subtitle={`${readyCount} of ${holes.length} ready`}
        trailing={
          <FilterChip
            label="Whole course"
            isSelected={!editor.hole}
            onPress={editor.showWholeCourse}
          />
        }
      />
      <View style={styles.grid}>
        {holes.map((hole) => {
          const { description, tone, icon } = STATUSES[getHoleStatus(hole, problems)];
          const isSelected = hole === editor.hole;
          const color = isSelected ? colors.onPrimary : tones[tone].text;
          const backgroundColor = isSelected ? colors.primary : tones[tone].tint;
          return (
            <Touchable
              key={hole.number}
              aria-label={`Hole ${hole.number}, ${description}`}
              isCurrent={isSelected}
              style={[styles.cell, columnStyle]}
              onPress={() => editor.selectHole(hole.number)}
            >
              <View style={[styles.tile, { backgroundColor }]}>
                <Text variant="titleLarge" style={{ color }}>
                  {hole.number}
                </Text>
                <View style={styles.badge}>
                  {icon && <Icon name={icon} size={11} color={color} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { padding: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { minHeight: MIN_TOUCH_SIZE, padding: 2, borderRadius: radii.field },
  sixColumns: { width: '16.66%' },
  nineColumns: { width: '11.11%' },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.chip },
  badge: { position: 'absolute', top: 3, right: 3 },
});
