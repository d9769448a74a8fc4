const { TestEnvironment } = require('jest-environment-node');

/** A test file sees only a copy of `process.env`, so the time zone is set from outside it. */
module.exports = class UtcMinus8Environment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    // The names of the Etc zones have the opposite sign.
    process.env.TZ = 'Etc/GMT+8';
    await super.setup();
  }

  async teardown() {
    await super.teardown();
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
  }
};
