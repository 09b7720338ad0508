export * from './playingOrder.ts';
export * from './types.ts';
