const {default: TestRunner} = require('jest-runner');

/** Runs a project's test files one after another. */
module.exports = class SerialRunner extends TestRunner {
  isSerial = true;
};
