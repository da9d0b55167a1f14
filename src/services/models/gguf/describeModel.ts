import { SatchelError } from '@/types/SatchelError';
import type { GgufSummary } from '@/types/localModel';
import type { Capability } from '@/types/model';

import { getKvBytesPerToken } from '../getKvBytesPerToken';
import { QUANTIZATION_NAMES } from './ggmlTypes';
import type { GgufMetadata } from './parseGgufHeader';

const PROJECTOR_ARCHITECTURE = 'clip';
const CODE_PATTERN = /cod(e|er|ing)|devstral/i;
const REASONING_TEMPLATE_PATTERN = /<think>|\[THINK\]|enable_thinking|reasoning_(content|effort)/;
const TOOL_TEMPLATE_PATTERN = /\btools\b/;

function getText(metadata: GgufMetadata, key: string): string {
  const value = metadata[key];
  return typeof value === 'string' ? value.trim() : '';
}

/** llama.cpp reports tool support only after a load, so it is inferred from the chat template. */
function getCapabilities(metadata: GgufMetadata): Capability[] {
  const labels = [metadata['general.name'], metadata['general.tags']].flat().join(' ');
  const template =
    getText(metadata, 'tokenizer.chat_template') +
    getText(metadata, 'tokenizer.chat_template.tool_use');
  const capabilities: Capability[] = [];
  if (CODE_PATTERN.test(labels)) capabilities.push('code');
  if (REASONING_TEMPLATE_PATTERN.test(template)) capabilities.push('reasoning');
  if (TOOL_TEMPLATE_PATTERN.test(template)) capabilities.push('document');
  return capabilities;
}

/** Embedding models, adapters and image models are GGUF files too. */
function canGenerateText(metadata: GgufMetadata, architecture: string): boolean {
  return (
    metadata['tokenizer.ggml.model'] !== undefined &&
    metadata['general.type'] !== 'adapter' &&
    metadata[`${architecture}.attention.causal`] !== false &&
    !metadata[`${architecture}.pooling_type`]
  );
}

/** Throws a SatchelError unless the metadata describes a whole chat model. */
export function describeModel(metadata: GgufMetadata): GgufSummary {
  const architecture = getText(metadata, 'general.architecture');
  const splitCount = Number(metadata['split.count'] ?? 1);
  const maxContextTokens = Number(metadata[`${architecture}.context_length`]);
  if (architecture === PROJECTOR_ARCHITECTURE) {
    throw new SatchelError('gguf_projector_only', `general.architecture is ${architecture}`);
  }
  if (splitCount > 1) throw new SatchelError('gguf_split', `split.count is ${splitCount}`);
  if (!(maxContextTokens > 0) || !canGenerateText(metadata, architecture)) {
    throw new SatchelError(
      'gguf_not_chat_model',
      `architecture "${architecture}" generates no text`,
    );
  }
  return {
    name: getText(metadata, 'general.name') || null,
    architecture,
    quantization: QUANTIZATION_NAMES[Number(metadata['general.file_type'])] ?? null,
    maxContextTokens,
    kvBytesPerToken: getKvBytesPerToken(metadata),
    capabilities: getCapabilities(metadata),
  };
}

export function assertVisionProjector(metadata: GgufMetadata): void {
  const architecture = getText(metadata, 'general.architecture');
  if (architecture === PROJECTOR_ARCHITECTURE && metadata['clip.has_vision_encoder'] !== false) {
    return;
  }
  throw new SatchelError(
    'gguf_not_projector',
    `architecture "${architecture}" has no vision encoder`,
  );
}
