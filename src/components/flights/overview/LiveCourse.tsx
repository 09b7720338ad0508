import { type ReactElement, useDeferredValue } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Course, LiveFlights } from '@/api/generated';
import { useBreakpoint } from '@/components/common';
import GoNextCard from '@/components/duty/GoNextCard';
import { listMarshalTargets } from '@/components/duty/marshalTargets';
import { CourseMap } from '@/components/map';
import { useDutyMarkers } from '@/hooks/duty/useDutyMarkers';
import { useLinkedHoles } from '@/hooks/pace/useLinkedHoles';
import { useStaffScope } from '@/hooks/staff/useStaffScope';
import type { StaffStackParamList } from '@/navigation/staff/types';

import DelayPanel from '../delays/DelayPanel';
import SectionRow from '../delays/SectionRow';
import { summarizeSections } from '../delays/sectionSummaries';
import { describeInferredGroup, toEstimatedMarker } from '../delays/untrackedGroups';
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
  showsDelaySections,
  showsInferredGroups,
} from '../list/flightFilters';
import FlightList from '../list/FlightList';
import FlightListHeader from '../list/FlightListHeader';
import { isLiveDataOutdated } from '../liveDataAge';
import { usePaceClock } from '../usePaceClock';
import { findActiveSuspension } from './activeSuspension';
import { calculateCourseTotals } from './courseTotals';
import OverviewPanes from './OverviewPanes';
import ResumePlayButton from './ResumePlayButton';
import SummaryTiles from './SummaryTiles';
import SuspensionNotice from './SuspensionNotice';
import { useOverviewSelection } from './useOverviewSelection';

type OverviewParams = NonNullable<StaffStackParamList['CourseOverview']>;

export interface LiveCourseProps {
  course: Course;
  live: LiveFlights;
  params: OverviewParams;
  onChangeParams: (params: OverviewParams) => void;
  onOpenFlight: (flightId: string) => void;
  onAddGroup: () => void;
}

export default function LiveCourse({
  course,
  live,
  params,
  onChangeParams,
  onOpenFlight,
  onAddGroup,
}: LiveCourseProps): ReactElement {
  const breakpoint = useBreakpoint();
  const now = usePaceClock(live);
  const isOutdated = isLiveDataOutdated(live, now);
  const summaries = summarizeFlights(live, now);
  const filter = getFlightFilter(params.filter);
  const { courses } = useStaffScope();
  const { holes, scenery } = useLinkedHoles(course, live.courseIds);
  const sections = summarizeSections(live);
  const inferredGroups = showsInferredGroups(filter)
    ? live.inferredGroups.map((group) => describeInferredGroup(group, live.utcOffsetMinutes))
    : [];
  const { subjectId, openSubject, openGroup, closeSubject, closePanel } = useOverviewSelection({
    live,
    flightId: params.flightId,
    onOpenFlight,
    onCloseFlight: () => onChangeParams({ flightId: undefined }),
  });
  const selectedId = params.flightId ?? inferredGroups.find(({ id }) => id === subjectId)?.id;
  const targets = listMarshalTargets(summaries, sections, live);
  const [nextTarget] = targets;
  const dutyMarkers = useDutyMarkers(course.clubId);
  // Mounting the panel within the click would block the main thread for over 100 ms.
  const panelFlightId = useDeferredValue(params.flightId);
  const selectedSummary = summaries.find(({ flight }) => flight.id === panelFlightId);
  const suspension = findActiveSuspension(live);
  const isCompact = breakpoint === 'compact';
  const showsMapOnly = params.view === 'map';

  const selectFilter = useLatestCallback(({ key }: FlightFilter) =>
    onChangeParams({ filter: key }),
  );
  const openNextTarget = useLatestCallback(() => {
    if (nextTarget) (nextTarget.summary ? openGroup : openSubject)(nextTarget.id);
  });
  const showDelays = useLatestCallback(() => {
    const hasSeveral = targets.length > 1;
    if (hasSeveral) onChangeParams({ filter: NEEDS_MARSHAL_FILTER.key, view: undefined });
    // Without the panel, opening one would hide the list of the others.
    if (!hasSeveral || breakpoint === 'expanded') openNextTarget();
  });

  const delayPanel = subjectId !== undefined && (
    <DelayPanel
      subjectId={subjectId}
      sections={sections}
      live={live}
      onOpenFlight={openGroup}
      onClose={closeSubject}
    />
  );
  const sectionRows =
    showsDelaySections(filter) && sections.length > 0 ? (
      <>
        {sections.map((section) => (
          <SectionRow
            key={section.id}
            section={section}
            isSelected={section.id === subjectId}
            onPress={openSubject}
          />
        ))}
      </>
    ) : undefined;

  return (
    <>
      {suspension && (
        <SuspensionNotice
          courseId={course.id}
          suspension={suspension}
          onFlightPress={onOpenFlight}
        />
      )}
      {!(isCompact && (suspension || showsMapOnly || nextTarget)) && (
        <SummaryTiles
          {...calculateCourseTotals(summaries, sections, course, live)}
          isOutdated={isOutdated}
          onNeedsMarshalPress={showDelays}
        />
      )}
      <OverviewPanes
        showsMapOnly={showsMapOnly}
        listHeader={
          <FlightListHeader
            flightCounts={FLIGHT_FILTERS.map(
              ({ selectFlights }) => selectFlights(summaries).length,
            )}
            activeFilter={filter}
            onSelect={selectFilter}
          />
        }
        list={
          <FlightList
            key={filter.key}
            summaries={filter.selectFlights(summaries)}
            inferredGroups={inferredGroups}
            header={sectionRows}
            selectedFlightId={selectedId}
            onFlightPress={openGroup}
            empty={
              <EmptyFlightList
                isOutdated={isOutdated}
                isFiltered={filter.key !== undefined}
                onClearFilter={() => onChangeParams({ filter: undefined })}
                onAddGroup={onAddGroup}
              />
            }
          />
        }
        map={
          <CourseMap
            // The camera fits the holes of the linked courses once they have loaded.
            key={holes.length}
            courseId={course.id}
            {...dutyMarkers}
            holes={holes}
            scenery={scenery}
            attribution={course.attribution}
            flights={[
              ...toMapFlights(selectMappedFlights(summaries, filter)),
              ...inferredGroups.map(toEstimatedMarker),
            ]}
            delaySections={sections.map(({ holeIds }) => ({
              holeNumbers: holes
                .filter(({ id }) => holeIds.includes(id))
                .map(({ number }) => number),
            }))}
            selectedFlightId={selectedId}
            onFlightPress={openGroup}
          />
        }
        panel={
          delayPanel ||
          (selectedSummary && (
            <FlightPanel
              key={selectedSummary.flight.id}
              detail={createFlightDetail(selectedSummary.flight, live, courses, now)}
              onOpenFlight={onOpenFlight}
              onClose={closePanel}
            />
          ))
        }
      />
      {breakpoint !== 'expanded' && delayPanel}
      {isCompact && suspension && (
        <ResumePlayButton courseId={course.id} suspensionId={suspension.id} />
      )}
      {/* With the notice of outdated data, a small phone has no room for both card and map. */}
      {isCompact && !suspension && nextTarget && !(isOutdated && showsMapOnly) && (
        <GoNextCard
          key={nextTarget.id}
          target={nextTarget}
          targetCount={targets.length}
          isOutdated={isOutdated}
          suspensions={live.suspensions}
          onOpen={openNextTarget}
        />
      )}
    </>
  );
}
