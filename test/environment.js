// Jest loads this file outside the sandbox, once in each worker.

// Jest kills a worker, and reports a leak, unless it exits within 500 ms of the last test. Node.js
// can take that long to dispose of a large heap, a step that `process.exit` omits. An open handle
// prevents `beforeExit`, so a real leak is still reported.
process.once('beforeExit', () => process.exit());

module.exports = require('@react-native/jest-preset/jest/react-native-env');
