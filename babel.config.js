const {
  readAppEnvironment,
  requireReleaseEnvironment,
} = require('./scripts/appEnvironment');

module.exports = api => {
  // Every release bundle passes through here, whether Gradle, Xcode or a script starts it.
  if (api.env('production')) {
    requireReleaseEnvironment(readAppEnvironment('production'));
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['module:react-native-dotenv', { quiet: true }],
    ],
  };
};
