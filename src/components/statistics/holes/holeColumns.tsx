import type { HoleFigures } from '@/api/generated';
import { type DataTableColumn, Text, TwoLineCell } from '@/components/common';
import { joinDetails, MISSING_VALUE } from '@/utils';

import {
  formatDeltaMinutes,
  formatFlightCount,
  formatMinutes,
  INSUFFICIENT_DATA_MESSAGE,
} from '../wording';
import { describeParTimeChange } from './parTimeChanges';

const MEDIUM_TABLE_WIDTH = 560;
const WIDE_TABLE_WIDTH = 880;

function createMinutesColumn(
  title: string,
  field: 'meanMinutes' | 'meanPlayingMinutes' | 'meanParTimeMinutes',
  minTableWidth: number,
): DataTableColumn<HoleFigures> {
  return {
    title,
    minTableWidth,
    renderCell: ({ [field]: minutes }) =>
      minutes === null ? MISSING_VALUE : formatMinutes(minutes),
  };
}

export const HOLE_COLUMNS: DataTableColumn<HoleFigures>[] = [
  {
    title: 'Hole',
    renderCell: ({ holeLabel, par, flightCount }) => (
      <TwoLineCell
        title={joinDetails(holeLabel, `Par ${par}`)}
        detail={formatFlightCount(flightCount)}
      />
    ),
  },
  createMinutesColumn('Average', 'meanMinutes', MEDIUM_TABLE_WIDTH),
  createMinutesColumn('Playing', 'meanPlayingMinutes', WIDE_TABLE_WIDTH),
  createMinutesColumn('Par time', 'meanParTimeMinutes', MEDIUM_TABLE_WIDTH),
  {
    title: 'Over par time',
    renderCell: ({ meanOwnDelayMinutes, meanWaitMinutes }) =>
      meanOwnDelayMinutes === null || meanWaitMinutes === null ? (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {INSUFFICIENT_DATA_MESSAGE}
        </Text>
      ) : (
        <TwoLineCell
          title={formatDeltaMinutes(meanOwnDelayMinutes)}
          detail={`${formatMinutes(meanWaitMinutes)} waiting`}
        />
      ),
  },
  {
    title: 'Bottleneck rank',
    variant: 'titleLarge',
    minTableWidth: WIDE_TABLE_WIDTH,
    renderCell: ({ bottleneckRank }) => bottleneckRank ?? MISSING_VALUE,
  },
  {
    title: 'Suggested par time',
    flex: 1.2,
    renderCell: ({ parTimeMin, suggestedParTimeMin, unblockedFlightCount }) => (
      <TwoLineCell
        title={
          suggestedParTimeMin === null
            ? INSUFFICIENT_DATA_MESSAGE
            : describeParTimeChange(parTimeMin, suggestedParTimeMin)
        }
        detail={formatFlightCount(unblockedFlightCount)}
      />
    ),
  },
];
