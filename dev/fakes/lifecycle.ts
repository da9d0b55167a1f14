import type { Lifecycle, LifecycleEvent } from '@/adapters/Lifecycle';

export interface FakeLifecycle extends Lifecycle {
  emitEvent(event: LifecycleEvent): void;
  getListenerCount(): number;
  getWakeLockCount(): number;
  getBackgroundWorkCount(): number;
}

function addToSet<T>(set: Set<T>, member: T): () => void {
  set.add(member);
  return () => void set.delete(member);
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(event: LifecycleEvent) => void>();
  const wakeLocks = new Set<symbol>();
  const backgroundWork = new Set<symbol>();
  return {
    subscribe: (listener) => addToSet(listeners, listener),
    acquireWakeLock: () => addToSet(wakeLocks, Symbol()),
    startBackgroundWork: () => addToSet(backgroundWork, Symbol()),
    emitEvent: (event) => [...listeners].forEach((listener) => listener(event)),
    getListenerCount: () => listeners.size,
    getWakeLockCount: () => wakeLocks.size,
    getBackgroundWorkCount: () => backgroundWork.size,
  };
}
