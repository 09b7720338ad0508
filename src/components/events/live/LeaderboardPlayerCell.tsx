import { isTeamFormat } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { EventHeader, LeaderboardRow } from '@/api/generated';
import { Icon, TwoLineCell } from '@/components/common';
import { useAppTheme } from '@/theme';
import {
  formatHandicap,
  formatHandicapIndex,
  joinDetails,
  PARTICIPANT_STATUS_LABELS,
} from '@/utils';
import { describeMembers } from '../wording';

interface LeaderboardPlayerCellProps {
  event: EventHeader;
  row: LeaderboardRow;
}

function describeHandicap(
  { format }: EventHeader,
  { handicap, playingHandicap }: LeaderboardRow,
): string | false {
  if (handicap !== null) return `Handicap ${formatHandicapIndex(handicap)}`;
  if (playingHandicap !== null) return `Plays off ${formatHandicap(playingHandicap)}`;
  return !isTeamFormat(format) && 'No handicap';
}

function describeRow(event: EventHeader, row: LeaderboardRow): string {
  if (row.status !== 'active') return PARTICIPANT_STATUS_LABELS[row.status];
  if (row.isNoReturn) return 'No return';
  if (event.status === 'closed' && row.position === null) return 'Incomplete card';
  return joinDetails(
    event.status === 'live' && row.thru === row.holeCount && !row.isConfirmed && 'Not confirmed',
    describeMembers(row) ?? describeHandicap(event, row),
    row.isDecidedByCountback && 'Countback',
    row.division,
  );
}

export default function LeaderboardPlayerCell({
  event,
  row,
}: LeaderboardPlayerCellProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TwoLineCell
      title={row.name}
      detail={describeRow(event, row)}
      badge={
        row.position === 1 && <Icon name="crown" size={18} color={colors.crown} label="Leader" />
      }
    />
  );
}
