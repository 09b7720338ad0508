export * from './greenDistances.ts';
export * from './hazardDistances.ts';
export * from './holeDistances.ts';
export * from './greenDepth.ts';
export * from './lineOfPlay.ts';
