import type { Billing } from '../Billing';

/** The app links no store billing library, so it reports the store as unavailable. */
export function createUnavailableBilling(): Billing {
  return {
    getStoreName: async () => null,
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => [],
    finish: async () => {},
    subscribe: () => () => {},
  };
}
