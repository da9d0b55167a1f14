import { CHAT_TEMPLATE } from './chatTemplate';
import { encodeGguf, type MetadataValue } from './encodeGguf';
import { SCRIPTED_MODEL_NAME, SCRIPTED_REPLIES } from './scriptedReplies';
import { createVocabulary, type Vocabulary } from './vocabulary';
import {
  createScriptedTensors,
  EMBEDDING_LENGTH,
  FEED_FORWARD_LENGTH,
  HEAD_COUNT,
  HEAD_LENGTH,
  ROPE_ANGLE_RADIANS,
} from './weights';

const CONTEXT_LENGTH = 8192;

function createMetadata(vocabulary: Vocabulary): Record<string, MetadataValue> {
  return {
    'general.architecture': { type: 'string', value: 'llama' },
    'general.name': { type: 'string', value: SCRIPTED_MODEL_NAME },
    'general.file_type': { type: 'uint32', value: 0 },
    'llama.context_length': { type: 'uint32', value: CONTEXT_LENGTH },
    'llama.embedding_length': { type: 'uint32', value: EMBEDDING_LENGTH },
    'llama.block_count': { type: 'uint32', value: 1 },
    'llama.feed_forward_length': { type: 'uint32', value: FEED_FORWARD_LENGTH },
    'llama.attention.head_count': { type: 'uint32', value: HEAD_COUNT },
    'llama.attention.head_count_kv': { type: 'uint32', value: HEAD_COUNT },
    'llama.attention.layer_norm_rms_epsilon': { type: 'float32', value: 1e-6 },
    'llama.rope.dimension_count': { type: 'uint32', value: HEAD_LENGTH },
    'llama.rope.freq_base': { type: 'float32', value: ROPE_ANGLE_RADIANS ** -2 },
    'llama.vocab_size': { type: 'uint32', value: vocabulary.tokens.length },
    'tokenizer.ggml.model': { type: 'string', value: 'gpt2' },
    'tokenizer.ggml.pre': { type: 'string', value: 'gpt-2' },
    'tokenizer.ggml.tokens': {
      type: 'array',
      elementType: 'string',
      elements: vocabulary.tokens.map((token) => ({ type: 'string', value: token.text })),
    },
    'tokenizer.ggml.token_type': {
      type: 'array',
      elementType: 'int32',
      elements: vocabulary.tokens.map((token) => ({ type: 'int32', value: token.type })),
    },
    'tokenizer.ggml.merges': {
      type: 'array',
      elementType: 'string',
      elements: vocabulary.merges.map((merge) => ({ type: 'string', value: merge })),
    },
    'tokenizer.ggml.bos_token_id': { type: 'uint32', value: vocabulary.bosId },
    'tokenizer.ggml.eos_token_id': { type: 'uint32', value: vocabulary.eosId },
    'tokenizer.ggml.add_bos_token': { type: 'bool', value: false },
    'tokenizer.chat_template': { type: 'string', value: CHAT_TEMPLATE },
  };
}

/**
 * Generates a 625 KB test model from constructed weights. It recites SCRIPTED_REPLIES, so it tests
 * the path through llama.cpp and says nothing about answer quality. A prompt costs a token per byte.
 */
export function generateScriptedGguf(
  metadataOverrides: Record<string, MetadataValue> = {},
): Buffer {
  const vocabulary = createVocabulary(SCRIPTED_REPLIES);
  const metadata = { ...createMetadata(vocabulary), ...metadataOverrides };
  return encodeGguf(metadata, createScriptedTensors(vocabulary));
}
