export { accountHandlers } from './accounts';
export { courseHandlers } from './courses';
export { fixHandlers } from './fixes';
export { flagHandlers } from './flags';
export { flightHandlers } from './flights';
export { messageHandlers } from './messages';
export { scoreHandlers } from './scores';
export { systemHandlers } from './system';
