export * from './draw.ts';
export * from './eventFields.ts';
export * from './ranking.ts';
export * from './types.ts';
