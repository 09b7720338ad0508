import {
  getRankedValue,
  getScoringMethod,
  isTeamFormat,
  type RoundCard,
  scoreCompetitor,
} from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { EventRanking } from '@/api/generated';
import { Card } from '@/components/common';
import { formatCount, formatRankedValue } from '@/utils';

import ResultHeading from './ResultHeading';

interface EventResultCardProps {
  ranking: EventRanking;
  card: RoundCard;
}

/** The golfer's figure in an event. A team's comes from the ranking, and a player's from `card`. */
export default function EventResultCard({
  ranking,
  card,
}: EventResultCardProps): ReactElement | null {
  const { event } = ranking;
  const score = scoreCompetitor([card], event);
  const result = isTeamFormat(event.format)
    ? ranking.rows.find(({ isOwn }) => isOwn)
    : { ...score, value: getRankedValue(score, event) };
  if (!result || result.thru === 0) return null;

  return (
    <Card>
      <ResultHeading
        value={formatRankedValue(result.value, event)}
        unit={getScoringMethod(event) === 'points' ? 'points' : event.rankingBasis}
        description={
          result.isNoReturn
            ? 'No return: a hole was not holed out'
            : `${formatCount(result.gross, 'stroke')} after ${formatCount(result.thru, 'hole')}`
        }
        ranking={ranking}
      />
    </Card>
  );
}
