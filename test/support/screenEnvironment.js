const { TestEnvironment } = require('jest-environment-node');
const { JSDOM, VirtualConsole } = require('jsdom');

/** React Native's Jest environment, plus the XMLHttpRequest that Firestore uses on a phone. */
module.exports = class ScreenEnvironment extends TestEnvironment {
  // Without "node", so that Firebase resolves to its React Native build.
  customExportConditions = ['require', 'react-native'];
  timers = [];

  async setup() {
    await super.setup();
    // jsdom's default console logs each failed request, which React Native does not.
    this.dom = new JSDOM('', { url: 'http://127.0.0.1', virtualConsole: new VirtualConsole() });
    this.global.XMLHttpRequest = this.dom.window.XMLHttpRequest;

    // Firestore's transport and RTK Query's cache leave timeouts that outlast an unmount. On a
    // phone they end with the process, so here they end with the test file.
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.dom?.window.close();
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
