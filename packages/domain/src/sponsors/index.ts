export * from './sponsorFields.ts';
