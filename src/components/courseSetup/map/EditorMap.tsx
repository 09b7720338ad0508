import { findHoleAtPoint, findMissingPoint, type LatLng } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CourseMap } from '@/components/map';
import MapButton from '@/components/map/MapButton';
import { useServices } from '@/hooks/common/useServices';
import { spacing } from '@/theme';

import { TARGET_APPEARANCES } from './holeShapes';
import type { MapEditor } from './useMapEditor';

interface EditorMapProps {
  editor: MapEditor;
}

export default function EditorMap({ editor }: EditorMapProps): ReactElement {
  const { browser } = useServices();
  const { course, hole, target } = editor;
  const drawingType = target && TARGET_APPEARANCES[target.kind].type;

  function handlePress(point: LatLng): void {
    if (drawingType === 'point') editor.setTargetPoints([point]);
    else if (!hole) editor.selectHole(findHoleAtPoint(course.holes, point)?.number ?? null);
  }

  return (
    <>
      <CourseMap
        courseId={String(editor.cameraVersion)}
        holes={course.holes}
        scenery={course.scenery}
        unassignedShapes={course.unassignedShapes}
        isNorthUp
        centre={course.centre}
        attribution={course.attribution}
        showsPins
        // The camera stays where it is while one hole after another is placed.
        selectedHoleNumber={hole && !findMissingPoint(hole) ? hole.number : null}
        onPress={handlePress}
        editor={
          browser && (
            <browser.ShapeEditor
              shapes={editor.shapes}
              selectedId={editor.selectedShape?.id ?? null}
              drawingType={drawingType}
              onSelect={editor.selectShape}
              onChange={editor.setShapePoints}
              onDraw={editor.setTargetPoints}
              onCancel={() => editor.chooseTarget(null)}
            />
          )
        }
      />
      {/* While an outline is drawn, Undo would be taken for its last corner. */}
      {editor.canUndo && (drawingType === null || drawingType === 'point') && (
        <View style={styles.undo}>
          <MapButton icon="undo" label="Undo" isRepeatable onPress={editor.undoEdit} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undo: { position: 'absolute', top: spacing.md, right: spacing.md },
});
