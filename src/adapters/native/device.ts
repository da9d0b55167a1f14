import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { totalMemory } from 'expo-device';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Device, HapticFeedback } from '../Device';

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  send: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  completion: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
};

export function createNativeDevice(): Device {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    totalMemoryBytes: totalMemory,
    // Android appends regional preferences as a Unicode extension, as in `en-US-u-mu-celsius`.
    getLocale: () => getLocales()[0].languageTag.replace(/-u-.*/, ''),
    createUuid: () => randomUUID(),
    copyText: async (text) => void (await setStringAsync(text)),
    playHaptic: (feedback) => void HAPTICS[feedback]().catch(console.warn),
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
