import type { MediaInput } from '@/services/artifacts/ArtifactService';
import { isMediaCall, type DocumentCall, type MediaCall } from '@/services/artifacts/FileCall';
import { FILE_TOOL } from '@/services/artifacts/fileTool';
import { parseFileCall, type FileCallResult } from '@/services/artifacts/parseFileCall';
import { SatchelError } from '@/types/SatchelError';
import type { MediaKind } from '@/types/artifact';
import type { FinishReason, Provider, ReplyRequest } from '@/types/reply';

import type { ReplyPhase } from '../ChatService';
import { dropOlderTurns } from '../prompt/dropOlderTurns';
import { formatCreatedResult, type AnsweredCall } from '../prompt/formatCallExchange';
import { buildRepairMessages } from './buildRepairMessages';
import { createMediaRequest } from './createMediaRequest';
import type { ParsedCall } from './decodeTextCall';
import type { ParsedReply, ReplySnapshot } from './ReplyParser';
import { getInitialPhase, ReplyRound, type RequestUsage } from './ReplyRound';

export type GenerationRequest = Omit<ReplyRequest, 'requestId'>;

export interface GenerationHost {
  provider: Provider;
  signal: AbortSignal;
  createUuid(): string;
  /** Called after every event. `getSnapshot` is linear in the reply's length, so throttle it. */
  onChange(): void;
  onMediaJob(jobId: string): Promise<void>;
  saveDocument(call: DocumentCall): Promise<void>;
  saveMedia(media: MediaInput): Promise<void>;
}

export interface GenerationSnapshot extends ReplySnapshot {
  phase: ReplyPhase;
  progress: number | null;
  /** The media that the current request makes. */
  mediaKind: MediaKind | null;
  reasoningDurationMs: number | null;
  finishReason: FinishReason | null;
  tokensPerSecond: number | null;
  /** The turns removed from the request because the provider found the prompt too long. */
  droppedTurnCount: number;
  /** One entry for each upstream request that produced output. */
  usage: RequestUsage[];
}

interface RoundResult {
  reply: ParsedReply;
  finishReason: FinishReason | null;
}

type Rejection = Extract<FileCallResult, { isValid: false }>;

interface CallOutcome {
  answeredCalls: AnsweredCall[];
  fileNames: string[];
  /** The first invalid call. */
  rejection: Rejection | null;
}

function createRejectionError({ failure, message }: Rejection): SatchelError {
  return new SatchelError(failure.code, message, { params: failure.params });
}

function validateCall(call: ParsedCall): FileCallResult {
  if (call.name === FILE_TOOL.name) return parseFileCall(call.arguments);
  return {
    isValid: false,
    message: `There is no tool named ${call.name}. The only tool is ${FILE_TOOL.name}.`,
    failure: { code: 'file_invalid' },
    isRepairable: true,
  };
}

function createEmptyReplyError({ reply, finishReason }: RoundResult): SatchelError {
  const message = `Reply has no text and no file; finishReason is ${finishReason}`;
  if (finishReason === 'content_filter') return new SatchelError('reply_filtered', message);
  const isOnlyReasoning = finishReason === 'length' && reply.reasoning !== '';
  return new SatchelError(isOnlyReasoning ? 'reply_only_reasoning' : 'reply_empty', message);
}

/** Produces one reply: it streams, creates the files, and lets the model repair invalid calls once. */
export class ReplyGeneration {
  private request: GenerationRequest;
  private readonly host: GenerationHost;
  private readonly rounds: ReplyRound[] = [];
  private mediaCount = 0;
  private droppedTurnCount = 0;

  constructor(request: GenerationRequest, host: GenerationHost) {
    this.request = request;
    this.host = host;
  }

  /** Resolves when the reply is complete or `host.signal` has aborted, and rejects on a failure. */
  async generateReply(): Promise<void> {
    const round = await this.streamFirstRound();
    const outcome = await this.executeCalls(round, []);
    if (this.host.signal.aborted) return;

    if (outcome.rejection?.isRepairable) {
      await this.repairCalls(round, outcome);
    } else if (outcome.rejection) {
      throw createRejectionError(outcome.rejection);
    } else if (round.reply.text.trim() === '' && outcome.fileNames.length + this.mediaCount === 0) {
      throw createEmptyReplyError(round);
    }
  }

  getSnapshot(): GenerationSnapshot {
    const firstRound = this.rounds[0];
    const lastRound = this.rounds[this.rounds.length - 1];
    const mediaKind = (lastRound ? lastRound.mediaKind : this.request.media?.kind) ?? null;
    // The text of later rounds answers the app's messages, which the user never sees.
    const { text = '', reasoning = '' } = firstRound?.parser.getSnapshot() ?? {};
    return {
      text,
      reasoning,
      partialCall: lastRound?.parser.getSnapshot().partialCall ?? null,
      mediaKind,
      phase: lastRound?.phase ?? getInitialPhase(mediaKind),
      progress: lastRound?.progress ?? null,
      reasoningDurationMs: firstRound && reasoning ? firstRound.getReasoningDurationMs() : null,
      finishReason: lastRound?.finishReason ?? null,
      tokensPerSecond: firstRound?.getTokensPerSecond() ?? null,
      droppedTurnCount: this.droppedTurnCount,
      usage: this.rounds.flatMap((round) => round.getUsage() ?? []),
    };
  }

  /** A remote model's token count is only estimated, so its provider may still refuse the prompt. */
  private async streamFirstRound(): Promise<RoundResult> {
    try {
      return await this.streamRound(this.request);
    } catch (error) {
      const isTooLong = error instanceof SatchelError && error.code === 'reply_prompt_too_long';
      const shortened = dropOlderTurns(this.request.messages);
      if (!isTooLong || !shortened || this.rounds[0]?.getUsage()) throw error;
      this.rounds.pop();
      this.request = { ...this.request, messages: shortened.messages };
      this.droppedTurnCount += shortened.droppedTurnCount;
      return this.streamFirstRound();
    }
  }

  private async streamRound(request: GenerationRequest, fileName?: string): Promise<RoundResult> {
    const { host } = this;
    const round = new ReplyRound(host.createUuid(), request.media?.kind ?? null);
    const prompt = request.messages[request.messages.length - 1]?.text ?? '';
    this.rounds.push(round);
    host.onChange();

    const events = host.provider.streamReply(
      { ...request, requestId: round.requestId },
      host.signal,
    );
    for await (const event of events) {
      if (host.signal.aborted) break;
      if (event.type === 'mediaJob') {
        await host.onMediaJob(event.jobId);
      } else if (event.type === 'media') {
        const { kind, mimeType, bytes } = event;
        await host.saveMedia({ kind, mimeType, bytes, prompt, fileName });
        this.mediaCount += 1;
      } else {
        round.pushEvent(event);
      }
      host.onChange();
    }
    // After a stop, withheld text may be half of a tag, so it is not released.
    const reply = host.signal.aborted
      ? { text: '', reasoning: '', calls: [] }
      : round.parser.finishReply();
    return { reply, finishReason: round.finishReason };
  }

  private async repairCalls(round: RoundResult, outcome: CallOutcome): Promise<void> {
    const messages = buildRepairMessages(this.request, round.reply.text, outcome.answeredCalls);
    const repairRound = await this.streamRound({ ...this.request, messages });
    const { rejection, fileNames } = await this.executeCalls(repairRound, outcome.fileNames);
    if (this.host.signal.aborted) return;
    if (rejection) throw createRejectionError(rejection);
    if (fileNames.length === 0)
      throw new SatchelError('file_invalid', 'Repair reply has no new call');
  }

  /** Creates the file of each valid call, except those in `skippedNames`. */
  private async executeCalls(round: RoundResult, skippedNames: string[]): Promise<CallOutcome> {
    const outcome: CallOutcome = { answeredCalls: [], fileNames: [], rejection: null };
    for (const call of round.reply.calls) {
      if (this.host.signal.aborted) break;
      const result = validateCall(call);
      if (!result.isValid) {
        outcome.answeredCalls.push({ ...call, result: result.message });
        outcome.rejection ??= result;
        continue;
      }
      const { fileName } = result.call;
      if (skippedNames.includes(fileName)) continue;
      if (isMediaCall(result.call)) await this.createMedia(result.call);
      else await this.host.saveDocument(result.call);
      outcome.answeredCalls.push({ ...call, result: formatCreatedResult(fileName) });
      outcome.fileNames.push(fileName);
    }
    if (outcome.rejection && round.finishReason === 'length') {
      throw new SatchelError('file_call_truncated', 'Reply reached its length limit inside a call');
    }
    return outcome;
  }

  private async createMedia({ kind, fileName, content }: MediaCall): Promise<void> {
    const { conversationId, model } = this.request;
    const params = { kind, prompt: content };
    if (!model.capabilities.includes(kind)) {
      const message = `Model ${model.id} lacks the capability ${kind}`;
      throw new SatchelError('missing_capability', message, { params });
    }
    if (kind === 'video') {
      const message = 'A video request needs isVideoConfirmed';
      throw new SatchelError('video_confirmation_required', message, { params });
    }
    await this.streamRound(createMediaRequest(conversationId, model, params), fileName);
  }
}
