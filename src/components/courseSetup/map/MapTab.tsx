import type { CourseProblem } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, Row, useBreakpoint } from '@/components/common';

import CoursePanel from './CoursePanel';
import EditorMap from './EditorMap';
import HolePanel from './HolePanel';
import HolePicker from './HolePicker';
import MapToolbar from './MapToolbar';
import type { MapEditor } from './useMapEditor';

interface MapTabProps {
  editor: MapEditor;
  problems: CourseProblem[];
  onOpenHoles: () => void;
  /** Called after "Use my position" has set a point. */
  onPositionMarked?: () => void;
}

export default function MapTab({
  editor,
  problems,
  onOpenHoles,
  onPositionMarked,
}: MapTabProps): ReactElement {
  const breakpoint = useBreakpoint();
  const { hole } = editor;

  const map = (
    <>
      <MapToolbar editor={editor} onPositionMarked={onPositionMarked} />
      <View style={styles[breakpoint]}>
        <EditorMap editor={editor} />
      </View>
    </>
  );
  const panel = (
    <>
      <HolePicker editor={editor} problems={problems} />
      {hole ? (
        <HolePanel editor={editor} hole={hole} problems={problems} />
      ) : (
        <CoursePanel editor={editor} problems={problems} onOpenHoles={onOpenHoles} />
      )}
    </>
  );

  if (breakpoint !== 'expanded') {
    return (
      <>
        <Card isFlush>{map}</Card>
        <Card isFlush>{panel}</Card>
      </>
    );
  }
  return (
    <Row flex={1} gap="md" align="stretch">
      <Card isFlush style={styles.panel}>
        <ScrollView>{panel}</ScrollView>
      </Card>
      <Card isFlush style={styles.expanded}>
        {map}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { width: 336 },
  compact: { height: 320 },
  medium: { height: 520 },
  expanded: { flex: 1 },
});
