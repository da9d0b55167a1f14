import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { Lifecycle } from '../Lifecycle';
import { createBackgroundWorkStarter } from './backgroundWork';

export function createNativeLifecycle(): Lifecycle {
  let wakeLockCount = 0;
  return {
    subscribe(listener) {
      const subscriptions = [
        // The iOS state `inactive` lasts for a permission prompt or the app switcher, and is ignored.
        AppState.addEventListener('change', (state) => {
          if (state === 'active') listener('foreground');
          if (state === 'background') listener('background');
        }),
        AppState.addEventListener('memoryWarning', () => listener('memoryWarning')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    acquireWakeLock() {
      wakeLockCount += 1;
      const tag = `wake-lock-${wakeLockCount}`;
      // Both calls reject on Android while the app has no activity, when there is no screen to keep on.
      const activation = activateKeepAwakeAsync(tag).catch(console.warn);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
    },
    startBackgroundWork: createBackgroundWorkStarter(),
  };
}
