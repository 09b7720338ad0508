export * from './greenDistances.ts';
export * from './hazardDistances.ts';
export * from './holeDistances.ts';
