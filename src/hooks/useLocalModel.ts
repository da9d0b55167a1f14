import { useStore } from 'zustand';

import type { LocalModel } from '@/types/localModel';

import { useServices } from './useServices';

export function useLocalModel(modelId: string | null): LocalModel | undefined {
  const { localModels } = useServices();
  return useStore(localModels.store, ({ models }) => models.find(({ id }) => id === modelId));
}
