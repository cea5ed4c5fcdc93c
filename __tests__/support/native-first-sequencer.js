const { default: Sequencer } = require('@jest/test-sequencer');
const partition = require('lodash/partition');

const isNativeTest = ({ context }) => ['ios', 'android'].includes(context.config.displayName.name);

/** With no recorded timings Jest starts the largest files first. The native one is small but slowest. */
module.exports = class NativeFirstSequencer extends Sequencer {
  sort(tests) {
    return partition(super.sort(tests), isNativeTest).flat();
  }
};
