// The Firestore emulator sometimes fails a commit because another client's listen stream ends at
// the same moment, and a new connection sometimes stalls. A failed test runs again only if the
// emulator logged that fault meanwhile, or if it took as long as a stall.
const { existsSync, readFileSync, statSync } = require('node:fs');
const { setTimeout: sleep } = require('node:timers/promises');
const { TestEnvironment } = require('jest-environment-node');

const LOG_PATH = 'firestore-debug.log';
const LOG_FLUSH_DELAY_MS = 500;
const FAULT_NAME = 'StreamTransportClosedException';

// A stall lasts about 10 seconds or longer.
const MIN_STALL_DURATION_MS = 9000;

function getLogSize() {
  return existsSync(LOG_PATH) ? statSync(LOG_PATH).size : 0;
}

async function hasLoggedFault(startOffset) {
  await sleep(LOG_FLUSH_DELAY_MS);
  return (
    getLogSize() > startOffset &&
    readFileSync(LOG_PATH).includes(FAULT_NAME, startOffset)
  );
}

module.exports = class EmulatorEnvironment extends TestEnvironment {
  finalErrorsByTest = new Map();

  async handleTestEvent({ name, test }) {
    const finalErrors = this.finalErrorsByTest.get(test);
    if (name === 'test_start') {
      this.logOffset = getLogSize();
      this.startTime = performance.now();
      // Jest retries every failure, but it does not run a test that already has errors.
      test.errors.push(...(finalErrors ?? []));
    }
    const hasNewFailure =
      name === 'test_done' && test.errors.length > 0 && !finalErrors;
    if (
      hasNewFailure &&
      performance.now() - this.startTime < MIN_STALL_DURATION_MS &&
      !(await hasLoggedFault(this.logOffset))
    ) {
      this.finalErrorsByTest.set(test, [...test.errors]);
    }
  }
};
