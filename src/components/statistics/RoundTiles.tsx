import type { ReactElement } from 'react';

import type { RoundStatistics } from '@/api/generated';
import { TileGrid } from '@/components/common';
import { formatDuration, formatHoursMinutes, formatPercent } from '@/utils';

import FigureTile from './FigureTile';
import { describeRoundChange, formatDeltaMinutes } from './wording';

interface RoundTilesProps {
  rounds: RoundStatistics;
}

export default function RoundTiles({ rounds }: RoundTilesProps): ReactElement {
  const { flightCount, meanRoundMinutes, withinParTimePercent, meanWaitMinutes } = rounds.total;
  const messageEffect = rounds.interventions.find(({ type }) => type === 'message');
  const roundChange = describeRoundChange(rounds);
  return (
    <TileGrid>
      <FigureTile
        label="Average round"
        value={meanRoundMinutes}
        formatValue={formatHoursMinutes}
        previousFlightCount={roundChange ? rounds.previousTotal.flightCount : undefined}
        detail={roundChange ?? `for ${rounds.holeCount} holes`}
        flightCount={flightCount}
      />
      <FigureTile
        label="Within par time"
        value={withinParTimePercent}
        formatValue={(percent) => formatPercent(percent / 100)}
        detail="of flights"
        flightCount={flightCount}
      />
      <FigureTile
        label="Waiting"
        value={meanWaitMinutes}
        formatValue={formatDuration}
        detail="per round"
        flightCount={flightCount}
      />
      <FigureTile
        label="After a message"
        value={messageEffect?.meanDeltaChangeMinutes ?? null}
        formatValue={formatDeltaMinutes}
        detail="in 3 holes"
        flightCount={messageEffect?.flightCount ?? 0}
      />
    </TileGrid>
  );
}
