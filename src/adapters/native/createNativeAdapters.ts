import type { Adapters } from '../Adapters';
import { createPromotionAdSlot } from './adSlot';
import { createUnavailableBilling } from './billing';
import { createNativeDevice } from './device';
import { createNativeFileSystem } from './fileSystem';
import { createNativeKeyValueStore } from './keyValueStore';
import { createNativeLifecycle } from './lifecycle';
import { createNativeLlama } from './llama';
import { createNativeNetwork } from './network';
import { createNativePdf } from './pdf';
import { createNativePickers } from './pickers';
import { createNativeSecretStore } from './secretStore';
import { createNativeSharing } from './sharing';
import { createNativeSpeech } from './speech';
import { createNativeSqlite } from './sqlite';

export function createNativeAdapters(
  addresses: Pick<Adapters, 'serverUrl' | 'openRouterBaseUrl'>,
): Adapters {
  const files = createNativeFileSystem();
  return {
    ...addresses,
    adSlot: createPromotionAdSlot(),
    billing: createUnavailableBilling(),
    device: createNativeDevice(),
    files,
    keyValue: createNativeKeyValueStore(),
    lifecycle: createNativeLifecycle(),
    llama: createNativeLlama(),
    network: createNativeNetwork(),
    pdf: createNativePdf(files),
    pickers: createNativePickers(),
    secrets: createNativeSecretStore(),
    sharing: createNativeSharing(),
    speech: createNativeSpeech(),
    sqlite: createNativeSqlite(),
  };
}
