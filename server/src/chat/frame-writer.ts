import { EventEmitter, once } from 'node:events';
import type { WebSocket } from 'ws';
import type { ServerFrame } from './server-frames.js';

const HIGH_WATER_MARK_BYTES = 256 * 1024;
// Frames that backpressure cannot slow, such as errors and media, are bounded by this.
const MAX_BUFFERED_BYTES = 64 * 1024 * 1024;

/** Writes frames to a socket and reports when the client reads more slowly than they arrive. */
export class FrameWriter {
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor(private readonly socket: WebSocket) {}

  sendFrame(frame: ServerFrame): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) return this.socket.terminate();
    this.socket.send(JSON.stringify(frame), this.handleWritten);
  }

  /** Returns undefined when there is no backlog. Rejects when `signal` aborts. */
  waitForDrain(signal: AbortSignal): Promise<void> | undefined {
    if (this.socket.bufferedAmount <= HIGH_WATER_MARK_BYTES) return undefined;
    return once(this.events, 'drain', { signal }).then(() => undefined);
  }

  private readonly handleWritten = (): void => {
    if (this.socket.bufferedAmount <= HIGH_WATER_MARK_BYTES) this.events.emit('drain');
  };
}
