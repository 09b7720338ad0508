import {
  calculateEventResult,
  type CompetitorScore,
  type EventPlayer,
  type EventResult,
  listEventHoleNumbers,
  type RoundCard,
  scoreCompetitor,
  type ScoreValues,
  type ScoringSettings,
} from '@fairpace/domain';

import { holdsCard } from '../../rounds/scores/scoreRules.ts';
import type { EventDetail } from '../events.schemas.ts';
import type { FieldPlayer } from './leaderboard.repository.ts';

type EntriesByRoundId = ReadonlyMap<string, ScoreValues[]>;

/** Everything from which an event's result follows. */
export interface Field {
  event: EventDetail;
  players: (FieldPlayer & EventPlayer)[];
}

/** A card object belongs to one reading of the event's settings, and is replaced when its scores change. */
const scoresByFirstCard = new WeakMap<
  RoundCard,
  { cards: readonly RoundCard[]; score: CompetitorScore }
>();

function scoreChangedCards(
  cards: readonly RoundCard[],
  settings: ScoringSettings,
): CompetitorScore {
  const [firstCard] = cards;
  const cached = firstCard && scoresByFirstCard.get(firstCard);
  if (cached && cards.every((card, index) => card === cached.cards[index])) return cached.score;
  const score = scoreCompetitor(cards, settings);
  if (firstCard) scoresByFirstCard.set(firstCard, { cards, score });
  return score;
}

function createCard(player: FieldPlayer, entriesByRoundId: EntriesByRoundId): RoundCard | null {
  const { roundId, holes, playingHandicap, courseHandicap } = player;
  return roundId && holes && holdsCard(player)
    ? { holes, playingHandicap, courseHandicap, entries: entriesByRoundId.get(roundId) ?? [] }
    : null;
}

export function createField(
  event: EventDetail,
  players: FieldPlayer[],
  entriesByRoundId: EntriesByRoundId,
): Field {
  return {
    event,
    players: players.map((player) => ({ card: createCard(player, entriesByRoundId), ...player })),
  };
}

/** The cards of the other rounds stay the same objects. */
export function replaceEntries(
  { event, players }: Field,
  entriesByRoundId: EntriesByRoundId,
): Field {
  return {
    event,
    players: players.map((player) =>
      player.roundId && entriesByRoundId.has(player.roundId)
        ? { ...player, card: createCard(player, entriesByRoundId) }
        : player,
    ),
  };
}

export function calculateFieldResult({ event, players }: Field): EventResult {
  const rules = { ...event, holeNumbers: listEventHoleNumbers(event) };
  return calculateEventResult(players, rules, scoreChangedCards);
}
