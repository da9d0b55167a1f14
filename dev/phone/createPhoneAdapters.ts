import type { Adapters } from '@/adapters/Adapters';
import { createNativeAdapters } from '@/adapters/native/createNativeAdapters';

import { entryConfig } from '../entryConfig';
import { createFakeAdSlot } from '../fakes/adSlot';
import { createFakeBilling } from '../fakes/billing';

export function createPhoneAdapters(): Adapters {
  const { serverUrl, openRouterBaseUrl } = entryConfig;
  return {
    ...createNativeAdapters({ serverUrl, openRouterBaseUrl }),
    adSlot: createFakeAdSlot(),
    billing: createFakeBilling(),
  };
}
