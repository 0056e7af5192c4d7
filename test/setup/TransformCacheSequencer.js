const DefaultSequencer = require('@jest/test-sequencer').default;

const isAppTest = (test) => /acceptance.+\.tsx$/.test(test.path);

const isNodeTest = (test) => test.context.config.displayName.name === 'node';

/**
 * Starts one test that mounts the app, and gives the other workers the Node tests while it fills the transform cache.
 * In the default order, every worker transforms the same React Native modules at the same time.
 */
module.exports = class TransformCacheSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const leadingTests = [...sortedTests.filter(isAppTest).slice(0, 1), ...sortedTests.filter(isNodeTest)];
    return [...new Set([...leadingTests, ...sortedTests])];
  }
};
