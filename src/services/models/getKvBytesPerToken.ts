const F16_BYTES = 2;

/** Reads a number, or the largest of the per-layer numbers that some architectures store. */
function readNumber(value: unknown): number | undefined {
  const numbers = [value].flat().filter((item): item is number => typeof item === 'number');
  return numbers.length > 0 ? Math.max(...numbers) : undefined;
}

/**
 * Returns the f16 KV cache size of one token from GGUF metadata, which is also Ollama's `model_info`.
 * It is an upper bound for sliding-window and hybrid models, and 0 if a needed key is missing.
 */
export function getKvBytesPerToken(metadata: Record<string, unknown>): number {
  const architecture = String(metadata['general.architecture']);
  const getValue = (key: string) => readNumber(metadata[`${architecture}.${key}`]);
  const headCount = getValue('attention.head_count');
  if (!headCount) return 0;
  const headLength = (getValue('embedding_length') ?? 0) / headCount;
  const keyLength = getValue('attention.key_length') ?? headLength;
  const valueLength = getValue('attention.value_length') ?? headLength;
  const kvHeadCount = getValue('attention.head_count_kv') ?? headCount;
  return (getValue('block_count') ?? 0) * kvHeadCount * (keyLength + valueLength) * F16_BYTES;
}
