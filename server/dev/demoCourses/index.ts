export { createAlderParkCourses } from './alderPark.ts';
export { createHeronLakesCourse } from './heronLakes.ts';
export { createSaltmarshLinksCourse } from './saltmarshLinks.ts';
