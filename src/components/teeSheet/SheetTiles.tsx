import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { StatTile, TileGrid, useBreakpoint } from '@/components/common';
import {
  formatCount,
  formatDelta,
  formatNumber,
  formatPercent,
  joinDetails,
  MISSING_VALUE,
} from '@/utils';

import type { SheetDay, Tee } from './sheetDay';

interface SheetTilesProps {
  day: SheetDay;
  tee: Tee;
}

function describeLateness(minutes: number | null): string {
  if (minutes === null) return 'no recent start';
  if (minutes === 0) return 'on time';
  return minutes > 0 ? 'min behind the sheet' : 'min ahead of the sheet';
}

export default function SheetTiles({ day, tee }: SheetTilesProps): ReactElement {
  const isCompact = useBreakpoint() === 'compact';
  const bookedGroups = day.groups.filter(({ absence }) => absence !== 'cancelled');
  const golferCount = sumBy(bookedGroups, ({ players }) => players.length);
  const departedGroups = day.tees.flatMap(({ departed }) => departed);
  const trackedCount = departedGroups.filter(({ isTracked }) => isTracked).length;
  const noShowCount = day.groups.filter(({ absence }) => absence === 'no_show').length;
  const { latenessMinutes } = tee;

  return (
    <TileGrid minTileWidth={isCompact ? 64 : 150}>
      <StatTile
        isCompact={isCompact}
        label="Booked"
        value={formatNumber(bookedGroups.length)}
        detail={joinDetails(
          bookedGroups.length === 1 ? 'group' : 'groups',
          formatCount(golferCount, 'golfer'),
        )}
      />
      <StatTile
        isCompact={isCompact}
        label="Teed off"
        value={formatNumber(departedGroups.length)}
        detail={noShowCount > 0 ? formatCount(noShowCount, 'no-show') : undefined}
      />
      <StatTile
        isCompact={isCompact}
        label="Tracked"
        value={
          departedGroups.length > 0
            ? formatPercent(trackedCount / departedGroups.length)
            : MISSING_VALUE
        }
        detail={
          departedGroups.length > 0
            ? `${trackedCount} of ${formatCount(departedGroups.length, 'group')}`
            : undefined
        }
      />
      {!isCompact && (
        <StatTile
          label={tee.name}
          value={latenessMinutes === null ? MISSING_VALUE : formatDelta(latenessMinutes)}
          detail={describeLateness(latenessMinutes)}
        />
      )}
    </TileGrid>
  );
}
