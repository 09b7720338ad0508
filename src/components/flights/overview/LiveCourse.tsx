import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Course, LiveFlights } from '@/api/generated';
import { Row, SegmentedChoice, useBreakpoint } from '@/components/common';
import { CourseMap } from '@/components/map';
import type { StaffStackParamList } from '@/navigation/staff/types';

import { createFlightDetail } from '../detail/flightDetail';
import FlightPanel from '../detail/FlightPanel';
import { summarizeFlights, toMapFlights } from '../flightSummaries';
import EmptyFlightList from '../list/EmptyFlightList';
import {
  FLIGHT_FILTERS,
  type FlightFilter,
  getFlightFilter,
  NEEDS_MARSHAL_FILTER,
  selectMappedFlights,
} from '../list/flightFilters';
import FlightList from '../list/FlightList';
import FlightListHeader from '../list/FlightListHeader';
import { usePaceClock } from '../usePaceClock';
import { findActiveSuspension } from './activeSuspension';
import { calculateCourseTotals } from './courseTotals';
import NeedsMarshalButton from './NeedsMarshalButton';
import OverviewPanes from './OverviewPanes';
import ResumePlayButton from './ResumePlayButton';
import SummaryTiles from './SummaryTiles';
import SuspensionNotice from './SuspensionNotice';

type OverviewParams = NonNullable<StaffStackParamList['CourseOverview']>;

export interface LiveCourseProps {
  course: Course;
  live: LiveFlights;
  params: OverviewParams;
  /** Shown at the bottom on a phone. */
  courseActions: ReactNode;
  onChangeParams: (params: OverviewParams) => void;
  onOpenFlight: (flightId: string) => void;
  onAddGroup: () => void;
}

const VIEW_OPTIONS = [
  { value: false, label: 'List', icon: 'format-list-bulleted' },
  { value: true, label: 'Map', icon: 'map-outline' },
] as const;

export default function LiveCourse({
  course,
  live,
  params,
  courseActions,
  onChangeParams,
  onOpenFlight,
  onAddGroup,
}: LiveCourseProps): ReactElement {
  const breakpoint = useBreakpoint();
  const now = usePaceClock(live);
  const summaries = summarizeFlights(live, now);
  const filter = getFlightFilter(params.filter);
  const slowFlights = NEEDS_MARSHAL_FILTER.selectFlights(summaries);
  // Mounting the panel within the click would block the main thread for over 100 ms.
  const panelFlightId = useDeferredValue(params.flightId);
  const selectedSummary = summaries.find(({ flight }) => flight.id === panelFlightId);
  const suspension = findActiveSuspension(live);
  const isCompact = breakpoint === 'compact';
  const showsMapOnly = params.view === 'map';

  const selectFilter = useLatestCallback(({ key }: FlightFilter) =>
    onChangeParams({ filter: key }),
  );
  const closePanel = useLatestCallback(() => onChangeParams({ flightId: undefined }));
  const showSlowFlights = useLatestCallback(() => {
    const [firstFlight, ...otherFlights] = slowFlights;
    // Without the panel, opening a flight would hide the list of the others.
    if (otherFlights.length > 0)
      onChangeParams({ filter: NEEDS_MARSHAL_FILTER.key, view: undefined });
    if (firstFlight && (otherFlights.length === 0 || breakpoint === 'expanded'))
      onOpenFlight(firstFlight.flight.id);
  });

  return (
    <>
      {suspension && (
        <SuspensionNotice
          courseId={course.id}
          suspension={suspension}
          utcOffsetMinutes={live.utcOffsetMinutes}
          onFlightPress={onOpenFlight}
        />
      )}
      {!(isCompact && (suspension || showsMapOnly)) && (
        <SummaryTiles
          {...calculateCourseTotals(summaries, course, live.suspensions)}
          onNeedsMarshalPress={showSlowFlights}
        />
      )}
      <OverviewPanes
        showsMapOnly={showsMapOnly}
        listHeader={
          summaries.length > 0 && (
            <FlightListHeader
              flightCounts={FLIGHT_FILTERS.map(
                ({ selectFlights }) => selectFlights(summaries).length,
              )}
              activeFilter={filter}
              onSelect={selectFilter}
            />
          )
        }
        list={
          <FlightList
            key={filter.key}
            summaries={filter.selectFlights(summaries)}
            selectedFlightId={params.flightId}
            onFlightPress={onOpenFlight}
            empty={
              <EmptyFlightList
                isFiltered={filter.key !== undefined}
                onClearFilter={() => onChangeParams({ filter: undefined })}
                onAddGroup={onAddGroup}
              />
            }
          />
        }
        map={
          <CourseMap
            courseId={course.id}
            holes={course.holes}
            scenery={course.scenery}
            attribution={course.attribution}
            flights={toMapFlights(selectMappedFlights(summaries, filter))}
            selectedFlightId={params.flightId}
            onFlightPress={onOpenFlight}
          />
        }
        panel={
          selectedSummary && (
            <FlightPanel
              key={selectedSummary.flight.id}
              detail={createFlightDetail(selectedSummary.flight, live, course.holeCount, now)}
              onOpenFlight={onOpenFlight}
              onClose={closePanel}
            />
          )
        }
      />
      {isCompact && (
        <>
          {suspension ? (
            <ResumePlayButton courseId={course.id} suspensionId={suspension.id} />
          ) : (
            <NeedsMarshalButton slowFlights={slowFlights} onPress={showSlowFlights} />
          )}
          <Row>
            <SegmentedChoice
              label="View"
              options={VIEW_OPTIONS}
              value={showsMapOnly}
              onChange={(showsMap) => onChangeParams({ view: showsMap ? 'map' : undefined })}
              style={styles.viewChoice}
            />
            {courseActions}
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewChoice: { flex: 1 },
});
