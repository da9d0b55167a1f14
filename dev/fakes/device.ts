import type { Device, HapticFeedback } from '@/adapters/Device';

import packageJson from '../../package.json';

/** Assign `totalMemoryBytes` or `locale` to simulate another device. */
export interface FakeDevice extends Device {
  locale: string;
  copiedTexts: string[];
  haptics: HapticFeedback[];
  openedUrls: string[];
  systemSettingsOpenCount: number;
}

const DEFAULT_MEMORY_BYTES = 8_000_000_000;

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    appVersion: packageJson.version,
    totalMemoryBytes: DEFAULT_MEMORY_BYTES,
    locale: 'en-US',
    copiedTexts: [],
    haptics: [],
    openedUrls: [],
    systemSettingsOpenCount: 0,
    getLocale: () => device.locale,
    createUuid: () => crypto.randomUUID(),
    copyText: async (text) => void device.copiedTexts.push(text),
    playHaptic: (feedback) => void device.haptics.push(feedback),
    openUrl: async (url) => void device.openedUrls.push(url),
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
  };
  return device;
}
