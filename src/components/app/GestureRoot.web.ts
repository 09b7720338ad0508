// Gestures need no root view in a browser. Importing one would add Gesture Handler and Reanimated,
// 200 KB when gzipped, to the console's first load.
export { Fragment as default } from 'react';
