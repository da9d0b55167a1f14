import type { AccessState } from '@/services/models/getAvailability';
import { toModel } from '@/services/models/toModel';
import type { Model } from '@/types/model';

import {
  createModelEntry,
  FREE_ENTRY,
  HOSTED_ENTRY,
  PAID_ENTRY,
  VIDEO_ENTRY,
} from './modelEntries';

export const HOSTED_MODEL = toModel(HOSTED_ENTRY);
export const FREE_MODEL = toModel(FREE_ENTRY);
export const PAID_MODEL = toModel(PAID_ENTRY);
export const VIDEO_MODEL = toModel(VIDEO_ENTRY);
export const OLLAMA_MODEL = toModel(createModelEntry('ollama:studio'));
export const LOCAL_MODEL: Model = {
  ...toModel(createModelEntry('local:a')),
  downloadState: 'ready',
};

export const LOCAL_PROFILE: AccessState = {
  isOnline: true,
  isOllamaReachable: true,
  hasOpenRouterKey: false,
  account: null,
  totalMemoryBytes: 8e9,
};
