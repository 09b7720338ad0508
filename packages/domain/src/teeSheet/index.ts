export * from './bookingFields.ts';
export * from './landingArea.ts';
export * from './startQueue.ts';
