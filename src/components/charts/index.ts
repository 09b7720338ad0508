export { default as HoleMinutesChart } from './HoleMinutesChart';
export { default as ProgressRing } from './ProgressRing';
