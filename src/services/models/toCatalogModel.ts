import type { LocalModel } from '@/types/localModel';
import { CAPABILITIES, type Capability, type Model } from '@/types/model';

import { getMemoryFit } from './getMemoryFit';

const DEFAULT_CONTEXT_TOKENS = 8192;
const LOW_MEMORY_CONTEXT_TOKENS = 4096;

/**
 * Converts a downloaded or imported model. `listedCapabilities` come from the server's list and add
 * to those in the metadata; vision always depends on the projector.
 */
export function toCatalogModel(
  { id, name, metadata, weights, projector, loadPolicy }: LocalModel,
  totalMemoryBytes: number | null,
  listedCapabilities: Capability[] = [],
): Model {
  const hasProjector = projector?.status.state === 'ready';
  const projectorBytes = hasProjector ? (projector.bytes ?? 0) : 0;
  const fileSize = weights.bytes === null ? undefined : weights.bytes + projectorBytes;
  const capabilities = [...(metadata?.capabilities ?? []), ...listedCapabilities];
  const kvBytesPerToken = metadata?.kvBytesPerToken;
  const defaultFit = getMemoryFit(
    { fileSize, kvBytesPerToken, contextTokens: DEFAULT_CONTEXT_TOKENS },
    totalMemoryBytes,
  );
  const isLowMemory = defaultFit !== null && defaultFit.level !== 'fits';
  const contextTokens = isLowMemory ? LOW_MEMORY_CONTEXT_TOKENS : DEFAULT_CONTEXT_TOKENS;

  return {
    id,
    source: 'local',
    name,
    capabilities: CAPABILITIES.filter((capability) =>
      capability === 'vision' ? hasProjector : capabilities.includes(capability),
    ),
    access: 'free',
    contextTokens: Math.min(contextTokens, metadata?.maxContextTokens ?? contextTokens),
    maxContextTokens: metadata?.maxContextTokens,
    canChat: true,
    fileSize,
    kvBytesPerToken,
    loadPolicy,
    localPath: weights.path,
    downloadState: weights.status.state,
  };
}
