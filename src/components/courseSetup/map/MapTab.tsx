import type { CourseProblem } from '@fairpace/domain';
import type { ReactElement } from 'react';

import CoursePanel from './CoursePanel';
import EditorMap from './EditorMap';
import HolePanel from './HolePanel';
import HolePicker from './HolePicker';
import MapPanes from './MapPanes';
import MapToolbar from './MapToolbar';
import type { MapEditor } from './useMapEditor';

interface MapTabProps {
  editor: MapEditor;
  problems: CourseProblem[];
  onOpenHoles: () => void;
  /** Called after "Use my position" has set a point. */
  onPositionMarked: () => void;
}

export default function MapTab({
  editor,
  problems,
  onOpenHoles,
  onPositionMarked,
}: MapTabProps): ReactElement {
  const { hole } = editor;

  return (
    <MapPanes
      toolbar={<MapToolbar editor={editor} onPositionMarked={onPositionMarked} />}
      map={<EditorMap editor={editor} />}
      panel={
        <>
          <HolePicker editor={editor} problems={problems} />
          {hole ? (
            <HolePanel editor={editor} hole={hole} problems={problems} />
          ) : (
            <CoursePanel editor={editor} problems={problems} onOpenHoles={onOpenHoles} />
          )}
        </>
      }
    />
  );
}
