// The Firestore emulator notifies listeners on the thread of a commit, which has two faults:
// - If a listen stream ends at that moment, the commit fails, and the emulator logs COMMIT_FAULT.
// - If a listener opens at that moment, their messages interleave, and the client logs STREAM_FAULT.
// A failed test runs again only if one of them was logged while it ran.
const { existsSync, readFileSync, statSync } = require('node:fs');
const { setTimeout: sleep } = require('node:timers/promises');
const { TestEnvironment } = require('jest-environment-node');

const COMMIT_FAULT = 'StreamTransportClosedException';
const STREAM_FAULT = 'Received message larger than max';

const LOG_PATH = 'firestore-debug.log';
const LOG_FLUSH_DELAY_MS = 500;

function getLogSize() {
  return existsSync(LOG_PATH) ? statSync(LOG_PATH).size : 0;
}

module.exports = class EmulatorEnvironment extends TestEnvironment {
  finalErrorsByTest = new Map();

  async hasLoggedFault() {
    await sleep(LOG_FLUSH_DELAY_MS);
    return (
      this.global.firestoreErrors.some(text => text.includes(STREAM_FAULT)) ||
      (getLogSize() > this.logOffset &&
        readFileSync(LOG_PATH).includes(COMMIT_FAULT, this.logOffset))
    );
  }

  async handleTestEvent({ name, test }) {
    const finalErrors = this.finalErrorsByTest.get(test);
    if (name === 'setup' || name === 'test_start') {
      this.logOffset = getLogSize();
      this.global.firestoreErrors = [];
    }
    if (name === 'test_start') {
      // Jest retries every failure, but it does not run a test that already has errors.
      test.errors.push(...(finalErrors ?? []));
    }
    const hasNewFailure =
      name === 'test_done' && test.errors.length > 0 && !finalErrors;
    if (hasNewFailure && !(await this.hasLoggedFault())) {
      this.finalErrorsByTest.set(test, [...test.errors]);
    }
  }
};
