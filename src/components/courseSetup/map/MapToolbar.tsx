import { findUnplacedHole, listUnassignedAreas } from '@fairpace/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';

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
  point:
    'Paste coordinates or a map link, or click an aerial picture. A guess gives wrong distances.',
  linestring: 'Click the tee, each bend and the green. Press Enter to finish.',
  polygon: 'Click around its edge, then press Enter. Backspace takes back a corner.',
};
const WALKING_HINT = 'Stand there and use your position, or tap the map.';
const NUMBERING_HINT = 'Click it on the map. The outlines attach themselves.';
const RESHAPING_HINT =
  'Drag a corner, or a small dot to add one. Right-click a corner to remove it.';
const WHOLE_COURSE_PROMPT = {
  title: 'Whole course',
  hint: 'Choose a hole to change its tee, green and hazards.',
};
const NUMBERING_PROMPT = {
  title: 'Number the holes',
  hint: 'Choose each tee, then its green. Blue outlines have no hole yet.',
};

/** Above the map: what to do next, or the tools when nothing is in progress. */
export default function MapToolbar({ editor, onPositionMarked }: MapToolbarProps): ReactElement {
  const { locator } = useServices();
  const { course, hole, target, selectedShape } = editor;
  const closeTool = (): void => editor.chooseTarget(null);
  const hasSpareGreens = listUnassignedAreas(course.unassignedShapes, 'green').length > 0;

  if (target) {
    const isNumbering = hasSpareGreens && !editor.isTargetChosen;
    const { type, icon } = TARGET_APPEARANCES[target.kind];
    const browserHint = isNumbering ? NUMBERING_HINT : DRAWING_HINTS[type];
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
        hint={locator ? WALKING_HINT : browserHint}
        onCancel={editor.isTargetChosen ? closeTool : undefined}
      >
        {isPoint && <PointInputs editor={editor} onPositionMarked={onPositionMarked} />}
      </MapPrompt>
    );
  }
  // A press selects a point and starts its drag, which a change of the toolbar's height would end.
  if (selectedShape && selectedShape.type !== 'point') {
    return (
      <MapPrompt
        icon={TARGET_APPEARANCES[selectedShape.part.kind].icon}
        title={selectedShape.label}
        hint={RESHAPING_HINT}
      >
        <Button label="Done" variant="tonal" onPress={closeTool} style={styles.button} />
      </MapPrompt>
    );
  }
  if (hole) return <ToolPicker teeSets={course.teeSets} onChoose={editor.chooseTarget} />;

  const unplacedHole = findUnplacedHole(course.holes);
  const prompt = unplacedHole && hasSpareGreens ? NUMBERING_PROMPT : WHOLE_COURSE_PROMPT;
  return (
    <MapPrompt icon="map-outline" {...prompt}>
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
