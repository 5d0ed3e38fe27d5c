// Each area's index.js connects its handlers to the runtime in src/common/runtime.js.
export * from './src/auth/index.js';
export * from './src/locations/index.js';
export * from './src/members/index.js';
export * from './src/notifications/index.js';
export * from './src/patients/index.js';
export * from './src/privacy/index.js';
export * from './src/reports/index.js';
export * from './src/spreadsheets/index.js';
