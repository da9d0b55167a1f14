import { createHash } from 'node:crypto';

import { encodeGguf, type MetadataValue } from '../../../../dev/gguf/encodeGguf';

type PlainMetadata = Record<string, string | number | boolean | undefined>;

const BYTES_PER_FLOAT = 4;
const CHAT_MODEL_METADATA: PlainMetadata = {
  'general.architecture': 'llama',
  'general.name': 'Compact 3B',
  'general.file_type': 15,
  'llama.context_length': 32_768,
  'llama.block_count': 28,
  'llama.embedding_length': 3072,
  'llama.attention.head_count': 24,
  'llama.attention.head_count_kv': 8,
  'tokenizer.ggml.model': 'gpt2',
};

function toMetadataValue(value: string | number | boolean): MetadataValue {
  if (typeof value === 'string') return { type: 'string', value };
  return typeof value === 'number' ? { type: 'uint32', value } : { type: 'bool', value };
}

function encodeFile(metadata: PlainMetadata, floatCount: number, seed: number): Buffer {
  const entries = Object.entries(metadata).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, toMetadataValue(value)]],
  );
  const data = new Float32Array(floatCount);
  for (let index = 0; index < floatCount; index++) data[index] = index + seed;
  return encodeGguf(Object.fromEntries(entries), { weight: { shape: [floatCount], data } });
}

interface FixtureOptions {
  /** An undefined value removes the key. */
  metadata?: PlainMetadata;
  /** A multiple of 32. */
  fileSize?: number;
  /** Files with different seeds differ in all of their tensor data. */
  seed?: number;
}

/** Returns a file that passes verification. Only a fake Llama can load it. */
export function createGgufFixture(options: FixtureOptions = {}): Buffer {
  const { fileSize = 4096, seed = 0 } = options;
  const metadata = { ...CHAT_MODEL_METADATA, ...options.metadata };
  const headerSize = encodeFile(metadata, 0, seed).length;
  return encodeFile(metadata, (fileSize - headerSize) / BYTES_PER_FLOAT, seed);
}

export function createProjectorFixture(): Buffer {
  return encodeFile({ 'general.architecture': 'clip', 'clip.has_vision_encoder': true }, 64, 0);
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
