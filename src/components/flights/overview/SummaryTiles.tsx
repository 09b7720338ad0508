import { memo, type ReactElement } from 'react';

import { StatTile, TileGrid, useBreakpoint } from '@/components/common';
import { formatHoursMinutes, formatPercent, joinDetails, MISSING_VALUE } from '@/utils';

import type { CourseTotals } from './courseTotals';

interface SummaryTilesProps extends CourseTotals {
  /** Withholds each figure that would describe the course as it is now. */
  isOutdated: boolean;
  onNeedsMarshalPress: () => void;
}

export const COMPACT_TILE_WIDTH = 64;

function SummaryTiles({
  isOutdated,
  onNeedsMarshalPress,
  ...totals
}: SummaryTilesProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const { groupCount, locatedFlightCount, onPaceFlightCount, forecastRoundMinutes } = totals;
  const hasDelays = totals.delayCount > 0;
  const outdatedFigure = isOutdated && { value: MISSING_VALUE, detail: 'out of date' };

  return (
    <TileGrid minTileWidth={isCompact ? COMPACT_TILE_WIDTH : undefined}>
      <StatTile
        isCompact={isCompact}
        label="On course"
        value={String(groupCount)}
        detail={joinDetails(
          groupCount === 1 ? 'group' : 'groups',
          groupCount > 0 && `${locatedFlightCount} tracked`,
        )}
        {...(isOutdated && { detail: 'at last update' })}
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
            ? `${onPaceFlightCount} of ${locatedFlightCount} tracked`
            : 'no positions yet'
        }
        {...outdatedFigure}
      />
      <StatTile
        isCompact={isCompact}
        label={isCompact ? 'Forecast' : 'Forecast round'}
        value={
          forecastRoundMinutes === null ? MISSING_VALUE : formatHoursMinutes(forecastRoundMinutes)
        }
        detail={`par time ${formatHoursMinutes(totals.parTimeMinutes)}`}
        {...outdatedFigure}
      />
      {/* On a phone this is the button at the bottom, within reach of a thumb. */}
      {!isCompact && (
        <StatTile
          label="Needs a marshal"
          value={String(totals.delayCount)}
          detail={totals.delayText}
          tone={hasDelays ? 'behind' : undefined}
          onPress={hasDelays ? onNeedsMarshalPress : undefined}
          {...(hasDelays ? isOutdated && { detail: 'at last update' } : outdatedFigure)}
        />
      )}
    </TileGrid>
  );
}

export default memo(SummaryTiles);
