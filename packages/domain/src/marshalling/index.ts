export * from './duty.ts';
export * from './episodes.ts';
export * from './flightLabel.ts';
export * from './visits.ts';
