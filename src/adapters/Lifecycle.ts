export type LifecycleEvent = 'foreground' | 'background' | 'memoryWarning';

export interface Lifecycle {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: LifecycleEvent) => void): () => void;
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  acquireWakeLock(): () => void;
  /** Keeps the process running in the background until the returned function is called. Calls may overlap. */
  startBackgroundWork(notification: { title: string; description: string }): () => void;
}
