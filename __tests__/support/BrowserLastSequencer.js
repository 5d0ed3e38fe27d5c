const { default: Sequencer } = require('@jest/test-sequencer');
const sortBy = require('lodash/sortBy');

/** The emulator never drops a closed browser's listeners, which slows down every later commit. */
module.exports = class BrowserLastSequencer extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), ({ path }) =>
      /__tests__.browser/.test(path),
    );
  }
};
