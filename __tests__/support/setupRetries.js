// EmulatorEnvironment.js limits these retries to two faults of the Firestore emulator.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
