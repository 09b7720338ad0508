import { memo, type ReactElement } from 'react';

import { StatTile, TileGrid, useBreakpoint } from '@/components/common';
import {
  formatCount,
  formatHoursMinutes,
  formatPercent,
  joinDetails,
  MISSING_VALUE,
} from '@/utils';

import type { CourseTotals } from './courseTotals';

interface SummaryTilesProps extends CourseTotals {
  onNeedsMarshalPress: () => void;
}

export const COMPACT_TILE_WIDTH = 64;

function describeQueues({ slowFlightCount, blockedFlightCount }: CourseTotals): string {
  if (blockedFlightCount > 0) return `holding up ${formatCount(blockedFlightCount, 'flight')}`;
  return slowFlightCount > 0 ? 'no queue yet' : 'all clear';
}

function SummaryTiles({ onNeedsMarshalPress, ...totals }: SummaryTilesProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const { playingFlightCount, locatedFlightCount, onPaceFlightCount, forecastRoundMinutes } =
    totals;
  const hasSlowFlights = totals.slowFlightCount > 0;

  return (
    <TileGrid minTileWidth={isCompact ? COMPACT_TILE_WIDTH : undefined}>
      <StatTile
        isCompact={isCompact}
        label="On course"
        value={String(playingFlightCount)}
        detail={joinDetails(
          playingFlightCount === 1 ? 'flight' : 'flights',
          formatCount(totals.golferCount, 'golfer'),
        )}
      />
      <StatTile
        isCompact={isCompact}
        label="On pace"
        value={
          locatedFlightCount > 0
            ? formatPercent(onPaceFlightCount / locatedFlightCount)
            : MISSING_VALUE
        }
        detail={
          locatedFlightCount > 0
            ? `${onPaceFlightCount} of ${formatCount(locatedFlightCount, 'tracked flight')}`
            : 'no positions yet'
        }
      />
      <StatTile
        isCompact={isCompact}
        label={isCompact ? 'Forecast' : 'Forecast round'}
        value={
          forecastRoundMinutes === null ? MISSING_VALUE : formatHoursMinutes(forecastRoundMinutes)
        }
        detail={`par time ${formatHoursMinutes(totals.parTimeMinutes)}`}
      />
      {/* On a phone this is the button at the bottom, within reach of a thumb. */}
      {!isCompact && (
        <StatTile
          label="Needs a marshal"
          value={String(totals.slowFlightCount)}
          detail={describeQueues(totals)}
          tone={hasSlowFlights ? 'behind' : undefined}
          onPress={hasSlowFlights ? onNeedsMarshalPress : undefined}
        />
      )}
    </TileGrid>
  );
}

export default memo(SummaryTiles);
