const COMMON_CONFIG = {
  resolver: '<rootDir>/__tests__/support/resolveModule.js',
  testEnvironment: '<rootDir>/__tests__/support/EmulatorEnvironment.js',
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

const UNCOMPILED_PACKAGES =
  '(@?react-native|@react-navigation|@shopify|@notifee|@op-engineering)';

module.exports = {
  // The Firestore emulator sends each commit to every listener of that collection, in any practice,
  // so parallel tests disturb each other.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1GB',
  testSequencer: '<rootDir>/__tests__/support/BrowserLastSequencer.js',
  testTimeout: 120000,
  projects: [
    {
      ...COMMON_CONFIG,
      displayName: 'node',
      testMatch: [
        '<rootDir>/__tests__/{browser,domain,functions,project,rules,sync}/**/*.test.js',
      ],
      transform: {
        '\\.js$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
          },
        ],
      },
      setupFiles: ['<rootDir>/__tests__/support/setupEnvironment.js'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupRetries.js'],
    },
    {
      ...COMMON_CONFIG,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      testMatch: [
        '<rootDir>/__tests__/{acceptance,device,screens}/**/*.test.js',
      ],
      transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES})`],
      moduleNameMapper: {
        '\\.ttf$': '<rootDir>/__tests__/support/fontStub.js',
      },
      setupFiles: [
        '<rootDir>/__tests__/support/setupEnvironment.js',
        'react-native-gesture-handler/jestSetup.js',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/__tests__/support/setupRetries.js',
        '<rootDir>/__tests__/support/setupRendering.js',
      ],
    },
  ],
};
