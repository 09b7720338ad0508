import { findUnplacedHole } from '@fairpace/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common';
import { useServices } from '@/hooks/useServices';

import { getTargetLabel, TARGET_APPEARANCES } from './holeShapes';
import MapPrompt from './MapPrompt';
import PointInputs from './PointInputs';
import ToolPicker from './ToolPicker';
import type { MapEditor } from './useMapEditor';

interface MapToolbarProps {
  editor: MapEditor;
  onPositionMarked: () => void;
}

const DRAWING_HINTS = {
  point: 'Click the map, or paste coordinates or a map link.',
  linestring: 'Click the tee, each bend and the green. Press Enter to finish.',
  polygon: 'Click around its edge. Click the first point or press Enter to finish.',
};
const WALKING_HINT = 'Stand there and use your position, or tap the map.';
const RESHAPING_HINT =
  'Drag a corner, or a small dot to add one. Right-click a corner to remove it.';

/** Above the map: what to do next, or the tools when nothing is in progress. */
export default function MapToolbar({ editor, onPositionMarked }: MapToolbarProps): ReactElement {
  const { locator } = useServices();
  const { course, hole, target, selectedShape } = editor;
  const closeTool = (): void => editor.chooseTarget(null);

  if (target) {
    const { type, icon } = TARGET_APPEARANCES[target.kind];
    const isPoint = type === 'point';
    const title = compact([
      isPoint ? 'Place the' : 'Draw the',
      getTargetLabel(target, course.teeSets).toLowerCase(),
      hole && target.kind !== 'centre' && `of hole ${hole.number}`,
    ]).join(' ');
    return (
      <MapPrompt
        icon={icon}
        title={title}
        hint={locator ? WALKING_HINT : DRAWING_HINTS[type]}
        onCancel={editor.isTargetChosen ? closeTool : undefined}
      >
        {isPoint && <PointInputs editor={editor} onPositionMarked={onPositionMarked} />}
      </MapPrompt>
    );
  }
  if (selectedShape) {
    return (
      <MapPrompt
        icon={TARGET_APPEARANCES[selectedShape.part.kind].icon}
        title={selectedShape.label}
        hint={selectedShape.type === 'point' ? 'Drag it to move it.' : RESHAPING_HINT}
      >
        <Button label="Done" variant="tonal" onPress={closeTool} style={styles.button} />
      </MapPrompt>
    );
  }
  if (hole) return <ToolPicker teeSets={course.teeSets} onChoose={editor.chooseTarget} />;

  const unplacedHole = findUnplacedHole(course.holes);
  return (
    <MapPrompt
      icon="map-outline"
      title="Whole course"
      hint="Choose a hole to change its tee, green and hazards."
    >
      {unplacedHole && (
        <Button
          label={`Continue with hole ${unplacedHole.number}`}
          variant="tonal"
          onPress={() => editor.selectHole(unplacedHole.number)}
          style={styles.button}
        />
      )}
    </MapPrompt>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
