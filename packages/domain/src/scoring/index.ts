export * from './editWindow.ts';
export * from './fairwayInsight.ts';
export * from './handicap.ts';
export * from './holeScores.ts';
export * from './roundTotals.ts';
export * from './scoreEntry.ts';
export * from './scoreFields.ts';
export * from './scoreTypes.ts';
