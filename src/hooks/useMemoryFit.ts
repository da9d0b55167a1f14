import { getMemoryFit, type MemoryFit, type MemoryProfile } from '@/services/models/getMemoryFit';

import { useServices } from './useServices';

/** Returns how a model fits this device's memory, or null if that is unknown. */
export function useMemoryFit(profile: MemoryProfile | undefined): MemoryFit | null {
  const { device } = useServices().adapters;
  return profile ? getMemoryFit(profile, device.totalMemoryBytes) : null;
}
