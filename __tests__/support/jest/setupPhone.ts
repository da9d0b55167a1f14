import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

declare const nodeNetworkGlobals: Record<string, unknown>;

// jest-expo installs expo/fetch over a mock native module, which cannot reach a test server.
for (const [name, value] of Object.entries(nodeNetworkGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// There is no layout in Jest. The package's own setup file sets these sizes too, but with a window
// that holds only nine rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 20 }),
  };
});

setUpTests();
configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
