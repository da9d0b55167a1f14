import { registerCleanup } from '../../support/cleanup';

/** Fakes the clock of the code under test for the current test. Sockets keep working. */
export function installFakeClock(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  registerCleanup(() => jest.useRealTimers());
}
