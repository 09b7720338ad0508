export { default as Hills } from './Hills';
export { default as Illustration } from './Illustration';
export type { IllustrationName } from './illustrationShapes';
export { default as Landscape } from './Landscape';
export { default as Logo } from './Logo';
export { default as Wordmark } from './Wordmark';
