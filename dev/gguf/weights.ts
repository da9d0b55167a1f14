// The weights of a one-block transformer that recites scripted replies. Attention finds the last
// trigger in the prompt, which selects a reply's first token; every later token follows from the
// token before it.
import type { Tensor } from './encodeGguf';
import type { TokenizedReply, Vocabulary } from './vocabulary';

export const EMBEDDING_LENGTH = 128;
export const HEAD_COUNT = 2;
export const HEAD_LENGTH = EMBEDDING_LENGTH / HEAD_COUNT;
export const FEED_FORWARD_LENGTH = 32;
/** The rotation per position of the RoPE pair at ROPE_ROW. */
export const ROPE_ANGLE_RADIANS = 3e-4;

const ROPE_ROW = HEAD_LENGTH / 2;
// Head 0 scores a trigger at 4000 * cos(QUERY_PHASE + distance * ROPE_ANGLE) and other tokens at 0.
const QUERY_PHASE_RADIANS = 0.6;
const ATTENTION_MAGNITUDE = Math.sqrt(4000 * Math.sqrt(HEAD_LENGTH));
/** Ranks a trigger above the default trigger of the same turn despite F16 rounding. */
const TRIGGER_PRIORITY_FACTOR = 1.0015;
/** `fallback` applies when prompt truncation has removed every trigger. */
const LOGIT = { fallback: 50, firstToken: 100, nextToken: 200 };

// Each embedding has two ones: BIAS_DIMENSION and one state dimension.
const BIAS_DIMENSION = 0;
const ORDINARY_TOKEN_DIMENSION = 1;
const FIRST_STATE_DIMENSION = 2;

function createMatrix(columnCount: number, rowCount: number): Tensor {
  return { shape: [columnCount, rowCount], data: new Float32Array(columnCount * rowCount) };
}

/** The scale makes RMSNorm the identity for a vector with two ones. */
function createNorm(): Tensor {
  const data = new Float32Array(EMBEDDING_LENGTH).fill(Math.sqrt(2 / EMBEDDING_LENGTH));
  return { shape: [EMBEDDING_LENGTH], data };
}

function createEmptyTensors(tokenCount: number) {
  return {
    'token_embd.weight': createMatrix(EMBEDDING_LENGTH, tokenCount),
    'blk.0.attn_norm.weight': createNorm(),
    'blk.0.attn_q.weight': createMatrix(EMBEDDING_LENGTH, EMBEDDING_LENGTH),
    'blk.0.attn_k.weight': createMatrix(EMBEDDING_LENGTH, EMBEDDING_LENGTH),
    'blk.0.attn_v.weight': createMatrix(EMBEDDING_LENGTH, EMBEDDING_LENGTH),
    'blk.0.attn_output.weight': createMatrix(EMBEDDING_LENGTH, EMBEDDING_LENGTH),
    'blk.0.ffn_norm.weight': createNorm(),
    'blk.0.ffn_gate.weight': createMatrix(EMBEDDING_LENGTH, FEED_FORWARD_LENGTH),
    'blk.0.ffn_up.weight': createMatrix(EMBEDDING_LENGTH, FEED_FORWARD_LENGTH),
    'blk.0.ffn_down.weight': createMatrix(FEED_FORWARD_LENGTH, EMBEDDING_LENGTH),
    'output_norm.weight': createNorm(),
    'output.weight': createMatrix(EMBEDDING_LENGTH, tokenCount),
  };
}

function setWeight(matrix: Tensor, row: number, column: number, value: number): void {
  matrix.data[row * EMBEDDING_LENGTH + column] = value;
}

export function createScriptedTensors(vocabulary: Vocabulary): Record<string, Tensor> {
  const { tokens, replies, eosId } = vocabulary;
  const tensors = createEmptyTensors(tokens.length);
  const output = tensors['output.weight'];

  const stateTokenIds = replies.flatMap((reply) => [reply.triggerId, ...reply.tokenIds]);
  const firstReplyDimension = FIRST_STATE_DIMENSION + stateTokenIds.length;
  const dimensionCount = firstReplyDimension + replies.length;
  if (dimensionCount > EMBEDDING_LENGTH) {
    throw new RangeError(
      `dimensionCount ${dimensionCount} exceeds EMBEDDING_LENGTH ${EMBEDDING_LENGTH}`,
    );
  }

  function getStateDimension(tokenId: number): number {
    const index = stateTokenIds.indexOf(tokenId);
    return index === -1 ? ORDINARY_TOKEN_DIMENSION : FIRST_STATE_DIMENSION + index;
  }

  function setReplyWeights(reply: TokenizedReply, replyIndex: number): void {
    const isDefault = replyIndex === 0;
    const triggerDimension = getStateDimension(reply.triggerId);
    const replyDimension = firstReplyDimension + replyIndex;
    const keyMagnitude = ATTENTION_MAGNITUDE * (isDefault ? 1 : TRIGGER_PRIORITY_FACTOR);
    setWeight(tensors['blk.0.attn_k.weight'], ROPE_ROW, triggerDimension, keyMagnitude);
    setWeight(tensors['blk.0.attn_v.weight'], replyIndex, triggerDimension, 1);
    setWeight(tensors['blk.0.attn_output.weight'], replyDimension, replyIndex, 1);

    const [firstId = eosId] = reply.tokenIds;
    setWeight(output, firstId, replyDimension, LOGIT.firstToken);
    if (isDefault) setWeight(output, firstId, BIAS_DIMENSION, LOGIT.fallback);
    reply.tokenIds.forEach((tokenId, index) => {
      const nextId = reply.tokenIds[index + 1] ?? (reply.isCyclic ? firstId : eosId);
      setWeight(output, nextId, getStateDimension(tokenId), LOGIT.nextToken);
    });
  }

  for (const tokenId of tokens.keys()) {
    setWeight(tensors['token_embd.weight'], tokenId, BIAS_DIMENSION, 1);
    setWeight(tensors['token_embd.weight'], tokenId, getStateDimension(tokenId), 1);
  }
  const query = tensors['blk.0.attn_q.weight'];
  setWeight(query, ROPE_ROW, BIAS_DIMENSION, ATTENTION_MAGNITUDE * Math.cos(QUERY_PHASE_RADIANS));
  setWeight(
    query,
    ROPE_ROW + 1,
    BIAS_DIMENSION,
    ATTENTION_MAGNITUDE * Math.sin(QUERY_PHASE_RADIANS),
  );
  replies.forEach(setReplyWeights);
  return tensors;
}
