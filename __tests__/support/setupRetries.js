// EmulatorEnvironment.js limits these retries to two faults of the emulator connection.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
