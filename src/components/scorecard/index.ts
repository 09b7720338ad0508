export { default as ContestPrompt } from './contests/ContestPrompt';
export { default as CardConfirmation } from './CardConfirmation';
export { default as SaveStatusChip } from './SaveStatusChip';
export { default as ScorecardGrid } from './ScorecardGrid';
export { describeScorecard } from './scoreWording';
export { useScoreSheet } from './scoreSheetContext';
export { default as ScoreSheetProvider } from './ScoreSheetProvider';
export { default as ScoreSheet } from './sheet/ScoreSheet';
