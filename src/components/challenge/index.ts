export { default as ChallengeChip } from './ChallengeChip';
export { default as ChallengeView } from './ChallengeView';
export { default as FlightRankingCard } from './FlightRankingCard';
export { default as LeaderboardSponsor } from './LeaderboardSponsor';
export { default as RankingList } from './RankingList';
export { default as RankingView } from './RankingView';
