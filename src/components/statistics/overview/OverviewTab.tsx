import type { ReactElement } from 'react';

import { combineQueries, QueryView } from '@/components/common';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import {
  useHoleStatistics,
  useRoundStatistics,
  useTeeIntervalPlans,
} from '@/hooks/statistics/useStatistics';

import CardPair, { CHART_WIDTH_RATIO } from '../CardPair';
import ChartsSkeleton from '../ChartsSkeleton';
import RoundTiles from '../RoundTiles';
import type { StatisticsTabProps } from '../tabs';
import TrackedShareNote from '../TrackedShareNote';
import BottlenecksCard from './BottlenecksCard';
import HeatMapCard from './HeatMapCard';
import HoleTimesCard from './HoleTimesCard';
import PlannerCard from './PlannerCard';

export default function OverviewTab({ range, empty }: StatisticsTabProps): ReactElement {
  const holesQuery = useHoleStatistics(range);
  const roundsQuery = useRoundStatistics(range, useStaffCourse().holeCount);
  const plannerQuery = useTeeIntervalPlans(range);
  const query = combineQueries(holesQuery, combineQueries(roundsQuery, plannerQuery));

  return (
    <QueryView
      query={query}
      skeleton={<ChartsSkeleton widthRatio={CHART_WIDTH_RATIO} />}
      isEmpty={([statistics]) => statistics.flightCount === 0}
      empty={empty}
    >
      {([statistics, [rounds, planner]]) => (
        <>
          <RoundTiles rounds={rounds} />
          <CardPair widthRatio={CHART_WIDTH_RATIO}>
            <HoleTimesCard statistics={statistics} />
            <BottlenecksCard statistics={statistics} />
          </CardPair>
          <CardPair widthRatio={CHART_WIDTH_RATIO}>
            <HeatMapCard statistics={statistics} />
            <PlannerCard planner={planner} />
          </CardPair>
          <TrackedShareNote trackedPercent={statistics.trackedPercent} />
        </>
      )}
    </QueryView>
  );
}
