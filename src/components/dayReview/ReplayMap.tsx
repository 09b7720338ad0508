import type { Timestamp } from '@fairpace/domain';
import { memo, type ReactElement } from 'react';

import type { Course, DayReview } from '@/api/generated';
import { CourseMap } from '@/components/map';
import { useDayTracks } from '@/hooks/pace/useDayReview';

import { listReplayMarkers } from './replayMarkers';

interface ReplayMapProps {
  course: Course;
  holes: Course['holes'];
  scenery: Course['scenery'];
  day: DayReview;
  time: Timestamp;
  selectedFlightId: string | undefined;
  onSelectFlight: (flightId: string) => void;
}

/** The hole logs position the flights until the fixes have loaded, and when they fail to. */
function ReplayMap({
  course,
  holes,
  scenery,
  day,
  time,
  selectedFlightId,
  onSelectFlight,
}: ReplayMapProps): ReactElement {
  const tracks = useDayTracks(course.id, day.date).data ?? [];

  return (
    <CourseMap
      courseId={course.id}
      holes={holes}
      scenery={scenery}
      attribution={course.attribution}
      flights={listReplayMarkers(day, tracks, holes, time)}
      selectedFlightId={selectedFlightId}
      onFlightPress={onSelectFlight}
    />
  );
}

export default memo(ReplayMap);
