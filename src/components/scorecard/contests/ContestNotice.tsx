import { sortContestEntries } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ScorecardContest } from '@/api/generated';
import { Notice } from '@/components/common';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { CONTEST_NAMES, formatContestDistance } from '@/utils';

import type { PlayerScore } from '../playerColumns';
import ContestDialog, { getContestMeters } from './ContestDialog';

interface ContestNoticeProps {
  flightId: string;
  contest: ScorecardContest;
  players: PlayerScore[];
  style?: StyleProp<ViewStyle>;
}

/** The mark to beat: the best that this phone knows of, including the flight's unsent entries. */
export default function ContestNotice({
  flightId,
  contest,
  players,
  style,
}: ContestNoticeProps): ReactElement {
  const unit = useDistanceUnit();
  const [isEntering, setIsEntering] = useState(false);
  const { type, bestMeters } = contest;
  const [best] = sortContestEntries(
    type,
    [
      ...players.map((player) => ({
        label: player.label,
        distanceMeters: getContestMeters(player),
      })),
      { label: undefined, distanceMeters: bestMeters },
    ].flatMap(({ label, distanceMeters }) =>
      distanceMeters === null ? [] : { label, distanceMeters },
    ),
  );
  const mark =
    best &&
    `${best.label ? `${best.label}: best so far,` : 'Mark to beat:'} ${formatContestDistance(type, best.distanceMeters, unit)}`;

  return (
    <>
      <Notice
        tone="leader"
        icon="trophy"
        title={CONTEST_NAMES[type]}
        action={{
          label: 'Enter',
          accessibilityLabel: 'Enter a distance',
          onPress: () => setIsEntering(true),
        }}
        style={style}
      >
        {mark ?? 'No mark to beat yet'}
      </Notice>
      {isEntering && (
        <ContestDialog
          flightId={flightId}
          contest={contest}
          players={players}
          onDismiss={() => setIsEntering(false)}
        />
      )}
    </>
  );
}
