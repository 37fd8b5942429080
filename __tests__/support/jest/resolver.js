const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Firebase lists its Node builds first, which Jest prefers: Auth's has no keychain persistence, and Firestore's uses gRPC. */
const PACKAGES_WITH_PHONE_BUILD = ['@firebase/auth', '@firebase/firestore'];

function getConditions(request, conditions) {
  return PACKAGES_WITH_PHONE_BUILD.includes(request) ? ['require', 'react-native'] : conditions;
}

/** Jest takes one resolver, and both React Native and Reanimated publish one. */
module.exports = (request, options) =>
  resolveForReactNative(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReanimated(innerRequest, {...innerOptions, defaultResolver: options.defaultResolver}),
  });
