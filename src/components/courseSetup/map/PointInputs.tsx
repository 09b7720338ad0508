import { findCourseLocation, type LatLng, parseCoordinates } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { OutlinedInput } from '@/components/forms';
import PositionButton from '@/components/location/PositionButton';

import type { MapEditor } from './useMapEditor';

interface PointInputsProps {
  editor: MapEditor;
  onPositionMarked: () => void;
}

/** The ways to set a point besides the map. The field keeps the focus for the next point. */
export default function PointInputs({ editor, onPositionMarked }: PointInputsProps): ReactElement {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function setPoint(point: LatLng): boolean {
    if (!editor.setTargetPoints([point])) return false;
    changeText('');
    editor.fitCamera();
    return true;
  }

  function submitText(): void {
    const { course, target } = editor;
    // A centre that was entered swapped must not make its own correction look swapped.
    const centre = target?.kind === 'centre' ? null : course.centre;
    const { point, message } = parseCoordinates(text, findCourseLocation({ ...course, centre }));
    if (point) setPoint(point);
    else setErrorMessage(message);
  }

  return (
    <>
      <PositionButton
        // A search that is still running must not set a target that was chosen after it began.
        key={JSON.stringify([editor.hole?.number, editor.target])}
        style={styles.input}
        onPosition={(position) => {
          if (setPoint(position)) onPositionMarked();
        }}
      />
      <OutlinedInput
        label="Coordinates"
        isLabelHidden
        placeholder="Latitude, longitude"
        value={text}
        errorMessage={errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        button={{ icon: 'arrow-right', label: 'Use these coordinates', onPress: submitText }}
        style={styles.input}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: 260 },
});
