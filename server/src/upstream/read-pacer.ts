import type { IncomingMessage } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

/** Each paused response lengthens the pause by this much, for at most 1,000 reads a second. */
const PAUSE_PER_RESPONSE_MS = 1;
/** A read of this size costs more than its system call, and a pause would only limit throughput. */
const LARGE_READ_BYTES = 16 * 1024;

/**
 * Spaces the reads of the upstream streams of one process. One read and one frame for several
 * deltas cost a fraction of one of each per delta, and the kernel buffers the bytes meanwhile.
 * Under load, frames become larger and less frequent, and the event loop stays responsive.
 */
export class ReadPacer {
  private pausedResponseCount = 0;

  constructor(private readonly minPauseMs: number) {}

  /** Resolves when `response` may be read again, after a read of `byteCount` bytes. */
  async pauseResponse(response: IncomingMessage, byteCount: number): Promise<void> {
    // The socket of a complete response can already belong to another request.
    if (response.complete || byteCount >= LARGE_READ_BYTES) return;

    const { socket } = response;
    this.pausedResponseCount += 1;
    socket.pause();
    await delay(Math.max(this.minPauseMs, this.pausedResponseCount * PAUSE_PER_RESPONSE_MS));
    socket.resume();
    this.pausedResponseCount -= 1;
  }
}
