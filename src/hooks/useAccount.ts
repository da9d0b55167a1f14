import { useStore } from 'zustand';

import type { Account } from '@/types/account';

import { useServices } from './useServices';

/** Returns the signed-in account, or null for a local profile. */
export function useAccount(): Account | null {
  return useStore(useServices().account.store, (state) => state.account);
}
