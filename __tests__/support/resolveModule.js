const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// Only the Node builds of these packages run in Jest.
const NODE_PACKAGES =
  /^(firebase|@firebase|@grpc|protobufjs|uuid|jose|fflate|@op-engineering)/;

module.exports = function resolveModule(request, options) {
  // Only the React Native build has getReactNativePersistence, and it runs in Node.
  if (request === '@firebase/auth') {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['react-native'],
    });
  }
  if (NODE_PACKAGES.test(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require'],
    });
  }
  return resolveReactNativeModule(request, options);
};
