import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, NativeModules, type AppStateStatus } from 'react-native';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// react-native-background-actions reads its native module on import.
const nativeService = {
  start: jest.fn(),
  stop: jest.fn(),
  updateNotification: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundActions = nativeService;

const DOWNLOAD_WORK = { title: 'Downloading', description: 'model.gguf' };
const REPLY_WORK = { title: 'Replying', description: 'On this device' };

async function createLifecycle() {
  return (await import('@/adapters/native/lifecycle')).createNativeLifecycle();
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await (await import('react-native-background-actions')).default.stop();
  jest.clearAllMocks();
});

test.each<[AppStateStatus, string[]]>([
  ['active', ['foreground']],
  ['background', ['background']],
  ['inactive', []],
])('maps the app state %s to %j', async (state, expectedEvents) => {
  const events: string[] = [];
  (await createLifecycle()).subscribe((event) => events.push(event));
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const [, handleChange] = calls.findLast(([name]) => name === 'change')!;

  handleChange(state);

  expect(events).toEqual(expectedEvents);
});

test('releases only its own wake lock', async () => {
  const lifecycle = await createLifecycle();
  const releaseFirstLock = lifecycle.acquireWakeLock();
  lifecycle.acquireWakeLock();

  releaseFirstLock();
  await jest.runAllTimersAsync();

  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
  expect(secondCall).not.toEqual(firstCall);
});

test('starts one dataSync service for overlapping work', async () => {
  const lifecycle = await createLifecycle();

  lifecycle.startBackgroundWork(DOWNLOAD_WORK);
  lifecycle.startBackgroundWork(REPLY_WORK);
  await jest.runAllTimersAsync();

  expect(nativeService.start.mock.calls).toEqual([
    [expect.objectContaining({ foregroundServiceType: ['dataSync'] })],
  ]);
});

test('keeps the service while other work runs', async () => {
  const lifecycle = await createLifecycle();
  lifecycle.startBackgroundWork(DOWNLOAD_WORK);

  const endWork = lifecycle.startBackgroundWork(REPLY_WORK);
  endWork();
  await jest.runAllTimersAsync();

  expect(nativeService.stop).not.toHaveBeenCalled();
});

test('stops the service after the last work ends', async () => {
  const lifecycle = await createLifecycle();

  const endWork = lifecycle.startBackgroundWork(DOWNLOAD_WORK);
  endWork();
  await jest.runAllTimersAsync();

  expect(nativeService.stop).toHaveBeenCalledTimes(1);
});

test('does not stop the service within 500 ms of its start', async () => {
  const lifecycle = await createLifecycle();

  const endWork = lifecycle.startBackgroundWork(DOWNLOAD_WORK);
  endWork();
  await jest.advanceTimersByTimeAsync(500);

  expect(nativeService.stop).not.toHaveBeenCalled();
});
