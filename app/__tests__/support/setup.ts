import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// An answer that comes after its test is kept for weeks, and that timer would keep Jest running.
const timers = require('node:timers');
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => timers.setTimeout(run, delay).unref(),
  setInterval: (run, delay) => timers.setInterval(run, delay).unref(),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

// The server answers when it likes, which no `act` can wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Node's network stands in for the phone's, so that screens reach the real server.
jest.mock('axios', () => {
  const axios = jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs');
  const httpAgent = new (require('node:http').Agent)({ keepAlive: false });
  return {
    ...axios,
    create: (config) => axios.create({ ...config, adapter: 'http', proxy: false, httpAgent }),
  };
});
globalThis.WebSocket = class extends jest.requireActual('../../../node_modules/ws/index.js') {
  constructor(url) {
    super(url);
    this.on('error', () => undefined);
  }
};

jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, and FlashList mounts every row of a list that has no size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(80),
  };
});
