export * from './geometry.ts';
export * from './planarGeometry.ts';
