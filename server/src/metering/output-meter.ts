import type { DeltaContent } from '../chat/server-frames.js';

const BYTES_PER_TOKEN = 4;

/** Counts the output of one reply. */
export class OutputMeter {
  /** Upstream chunks with content. Each holds at least one token. */
  chunkCount = 0;
  private byteCount = 0;
  private reportedTokens: number | undefined;

  recordChunk(deltas: DeltaContent[]): void {
    if (deltas.length === 0) return;

    this.chunkCount += 1;
    // A count that the upstream reported earlier does not include this chunk.
    this.reportedTokens = undefined;
    for (const { text = '', reasoning = '', toolCall } of deltas) {
      const toolCallText = (toolCall?.name ?? '') + (toolCall?.arguments ?? '');
      this.byteCount += Buffer.byteLength(text + reasoning + toolCallText);
    }
  }

  recordUsage(completionTokens: number): void {
    this.reportedTokens = completionTokens;
  }

  /** The upstream's count, or an estimate when the reply ended without a usage chunk. */
  getOutputTokens(): number {
    const estimatedTokens = Math.max(this.chunkCount, Math.ceil(this.byteCount / BYTES_PER_TOKEN));
    return this.reportedTokens ?? estimatedTokens;
  }
}
