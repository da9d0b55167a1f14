const { TestEnvironment } = require('jest-environment-node');

/** React Native's test environment, which also keeps Node's networking for the test adapters. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      TextDecoder,
      URL,
      URLSearchParams,
    };
  }
};
