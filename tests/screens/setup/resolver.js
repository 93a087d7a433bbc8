const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const FIREBASE_PACKAGE_PATTERN =
  /(^|node_modules[\\/])(firebase|firebase-admin|@firebase|@grpc|@google-cloud)([\\/]|$)/;

/** Resolves Firebase to its Node builds, whose transports reach the emulators from Jest. */
module.exports = function resolveModule(request, options) {
  if (FIREBASE_PACKAGE_PATTERN.test(request) || FIREBASE_PACKAGE_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveWithReanimated(request, options);
};
