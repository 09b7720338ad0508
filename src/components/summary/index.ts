export { default as SummaryActions } from './SummaryActions';
export { default as SummaryCards } from './SummaryCards';
export { default as SummaryHero } from './SummaryHero';
