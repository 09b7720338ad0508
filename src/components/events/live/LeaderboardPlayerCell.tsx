import type { ReactElement } from 'react';

import type { EventHeader, LeaderboardRow } from '@/api/generated';
import { Icon, TwoLineCell } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatHandicap, joinDetails } from '@/utils';

import { PARTICIPANT_STATUS_LABELS } from '../wording';

interface LeaderboardPlayerCellProps {
  event: EventHeader;
  row: LeaderboardRow;
}

function describeRow(event: EventHeader, row: LeaderboardRow): string {
  if (row.status !== 'active') return PARTICIPANT_STATUS_LABELS[row.status];
  if (event.status === 'closed' && row.position === null) return 'Incomplete card';
  return joinDetails(
    row.handicap === null ? 'No handicap' : `Handicap ${formatHandicap(row.handicap)}`,
    row.isDecidedByCountback && 'Countback',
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
