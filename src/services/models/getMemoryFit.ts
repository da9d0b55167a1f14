import type { Model } from '@/types/model';

/** llama.cpp's compute buffers and the app itself. */
const RUNTIME_OVERHEAD_BYTES = 300_000_000;
const COMFORTABLE_MEMORY_RATIO = 1 / 2;
const USABLE_MEMORY_RATIO = 2 / 3;

export type MemoryProfile = Pick<Model, 'fileSize' | 'kvBytesPerToken' | 'contextTokens'>;

export interface MemoryFit {
  level: 'fits' | 'tight' | 'tooLarge';
  requiredBytes: number;
  usableBytes: number;
}

/**
 * Estimates whether a model fits in memory, or returns null if a size is unknown. Before a download
 * `kvBytesPerToken` is unknown, so the estimate is a lower bound.
 */
export function getMemoryFit(
  { fileSize, kvBytesPerToken = 0, contextTokens }: MemoryProfile,
  totalMemoryBytes: number | null,
): MemoryFit | null {
  if (fileSize === undefined || totalMemoryBytes === null) return null;
  const requiredBytes = fileSize + kvBytesPerToken * contextTokens + RUNTIME_OVERHEAD_BYTES;
  const usableBytes = Math.round(totalMemoryBytes * USABLE_MEMORY_RATIO);
  if (requiredBytes > usableBytes) return { level: 'tooLarge', requiredBytes, usableBytes };
  const isComfortable = requiredBytes <= totalMemoryBytes * COMFORTABLE_MEMORY_RATIO;
  return { level: isComfortable ? 'fits' : 'tight', requiredBytes, usableBytes };
}
