import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

/** Returns a number that increases whenever stored artifacts may have changed. */
export function useArtifactRevision(): number {
  return useStore(useServices().artifacts.store, (state) => state.revision);
}
