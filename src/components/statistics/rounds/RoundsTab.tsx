import type { ReactElement } from 'react';

import { QueryView, Row, SegmentedChoice } from '@/components/common';
import { HOLE_COUNT_OPTIONS } from '@/components/forms';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { useRoundStatistics, type RoundLength } from '@/hooks/statistics/useStatistics';

import CardPair from '../CardPair';
import ChartsSkeleton from '../ChartsSkeleton';
import RoundTiles from '../RoundTiles';
import type { StatisticsTabProps } from '../tabs';
import DistributionCard from './DistributionCard';
import InterventionsCard from './InterventionsCard';
import LateStartsCard from './LateStartsCard';
import TrendCard from './TrendCard';

interface RoundsTabProps extends StatisticsTabProps {
  holeCount: RoundLength;
  onChangeHoleCount: (holeCount: RoundLength) => void;
}

export default function RoundsTab({
  range,
  empty,
  holeCount,
  onChangeHoleCount,
}: RoundsTabProps): ReactElement {
  const course = useStaffCourse();
  const query = useRoundStatistics(range, holeCount);
  return (
    <>
      {course.holeCount === 18 && (
        <Row>
          <SegmentedChoice
            label="Length of the round"
            options={HOLE_COUNT_OPTIONS}
            value={holeCount}
            onChange={onChangeHoleCount}
          />
        </Row>
      )}
      <QueryView
        query={query}
        skeleton={<ChartsSkeleton />}
        isEmpty={({ total, lateStarts }) => total.flightCount + lateStarts.total.flightCount === 0}
        empty={empty}
      >
        {(rounds) => (
          <>
            <RoundTiles rounds={rounds} />
            <CardPair>
              <DistributionCard rounds={rounds} />
              <TrendCard rounds={rounds} />
            </CardPair>
            <CardPair>
              <LateStartsCard lateStarts={rounds.lateStarts} />
              <InterventionsCard effects={rounds.interventions} />
            </CardPair>
          </>
        )}
      </QueryView>
    </>
  );
}
