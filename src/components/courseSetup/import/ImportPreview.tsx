import type { CourseDraft } from '@fairpace/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportedCourse } from '@/api/generated';
import {
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  Notice,
  Row,
  Text,
  useBreakpoint,
} from '@/components/common';
import { CourseMap, CourseThumbnail } from '@/components/map';
import { radii } from '@/theme';
import { joinDetails } from '@/utils';

import { calculateTotals } from '../holes/holeTotals';

interface ImportPreviewProps {
  fileName: string;
  courses: ImportedCourse[];
  selected: ImportedCourse;
  replacementWarnings: string[];
  /** Options for the selected course. */
  children: ReactNode;
  onSelect: (index: number) => void;
  onChooseFile: () => void;
}

const THUMBNAIL_SIZE = 48;

function describeCourse({ holes, holeCount }: CourseDraft): string {
  const foundCount = holes.filter(({ tee }) => tee).length;
  if (foundCount === 0) return `${holeCount} holes for you to number`;
  const { par } = calculateTotals(holes);
  return joinDetails(
    foundCount < holeCount ? `${foundCount} of ${holeCount} holes` : `${holeCount} holes`,
    holes.every((hole) => hole.par) && `Par ${par}`,
  );
}

export default function ImportPreview({
  fileName,
  courses,
  selected,
  replacementWarnings,
  children,
  onSelect,
  onChooseFile,
}: ImportPreviewProps): ReactElement {
  const mapHeight = useBreakpoint() === 'compact' ? 280 : 380;
  const { course } = selected;
  const warnings = [...replacementWarnings, ...selected.warnings];
  const warningNotices =
    warnings.length > 0 ? (
      warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))
    ) : (
      <Notice tone="ok">The file was read without warnings.</Notice>
    );
  const hasChoice = courses.length > 1;

  return (
    <Row wrap gap="lg" align="flex-start">
      <Column gap="md" style={styles.choices}>
        <Card isFlush>
          {courses.map((imported, index) => (
            <ListRow
              key={index}
              title={imported.course.name}
              subtitle={describeCourse(imported.course)}
              leading={
                <CourseThumbnail
                  holes={imported.course.holes}
                  width={THUMBNAIL_SIZE}
                  height={THUMBNAIL_SIZE}
                />
              }
              trailing={
                hasChoice && (
                  <Icon name={imported === selected ? 'radiobox-marked' : 'radiobox-blank'} />
                )
              }
              hasDivider={index > 0}
              isSelected={imported === selected}
              onPress={hasChoice ? () => onSelect(index) : undefined}
            />
          ))}
        </Card>
        {!hasChoice && warningNotices}
        <Row>
          <Icon name="file-outline" />
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.fileName}
          >
            {fileName}
          </Text>
          <Button label="Change file" variant="text" onPress={onChooseFile} />
        </Row>
      </Column>
      <Column gap="md" style={styles.preview}>
        {children}
        <View style={[styles.map, { height: mapHeight }]}>
          <CourseMap
            courseId={String(courses.indexOf(selected))}
            holes={course.holes}
            scenery={course.scenery}
            unassignedShapes={course.unassignedShapes}
            centre={course.centre}
            attribution={course.attribution}
          />
        </View>
        {hasChoice && warningNotices}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  fileName: { flex: 1 },
  preview: { flexGrow: 5, flexShrink: 1, flexBasis: 400 },
  map: { borderRadius: radii.card, overflow: 'hidden' },
});
