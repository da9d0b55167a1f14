import type { Ad, AdSlot } from '@/adapters/AdSlot';

export interface FakeAdSlot extends AdSlot {
  setAd(ad: Ad | null): void;
}

export function createFakeAdSlot(): FakeAdSlot {
  let currentAd: Ad | null = { type: 'promotion', promotion: 'adFree' };
  return {
    loadAd: async () => currentAd,
    setAd(ad) {
      currentAd = ad;
    },
  };
}
