import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PurchaseOutcome } from '../fakes/billing';
import type { BrowserAdapters } from './createBrowserAdapters';

/** The state of the simulated phone. It survives a reload, as it survives a restart of the app. */
export interface DeviceSettings {
  isAirplaneMode: boolean;
  isMetered: boolean;
  isMicrophoneGranted: boolean;
  purchaseOutcome: PurchaseOutcome;
  totalMemoryBytes: number | null;
  /** Null reports the real disk. */
  freeDiskBytes: number | null;
}

function applySettings(adapters: BrowserAdapters, settings: DeviceSettings): void {
  adapters.network.setAirplaneMode(settings.isAirplaneMode);
  adapters.network.setMetered(settings.isMetered);
  adapters.speech.setPermission(settings.isMicrophoneGranted);
  adapters.billing.setOutcome(settings.purchaseOutcome);
  adapters.device.totalMemoryBytes = settings.totalMemoryBytes;
  adapters.files.setFreeBytes(settings.freeDiskBytes);
}

/** Creates a store whose every change is applied to the fakes in `adapters`. */
export function createDeviceSettingsStore(adapters: BrowserAdapters): StoreApi<DeviceSettings> {
  const defaults: DeviceSettings = {
    isAirplaneMode: false,
    isMetered: false,
    isMicrophoneGranted: true,
    purchaseOutcome: 'paid',
    totalMemoryBytes: adapters.device.totalMemoryBytes,
    freeDiskBytes: null,
  };
  const storage = createJSONStorage<DeviceSettings>(() => sessionStorage);
  const store = createStore<DeviceSettings>()(persist(() => defaults, { name: 'device', storage }));
  applySettings(adapters, store.getState());
  store.subscribe((settings) => applySettings(adapters, settings));
  return store;
}
