import { FILE_TOOL } from '@/services/artifacts/fileTool';
import { SatchelError } from '@/types/SatchelError';
import type { ImageAttachment } from '@/types/attachment';
import type { Model } from '@/types/model';
import type { PromptImage, PromptMessage } from '@/types/reply';

import { buildSystemPrompt } from './buildSystemPrompt';
import { estimatePromptTokens, type Prompt } from './estimateTokens';
import { findFirstTurn } from './findFirstTurn';
import { formatTurns, type HistoryMessage, type Turn } from './formatTurns';

export type { HistoryMessage };

export interface PromptInput {
  model: Model;
  /** Oldest first, ending with the user message to answer. */
  history: HistoryMessage[];
  presetPrompt?: string;
  spokenLanguage?: string;
  maxOutputTokens?: number;
  /** The `omittedMessageCount` of the conversation's previous prompt. */
  previousOmittedCount?: number;
  /** Counts with the model's own tokeniser. Without it, or on null, the count is estimated. */
  countTokens?: (prompt: Prompt) => Promise<number | null>;
  /** Without it, or on null, the image is not sent. */
  readImage?: (image: ImageAttachment) => Promise<PromptImage | null>;
}

export interface BuiltPrompt extends Prompt {
  omittedMessageCount: number;
  /** The requested limit, reduced to what the model and its context allow. */
  maxOutputTokens?: number;
}

/** Used when a provider does not report the context size. */
const DEFAULT_CONTEXT_TOKENS = 8192;
const DEFAULT_OUTPUT_RESERVE_TOKENS = 4096;
const MAX_OUTPUT_RESERVE_SHARE = 0.25;
const TOKENS_PER_IMAGE = 800;
/** A prompt whose estimate exceeds the context by this factor is not worth tokenising. */
const MAX_ESTIMATE_ERROR_FACTOR = 6;

function getContextTokens(model: Model): number {
  return model.contextTokens || DEFAULT_CONTEXT_TOKENS;
}

function assemblePrompt(input: PromptInput, turnMessages: PromptMessage[]): Prompt {
  const supportsTools = input.model.capabilities.includes('document');
  const systemText = buildSystemPrompt({ ...input, supportsTools });
  return {
    messages: [{ role: 'system', text: systemText }, ...turnMessages],
    tools: supportsTools ? [FILE_TOOL] : [],
  };
}

function getTurnMessages(turn: Turn, images: PromptImage[] = []): PromptMessage[] {
  return [{ role: 'user', text: turn.text, ...(images.length > 0 && { images }) }, ...turn.replies];
}

async function countTurnTokens(input: PromptInput, turns: Turn[]): Promise<number> {
  const prompt = assemblePrompt(
    input,
    turns.flatMap((turn) => getTurnMessages(turn)),
  );
  const estimate = estimatePromptTokens(prompt);
  const mayFit = estimate <= getContextTokens(input.model) * MAX_ESTIMATE_ERROR_FACTOR;
  const exactCount = mayFit ? await input.countTokens?.(prompt) : null;
  const imageCount = turns.reduce((total, turn) => total + turn.images.length, 0);
  return (exactCount ?? estimate) + imageCount * TOKENS_PER_IMAGE;
}

/** Throws a SatchelError that names the part that is too long, unless the last turn fits on its own. */
async function assertLastTurnFits(input: PromptInput, turns: Turn[], limit: number): Promise<void> {
  const tokenCount = await countTurnTokens(input, turns.slice(-1));
  if (tokenCount <= limit) return;

  const modelName = input.model.name;
  const emptyTurn: Turn = { historyIndex: 0, text: '', images: [], replies: [] };
  const fixedTokenCount = await countTurnTokens(input, [emptyTurn]);
  const message = `Prompt of ${tokenCount} tokens exceeds the limit of ${limit}`;
  if (fixedTokenCount >= limit) {
    throw new SatchelError('context_too_small', message, { params: { modelName } });
  }
  const params = {
    modelName,
    tokenCount: tokenCount - fixedTokenCount,
    maxTokenCount: limit - fixedTokenCount,
  };
  const { text = '', attachments = [] } = input.history[input.history.length - 1] ?? {};
  const [longestDocument] = attachments
    .filter((attachment) => attachment.kind === 'document')
    .sort((first, second) => second.text.length - first.text.length);
  if (longestDocument && longestDocument.text.length > text.length) {
    const { fileName } = longestDocument;
    throw new SatchelError('attachment_exceeds_context', message, {
      params: { ...params, fileName },
    });
  }
  throw new SatchelError('message_too_long', message, { params });
}

/** Builds a chat prompt from the newest turns that fit the context with room for the reply. */
export async function buildPrompt(input: PromptInput): Promise<BuiltPrompt> {
  const { model, maxOutputTokens, readImage, previousOmittedCount = 0 } = input;
  const contextTokens = getContextTokens(model);
  const outputReserve = Math.min(
    maxOutputTokens ?? DEFAULT_OUTPUT_RESERVE_TOKENS,
    Math.floor(contextTokens * MAX_OUTPUT_RESERVE_SHARE),
  );
  const maxTokenCount = contextTokens - outputReserve;
  const turns = formatTurns(input.history, model);
  await assertLastTurnFits(input, turns, maxTokenCount);

  const firstTurn = await findFirstTurn({
    turnCount: turns.length,
    previousFirstTurn: turns.filter((turn) => turn.historyIndex < previousOmittedCount).length,
    maxTokenCount,
    countTokensFrom: (turnIndex) => countTurnTokens(input, turns.slice(turnIndex)),
  });
  const sentTurns = turns.slice(firstTurn);
  const turnMessages: PromptMessage[] = [];
  for (const turn of sentTurns) {
    const images = readImage ? await Promise.all(turn.images.map(readImage)) : [];
    turnMessages.push(
      ...getTurnMessages(
        turn,
        images.filter((image) => image !== null),
      ),
    );
  }
  const prompt: BuiltPrompt = {
    ...assemblePrompt(input, turnMessages),
    omittedMessageCount: sentTurns[0]?.historyIndex ?? 0,
  };
  if (maxOutputTokens !== undefined) {
    const freeTokenCount = contextTokens - (await countTurnTokens(input, sentTurns));
    const modelLimit = model.maxOutputTokens ?? Infinity;
    prompt.maxOutputTokens = Math.min(maxOutputTokens, modelLimit, freeTokenCount);
  }
  return prompt;
}
