// GreenMap is not exported here, which keeps Gesture Handler out of the console's first load.
export { default as CourseMap } from './CourseMap';
export { default as CourseThumbnail } from './CourseThumbnail';
export { default as HoleMap } from './HoleMap';
export { default as MapAttribution } from './MapAttribution';
export type { MapFlight } from './markers/flightOverlay';
