import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getAvailability } from '@/services/models/getAvailability';
import type { Availability } from '@/types/model';

import { useServices } from './useServices';

/** A null `modelId` gives the reason `model_missing`. */
export function useAvailability(modelId: string | null): Availability {
  const { models } = useServices();
  return useStore(
    models.store,
    useShallow(({ modelsById, access }) => getAvailability(modelsById.get(modelId ?? ''), access)),
  );
}
