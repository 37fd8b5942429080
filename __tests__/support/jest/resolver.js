const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Jest takes one resolver, and both React Native and Reanimated publish one. */
module.exports = (request, options) =>
  resolveForReactNative(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReanimated(innerRequest, {...innerOptions, defaultResolver: options.defaultResolver}),
  });
