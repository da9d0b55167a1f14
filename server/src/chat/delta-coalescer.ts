import type { DeltaContent } from './server-frames.js';

const MAX_PENDING_LENGTH = 16_384;

function getLength({ text, reasoning, toolCall }: DeltaContent): number {
  return (text ?? reasoning ?? toolCall?.arguments ?? '').length;
}

/** Returns undefined unless `next` continues the same text, reasoning or tool call. */
function mergeDeltas(previous: DeltaContent, next: DeltaContent): DeltaContent | undefined {
  if (previous.text && next.text) return { text: previous.text + next.text };
  if (previous.reasoning && next.reasoning)
    return { reasoning: previous.reasoning + next.reasoning };

  const [call, fragment] = [previous.toolCall, next.toolCall];
  if (!call || fragment?.index !== call.index || fragment.id || fragment.name) return undefined;
  return { toolCall: { ...call, arguments: (call.arguments ?? '') + (fragment.arguments ?? '') } };
}

/**
 * Merges the deltas of one reply into about one frame per `intervalMs`, because the socket write
 * is the largest cost of relaying a delta. A delta that follows a pause is sent at once.
 */
export class DeltaCoalescer {
  private pending: DeltaContent | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly sendDelta: (delta: DeltaContent) => void,
    private readonly intervalMs: number,
  ) {}

  addDelta(delta: DeltaContent): void {
    if (!this.timer) {
      this.timer = setInterval(
        () => (this.pending ? this.flush() : this.finish()),
        this.intervalMs,
      );
      return this.sendDelta(delta);
    }
    const merged = this.pending && mergeDeltas(this.pending, delta);
    if (!merged) this.flush();
    this.pending = merged ?? delta;
    if (getLength(this.pending) >= MAX_PENDING_LENGTH) this.flush();
  }

  /** Sends what is pending and stops the timer. */
  finish(): void {
    this.flush();
    clearInterval(this.timer);
    this.timer = undefined;
  }

  private flush(): void {
    if (this.pending) this.sendDelta(this.pending);
    this.pending = undefined;
  }
}
