import { MEDIA_KINDS, type MediaKind } from '@/types/artifact';
import type { Model } from '@/types/model';

/** Returns what a model makes when it takes the user's text as a prompt instead of chatting. */
export function getPromptedMediaKind(model: Model | undefined): MediaKind | undefined {
  if (!model || model.canChat) return undefined;
  return MEDIA_KINDS.find((kind) => model.capabilities.includes(kind));
}
