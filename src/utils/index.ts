export * from './dates';
export * from './distances';
export * from './durations';
export * from './flightStart';
export * from './joinUrl';
export * from './numbers';
export * from './standings';
export * from './text';
