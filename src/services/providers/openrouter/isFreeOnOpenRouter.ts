import { getUpstreamName, type Model } from '@/types/model';

/** False for a model that is free only because the operator pays: it would bill a user's own key. */
export function isFreeOnOpenRouter(model: Pick<Model, 'id' | 'source' | 'access'>): boolean {
  if (model.source !== 'openrouter' || model.access !== 'free') return false;
  const name = getUpstreamName(model.id);
  return name.endsWith(':free') || name === 'openrouter/free';
}
