import type { MediaKind } from '@/types/artifact';
import type { FinishReason, ProviderPhase, ReplyEvent } from '@/types/reply';

import type { ReplyPhase } from '../ChatService';
import { ReplyParser, type OutputEvent } from './ReplyParser';

export interface RequestUsage {
  requestId: string;
  outputTokens: number;
}

type UsageReport = Extract<ReplyEvent, { type: 'usage' }>;

const OUTPUT_PHASES = { text: 'streaming', reasoning: 'reasoning', call: 'creatingFile' } as const;
const BYTES_PER_TOKEN = 4;
/** A shorter stream arrived in one burst, which says nothing about the model's speed. */
const MIN_MEASURED_DURATION_MS = 250;

const encoder = new TextEncoder();

export function getInitialPhase(mediaKind: MediaKind | null): ProviderPhase {
  return mediaKind ? 'makingMedia' : 'waiting';
}

/** The state of one upstream request. */
export class ReplyRound {
  readonly requestId: string;
  readonly mediaKind: MediaKind | null;
  readonly parser = new ReplyParser();
  phase: ReplyPhase;
  progress: number | null = null;
  finishReason: FinishReason | null = null;

  private usageReport: UsageReport | undefined;
  private chunkCount = 0;
  private byteCount = 0;
  private outputDurationMs = 0;
  private reasoningDurationMs = 0;
  private firstOutputAt: number | undefined;

  constructor(requestId: string, mediaKind: MediaKind | null) {
    this.requestId = requestId;
    this.mediaKind = mediaKind;
    this.phase = getInitialPhase(mediaKind);
  }

  pushEvent(event: Exclude<ReplyEvent, { type: 'media' | 'mediaJob' }>): void {
    if (event.type === 'phase') {
      this.phase = event.phase;
      this.progress = event.progress ?? null;
    } else if (event.type === 'usage') {
      this.usageReport = event;
    } else if (event.type === 'finish') {
      this.finishReason = event.reason;
    } else {
      this.pushOutput(event);
    }
  }

  /** Returns null if the request produced nothing. Without a report, it estimates as the server does. */
  getUsage(): RequestUsage | null {
    const estimate = Math.max(this.chunkCount, Math.ceil(this.byteCount / BYTES_PER_TOKEN));
    const outputTokens = this.usageReport?.outputTokens ?? estimate;
    if (outputTokens === 0 && this.finishReason === null) return null;
    return { requestId: this.requestId, outputTokens };
  }

  getTokensPerSecond(): number | null {
    if (this.usageReport?.tokensPerSecond !== undefined) return this.usageReport.tokensPerSecond;
    if (!this.usageReport || this.outputDurationMs < MIN_MEASURED_DURATION_MS) return null;
    return (this.usageReport.outputTokens * 1000) / this.outputDurationMs;
  }

  getReasoningDurationMs(): number {
    return Math.round(this.reasoningDurationMs);
  }

  private pushOutput(event: OutputEvent): void {
    const chunk = event.type === 'toolCall' ? event.arguments : event.text;
    if (chunk !== '') this.chunkCount += 1;
    this.byteCount += encoder.encode(chunk).length;

    const now = performance.now();
    this.firstOutputAt ??= now;
    this.outputDurationMs = now - this.firstOutputAt;
    if (this.parser.outputKind === 'reasoning') this.reasoningDurationMs = this.outputDurationMs;

    this.parser.pushEvent(event);
    if (this.parser.outputKind) this.phase = OUTPUT_PHASES[this.parser.outputKind];
    this.progress = null;
  }
}
