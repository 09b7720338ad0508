import type { ReactElement } from 'react';

import type { GolferRound, GolferRounds } from '@/api/generated';
import {
  Card,
  DataTable,
  type DataTableColumn,
  Notice,
  StatTile,
  TileGrid,
  TwoLineCell,
} from '@/components/common';
import {
  formatClockTime,
  formatCount,
  formatDelta,
  formatDuration,
  formatHoursMinutes,
  formatShortDate,
  joinDetails,
  MISSING_VALUE,
  toLocalDate,
} from '@/utils';

interface GolferHistoryProps {
  history: GolferRounds;
  hasAccount: boolean;
  onOpenRound: (round: GolferRound) => void;
}

function describeRound({ status, totalMinutes, completedHoleCount }: GolferRound): string {
  if (status === 'waiting') return 'Booked';
  if (totalMinutes === null) return status === 'playing' ? 'Playing' : 'Not tracked';
  const time = `${formatHoursMinutes(totalMinutes)} for ${formatCount(completedHoleCount, 'hole')}`;
  return status === 'playing' ? `${time} so far` : time;
}

const COLUMNS: DataTableColumn<GolferRound>[] = [
  {
    title: 'Round',
    flex: 2,
    renderCell: (round) => (
      <TwoLineCell
        title={joinDetails(
          formatShortDate(toLocalDate(round.teeTime, round.utcOffsetMinutes)),
          formatClockTime(round.teeTime, round.utcOffsetMinutes),
        )}
        detail={describeRound(round)}
      />
    ),
  },
  { title: 'Course', flex: 2, minTableWidth: 640, renderCell: ({ courseName }) => courseName },
  {
    title: 'Waiting',
    width: 80,
    align: 'right',
    renderCell: ({ waitMinutes }) =>
      waitMinutes === null ? MISSING_VALUE : formatDuration(waitMinutes),
  },
  {
    title: 'Own delay',
    width: 92,
    align: 'right',
    variant: 'titleMedium',
    renderCell: ({ ownDelayMinutes }) =>
      ownDelayMinutes === null ? MISSING_VALUE : `${formatDelta(ownDelayMinutes)} min`,
  },
];

export default function GolferHistory({
  history: { rounds, means, attributedRoundCount, minAttributedRoundCount },
  hasAccount,
  onOpenRound,
}: GolferHistoryProps): ReactElement {
  const sample = `per 18 holes, over ${formatCount(attributedRoundCount, 'round')}`;
  return (
    <>
      {means ? (
        <TileGrid>
          <StatTile
            label="Own delay"
            value={`${formatDelta(means.ownDelayMinutes)} min`}
            detail={sample}
          />
          <StatTile label="Waiting" value={formatDuration(means.waitMinutes)} detail={sample} />
        </TileGrid>
      ) : (
        <Notice title="Too few rounds to judge their pace">
          {`That takes ${minAttributedRoundCount} rounds in which waiting can be told from the group's own play. So far: ${attributedRoundCount}.`}
        </Notice>
      )}
      {!hasAccount && rounds.length > 1 && (
        <Notice>These rounds share a name only, so they can belong to different people.</Notice>
      )}
      <Card
        isFlush
        title="Rounds here"
        subtitle="Own delay is the whole group's time over par time, without waiting. A dash means that the two cannot be told apart."
      >
        <DataTable
          label="Rounds here"
          columns={COLUMNS}
          items={rounds}
          getKey={({ flightId }) => flightId}
          onRowPress={onOpenRound}
        />
      </Card>
    </>
  );
}
