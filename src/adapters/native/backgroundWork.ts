import { Mutex } from 'async-mutex';
import BackgroundService from 'react-native-background-actions';

import type { Lifecycle } from '../Lifecycle';

type WorkNotification = Parameters<Lifecycle['startBackgroundWork']>[0];

/** Android ends an app that stops a foreground service before the service has posted its notification. */
const STOP_DELAY_MS = 2000;

/** The work itself runs outside the library's task, which ends with `BackgroundService.stop`. */
function waitForStop(): Promise<void> {
  return new Promise(() => {});
}

/** Starts, updates or stops the service so that it shows `notification`. */
async function updateService(notification: WorkNotification | undefined): Promise<void> {
  if (!notification) {
    if (BackgroundService.isRunning()) await BackgroundService.stop();
    return;
  }
  const texts = { taskTitle: notification.title, taskDesc: notification.description };
  if (BackgroundService.isRunning()) return BackgroundService.updateNotification(texts);
  await BackgroundService.start(waitForStop, {
    ...texts,
    taskName: 'SatchelBackgroundWork',
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    foregroundServiceType: ['dataSync'],
  });
}

/**
 * Runs one foreground service on Android for all overlapping work, with the newest work's
 * notification. iOS grants about 30 seconds in the background instead.
 */
export function createBackgroundWorkStarter(): Lifecycle['startBackgroundWork'] {
  const notifications = new Map<symbol, WorkNotification>();
  const mutex = new Mutex();

  function synchronizeService(): void {
    // Android refuses to start a service from the background. The work then continues without one.
    mutex.runExclusive(() => updateService([...notifications.values()].at(-1))).catch(console.warn);
  }

  return (notification) => {
    const workId = Symbol();
    notifications.set(workId, notification);
    synchronizeService();
    return () => {
      setTimeout(() => {
        notifications.delete(workId);
        synchronizeService();
      }, STOP_DELAY_MS);
    };
  };
}
