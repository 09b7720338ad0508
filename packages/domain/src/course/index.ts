export * from './courseFields.ts';
export * from './drafts.ts';
export * from './playingOrder.ts';
export * from './types.ts';
