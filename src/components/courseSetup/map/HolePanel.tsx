import { type CourseProblem, type HoleDraft, suggestPar } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  IconButton,
  IconCircle,
  ListRow,
  Notice,
  SectionHeading,
  SegmentedChoice,
  Text,
} from '@/components/common';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { useServices } from '@/hooks/common/useServices';
import { spacing } from '@/theme';
import { formatDistance, formatDuration, joinDetails } from '@/utils';

import { formatCoordinates } from '../courseWording';
import { calculateTotals } from '../holes/holeTotals';
import ProblemNotice from '../problems/ProblemNotice';
import { type HoleShape, TARGET_APPEARANCES } from './holeShapes';
import type { MapEditor } from './useMapEditor';

interface HolePanelProps {
  editor: MapEditor;
  hole: HoleDraft;
  problems: CourseProblem[];
}

const PAR_OPTIONS = [3, 4, 5].map((value) => ({ value, label: `Par ${value}` }));

function describeShape({
  type,
  points: [point],
  defaultDescription,
}: HoleShape): string | undefined {
  return type === 'point' && point ? formatCoordinates(point) : defaultDescription;
}

export default function HolePanel({ editor, hole, problems }: HolePanelProps): ReactElement {
  const canDraw = useServices().browser !== null;
  const unit = useDistanceUnit();
  const { lengthMeters, parTimeMin } = calculateTotals([hole]);
  const suggestedPar = hole.par === null ? suggestPar(hole) : null;
  // The toolbar already asks for missing values while a hole is being placed.
  const isPlacing = editor.target !== null && !editor.isTargetChosen;
  const holeProblems = problems.filter(
    ({ holeNumber, code }) =>
      holeNumber === hole.number && !(isPlacing && code === 'missing_value'),
  );

  return (
    <>
      <Column gap="sm" style={styles.summary}>
        <SectionHeading
          title={`Hole ${hole.number}`}
          trailing={
            <Text variant="labelMedium" color="onSurfaceVariant">
              {joinDetails(
                lengthMeters > 0 && formatDistance(lengthMeters, unit),
                parTimeMin > 0 && formatDuration(parTimeMin),
              )}
            </Text>
          }
        />
        <SegmentedChoice
          label={`Par of hole ${hole.number}`}
          options={PAR_OPTIONS}
          value={hole.par}
          onChange={editor.setPar}
        />
        {suggestedPar !== null && (
          <Text variant="bodySmall" tone="warning">
            Its length suggests par {suggestedPar}. Check your scorecard.
          </Text>
        )}
        <ProblemNotice problems={holeProblems} />
      </Column>
      {editor.shapes.map((shape) => {
        const { icon, tone } = TARGET_APPEARANCES[shape.part.kind];
        return (
          <ListRow
            key={shape.id}
            title={shape.label}
            subtitle={
              shape === editor.selectedShape && shape.type === 'point'
                ? 'Drag it on the map'
                : describeShape(shape)
            }
            leading={<IconCircle icon={icon} tone={tone} />}
            hasDivider
            isSelected={shape === editor.selectedShape}
            onPress={canDraw ? () => editor.selectShape(shape.id) : undefined}
            actions={
              shape.isRemovable ? (
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove ${shape.label}`}
                  onPress={() => editor.setShapePoints(shape.id, [])}
                />
              ) : undefined
            }
          />
        );
      })}
      {editor.shapes.length > 0 && (
        <Button
          label="Place this hole again"
          icon="restore"
          variant="text"
          onPress={editor.clearHole}
          style={styles.note}
        />
      )}
      {!canDraw && (
        <Notice tone="neutral" icon="laptop" style={styles.note}>
          To draw greens, fairways and hazards, open Course setup on a computer.
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingTop: 0 },
  note: { margin: spacing.lg, marginTop: spacing.xs },
});
