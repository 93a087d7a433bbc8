const DefaultSequencer = require('@jest/test-sequencer').default;
const { partition } = require('es-toolkit');

/**
 * Starts with the tests that both presets run, which load every module. With a cold cache, each worker
 * then compiles for one preset, instead of both compiling the same modules for the first.
 */
module.exports = class BothPlatformsFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return partition(super.sort(tests), (test) => test.path.includes('/both-platforms/')).flat();
  }
};
