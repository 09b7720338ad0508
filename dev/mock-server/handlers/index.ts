export { accountHandlers } from './accounts';
export { courseHandlers } from './courses';
export { systemHandlers } from './system';
