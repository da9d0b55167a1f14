import { useStore } from 'zustand';

import type { Model } from '@/types/model';

import { useServices } from './useServices';

export function useModel(modelId: string | null): Model | undefined {
  const { models } = useServices();
  return useStore(models.store, ({ modelsById }) => modelsById.get(modelId ?? ''));
}
