const ExpoEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/**
 * Cancels a test file's pending timers when it ends. Reanimated mocks animation frames with timers,
 * from the moment it is imported, and Jest warns when one of them fires after the teardown.
 */
module.exports = class PlatformEnvironment extends ExpoEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    const { setTimeout } = this.global;
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
