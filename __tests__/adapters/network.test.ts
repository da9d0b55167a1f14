import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createNativeNetwork } from '@/adapters/native/network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

function getMappedState(state: object) {
  jest.mocked(NetInfo.fetch).mockResolvedValue(state as NetInfoState);
  return createNativeNetwork().getState();
}

test("disables NetInfo's requests to Google", () => {
  createNativeNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', async (isConnected, isOnline) => {
  const state = await getMappedState({ isConnected, isInternetReachable: null, details: null });

  expect(state.isOnline).toBe(isOnline);
});

test('applies isInternetReachable on Android only', async () => {
  const state = await getMappedState({
    isConnected: true,
    isInternetReachable: false,
    details: null,
  });

  expect(state.isOnline).toBe(Platform.OS === 'ios');
});

test('reports an expensive connection as metered', async () => {
  const state = await getMappedState({
    isConnected: true,
    details: { isConnectionExpensive: true },
  });

  expect(state.isMetered).toBe(true);
});
