import type { DeltaContent } from '../chat/server-frames.js';

/** Returns undefined unless `next` continues the same text, reasoning or tool call. */
function mergeDeltas(previous: DeltaContent, next: DeltaContent): DeltaContent | undefined {
  if (previous.text && next.text) return { text: previous.text + next.text };
  if (previous.reasoning && next.reasoning)
    return { reasoning: previous.reasoning + next.reasoning };

  const [call, fragment] = [previous.toolCall, next.toolCall];
  if (!call || fragment?.index !== call.index || fragment.id || fragment.name) return undefined;
  return { toolCall: { ...call, arguments: (call.arguments ?? '') + (fragment.arguments ?? '') } };
}

/** Merges consecutive deltas of one kind, because each frame costs a socket write. */
export class DeltaBuffer {
  private pendingDelta: DeltaContent | undefined;

  constructor(private readonly sendDelta: (delta: DeltaContent) => void) {}

  get isEmpty(): boolean {
    return this.pendingDelta === undefined;
  }

  addDelta(delta: DeltaContent): void {
    const mergedDelta = this.pendingDelta && mergeDeltas(this.pendingDelta, delta);
    if (!mergedDelta) this.flushDelta();
    this.pendingDelta = mergedDelta ?? delta;
  }

  flushDelta(): void {
    if (this.pendingDelta) this.sendDelta(this.pendingDelta);
    this.pendingDelta = undefined;
  }
}
