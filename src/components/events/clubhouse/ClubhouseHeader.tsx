import type { ReactElement } from 'react';

import type { ClubhouseLeaderboard } from '@/api/generated';
import { Column, Row, Text } from '@/components/common';

import { joinDetails } from '@/utils';
import LeaderboardSponsors from '../LeaderboardSponsors';
import { describeEvent } from '../wording';
import { type BoardLayout, HEADER_HEIGHT, scaleFont } from './boardLayout';

interface ClubhouseHeaderProps {
  leaderboard: ClubhouseLeaderboard;
  pageTitle: string | undefined;
  layout: BoardLayout;
}

const STATUS_TITLES = { draft: 'The field', live: 'Live leaderboard', closed: 'Final result' };

export default function ClubhouseHeader({
  leaderboard: { event, sponsors },
  layout,
  pageTitle,
}: ClubhouseHeaderProps): ReactElement {
  return (
    <Row gap="lg" style={{ height: HEADER_HEIGHT * layout.scale }}>
      <Column flex={1}>
        <Text variant="overline" color="accent" style={scaleFont(14, layout)}>
          {joinDetails(STATUS_TITLES[event.status], layout.isNarrow && pageTitle)}
        </Text>
        <Text
          variant="displaySmall"
          color="onBrand"
          headingLevel={1}
          numberOfLines={1}
          style={scaleFont(layout.isNarrow ? 32 : 40, layout)}
        >
          {event.name}
        </Text>
        <Text color="onBrandVariant" numberOfLines={1} style={scaleFont(15, layout)}>
          {describeEvent(event)}
        </Text>
      </Column>
      {pageTitle !== undefined && !layout.isNarrow && (
        <Text
          variant="displaySmall"
          color="accent"
          headingLevel={2}
          numberOfLines={1}
          style={scaleFont(36, layout)}
        >
          {pageTitle}
        </Text>
      )}
      <LeaderboardSponsors
        sponsors={sponsors}
        maxCount={layout.isNarrow ? 1 : 2}
        logoHeight={(layout.isNarrow ? 36 : 48) * layout.scale}
        hasCaption={!layout.isNarrow}
      />
    </Row>
  );
}
