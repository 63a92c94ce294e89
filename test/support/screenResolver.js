const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// The fixtures run the Admin SDK, which needs the Node.js builds of these packages.
const NODE_PACKAGES = ['jose', 'uuid'];

module.exports = function resolveModule(request, options) {
  const { defaultResolver } = options;
  if (NODE_PACKAGES.includes(request)) {
    return defaultResolver(request, { ...options, conditions: ['node', 'require'] });
  }

  // Jest accepts one resolver, and Worklets and React Native each need their own.
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (workletsRequest, workletsOptions) =>
      resolveReactNative(workletsRequest, { ...workletsOptions, defaultResolver }),
  });
};
