const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/**
 * Firebase prefers its Node builds. Auth's lacks `getReactNativePersistence`, so every test loads the
 * phone's; a test selects the phone's Firestore with the export condition `firestore-xhr`.
 */
function getConditions(request, conditions) {
  const usesPhoneBuild =
    request === '@firebase/auth' ||
    (request === '@firebase/firestore' && conditions?.includes('firestore-xhr'));
  return usesPhoneBuild ? ['require', 'react-native'] : conditions;
}

/** Jest takes one resolver, and both React Native and Reanimated publish one. */
module.exports = (request, options) =>
  resolveForReactNative(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReanimated(innerRequest, {...innerOptions, defaultResolver: options.defaultResolver}),
  });
