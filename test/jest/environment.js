const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'UTC';

/** Runs every test in UTC and backs `setTimeZone`: `process.env` in the sandbox is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setProcessTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
