import type { ReactElement } from 'react';

import { Card } from '@/components/common';
import { useActiveRound } from '@/hooks/useActiveRound';
import { useScorecard } from '@/hooks/useScorecard';

import { OPEN_ROUND_RULES, rankFlight } from './flightRanking';
import RankingRow from './RankingRow';

/** The challenge between the players of the open round's flight. */
export default function FlightRankingCard(): ReactElement | null {
  const { roundId, flight } = useActiveRound();
  const { players } = useScorecard();
  if (players.length === 1) return null;

  const rules = { ...OPEN_ROUND_RULES, holeCount: flight.plan.holeCount };
  return (
    <Card isFlush title="Your flight">
      {rankFlight(players, roundId).map((row) => (
        <RankingRow key={row.playerNumber} row={row} rules={rules} />
      ))}
    </Card>
  );
}
