import type { ReactElement } from 'react';

import type { ClubhouseContest } from '@/api/generated';
import { Column, Row, Text } from '@/components/common';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { radii, spacing, useAppTheme } from '@/theme';
import { formatContestDistance, joinDetails, type NamedNines } from '@/utils';

import { formatContest } from '../wording';
import { type BoardLayout, scaleFont } from './boardLayout';

interface ClubhouseContestsProps {
  contests: ClubhouseContest[];
  course: NamedNines;
  layout: BoardLayout;
}

export default function ClubhouseContests({
  contests,
  course,
  layout,
}: ClubhouseContestsProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const unit = useDistanceUnit();
  const { scale } = layout;

  function renderContest(contest: ClubhouseContest): ReactElement {
    const { leader, isConfirmed, type } = contest;
    const color = isConfirmed ? tones.leader.onSolid : colors.onSurface;
    const backgroundColor = isConfirmed ? tones.leader.solid : colors.surface;
    const meters = leader?.distanceMeters ?? null;
    return (
      <Row
        key={contest.holeNumber}
        style={{
          backgroundColor,
          borderRadius: radii.chip * scale,
          paddingHorizontal: spacing.lg * scale,
          paddingVertical: spacing.sm * scale,
        }}
      >
        <Column flex={1}>
          <Text variant="overline" numberOfLines={1} style={[scaleFont(14, layout), { color }]}>
            {joinDetails(
              formatContest(contest, course),
              leader && (isConfirmed ? 'Winner' : 'Best so far'),
            )}
          </Text>
          <Text variant="titleLarge" numberOfLines={1} style={[scaleFont(32, layout), { color }]}>
            {leader?.name ?? 'No entry yet'}
          </Text>
        </Column>
        {meters !== null && (
          <Text variant="titleLarge" style={[scaleFont(36, layout), { color }]}>
            {formatContestDistance(type, meters, unit)}
          </Text>
        )}
      </Row>
    );
  }

  return (
    <Column flex={1} style={{ gap: spacing.sm * scale }}>
      {contests.map(renderContest)}
    </Column>
  );
}
