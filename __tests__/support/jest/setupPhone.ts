import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

declare const nodeNetworkGlobals: Record<string, unknown>;

// jest-expo installs expo/fetch over a mock native module, which cannot reach a test server.
// Libraries that see Node's Buffer also expect Node's TextDecoder.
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
// jest-expo has no mocks of the native media players.
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) };
  return {
    setAudioModeAsync: async () => {},
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ isLoaded: true, playing: false, currentTime: 0, duration: 1 }),
  };
});
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});
// There is no layout in Jest. With the sizes in FlashList's own setup file, only nine rows render.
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
