const resolveModule = require(require('jest-expo/jest-preset').resolver);

/**
 * Gives Firestore the WebChannel transport that it uses on a phone. The Node build uses gRPC, whose Listen
 * stream the emulator occasionally corrupts (https://github.com/firebase/firebase-tools/issues/8654).
 */
module.exports = (path, options) =>
  resolveModule(
    path,
    path === '@firebase/firestore' ? { ...options, conditions: ['browser', 'require'] } : options,
  );
