import type { ReactElement } from 'react';

import type { PlayerCard } from '@/api/generated';
import { Card } from '@/components/common';

import { OPEN_ROUND_RULES, rankFlight } from './flightRanking';
import RankingRow from './RankingRow';

interface FlightRankingCardProps {
  players: PlayerCard[];
  ownRoundId: string;
}

/** The challenge between the players of one flight outside an event. */
export default function FlightRankingCard({
  players,
  ownRoundId,
}: FlightRankingCardProps): ReactElement | null {
  const [firstPlayer, secondPlayer] = players;
  if (!firstPlayer || !secondPlayer) return null;

  const rules = { ...OPEN_ROUND_RULES, holeCount: firstPlayer.holes.length };
  return (
    <Card isFlush title="Your flight">
      {rankFlight(players, ownRoundId).map((row) => (
        <RankingRow key={row.playerNumber} row={row} rules={rules} />
      ))}
    </Card>
  );
}
