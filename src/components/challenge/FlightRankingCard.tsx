import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PlayerCard } from '@/api/generated';
import { Card, SegmentedChoice } from '@/components/common';
import { useCardMode } from '@/hooks/account/usePreferences';
import { spacing } from '@/theme';

import { getOpenFlightRules, type OpenFlightGame, rankFlight } from './flightRanking';
import RankingRow from './RankingRow';

interface FlightRankingCardProps {
  players: PlayerCard[];
  ownRoundId: string;
}

const GAME_OPTIONS = [
  { value: 'fairway', label: 'Fairways' },
  { value: 'stableford', label: 'Stableford' },
] as const;

/** The fairway challenge and Stableford between the players of one flight outside an event. */
export default function FlightRankingCard({
  players,
  ownRoundId,
}: FlightRankingCardProps): ReactElement | null {
  const prefersPoints = useCardMode() === 'points';
  const [game, setGame] = useState<OpenFlightGame>(prefersPoints ? 'stableford' : 'fairway');
  if (players.length < 2) return null;
  const rules = getOpenFlightRules(game);
  return (
    <Card isFlush title="Your flight">
      <SegmentedChoice
        label="Game"
        options={GAME_OPTIONS}
        value={game}
        onChange={setGame}
        style={styles.games}
      />
      {rankFlight(players, ownRoundId, rules).map((row) => (
        <RankingRow key={row.playerNumber} row={row} rules={rules} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  games: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
