// EmulatorEnvironment.js limits these retries to one fault of the emulator.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
