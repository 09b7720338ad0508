export * from './duty.ts';
export * from './episodes.ts';
export * from './visits.ts';
