import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';
import { authenticateToken, type Principal } from '../auth/authenticate.js';
import type { ServerContext } from '../context.js';
import { FrameWriter } from './frame-writer.js';
import { parseClientFrame } from './parse-client-frame.js';
import { ReplyDispatcher } from './reply-dispatcher.js';
import type { ReplyError } from './reply-error.js';

export const CLOSE_CODES = {
  goingAway: 1001,
  frameTooLarge: 1009,
  tryAgainLater: 1013,
  unauthorized: 4401,
};

const MAX_AUTH_FRAME_BYTES = 4096;

type State =
  | { name: 'awaitingAuth' }
  | { name: 'authenticating'; queuedMessages: unknown[] }
  | { name: 'ready'; principal: Principal; replies: ReplyDispatcher }
  | { name: 'closing'; closed: Promise<void> };

/** The protocol of one socket: authentication, frame routing, heartbeat and closing. */
export class ChatConnection {
  private state: State = { name: 'awaitingAuth' };
  private isAwaitingPong = false;
  private readonly writer: FrameWriter;
  private readonly authTimer: NodeJS.Timeout;

  constructor(
    private readonly context: ServerContext,
    private readonly socket: WebSocket,
    tcpSocket: Socket,
  ) {
    this.writer = new FrameWriter(socket);
    this.authTimer = setTimeout(
      () => void this.close(CLOSE_CODES.unauthorized, 'No auth frame'),
      context.timeouts.socketAuthMs,
    );
    socket.on('pong', () => (this.isAwaitingPong = false));
    this.limitBytesBeforeAuth(tcpSocket);
  }

  get principal(): Principal | undefined {
    return this.state.name === 'ready' ? this.state.principal : undefined;
  }

  handleMessage(data: unknown): void {
    switch (this.state.name) {
      case 'awaitingAuth':
        return void this.authenticateSocket(data);
      case 'authenticating':
        return void this.state.queuedMessages.push(data);
      case 'ready':
        return this.routeMessage(data, this.state.replies);
      case 'closing':
        return;
    }
  }

  /** Terminates the socket if the previous ping got no pong. */
  sendPing(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.socket.ping();
  }

  /** Closes at once, so that a running reply ends with 4401 and not with a `stop` frame. */
  closeAsRevoked(): void {
    this.socket.close(CLOSE_CODES.unauthorized, 'Revoked token');
    void this.close();
  }

  /** Aborts and settles the replies, and then closes the socket. Only the first call acts. */
  close(code?: number, reason?: string, replyError?: ReplyError): Promise<void> {
    if (this.state.name === 'closing') return this.state.closed;
    clearTimeout(this.authTimer);

    const replies = this.state.name === 'ready' ? this.state.replies : undefined;
    const settled = replies?.abortReplies(replyError) ?? Promise.resolve();
    this.state = { name: 'closing', closed: settled.then(() => this.socket.close(code, reason)) };
    return this.state.closed;
  }

  /** `ws` has one size limit for all frames, so the smaller one is checked on the TCP stream. */
  private limitBytesBeforeAuth(tcpSocket: Socket): void {
    let byteCount = 0;
    const countBytes = (bytes: Buffer) => {
      byteCount += bytes.length;
      if (this.state.name !== 'awaitingAuth') return void tcpSocket.off('data', countBytes);
      if (byteCount <= MAX_AUTH_FRAME_BYTES) return;
      void this.rejectLargeAuthFrame().then(() => this.socket.terminate());
    };
    tcpSocket.on('data', countBytes);
  }

  private rejectLargeAuthFrame(): Promise<void> {
    const reason = `The first frame exceeds ${MAX_AUTH_FRAME_BYTES} bytes`;
    return this.close(CLOSE_CODES.frameTooLarge, reason);
  }

  private async authenticateSocket(data: unknown): Promise<void> {
    clearTimeout(this.authTimer);
    if (typeof data === 'string' && Buffer.byteLength(data) > MAX_AUTH_FRAME_BYTES) {
      return this.rejectLargeAuthFrame();
    }
    const frame = parseClientFrame(data);
    if (frame.type !== 'auth') return this.close(CLOSE_CODES.unauthorized, 'No auth frame');

    const queuedMessages: unknown[] = [];
    this.state = { name: 'authenticating', queuedMessages };
    let principal: Principal | undefined;
    try {
      this.socket.pause();
      principal = await authenticateToken(this.context, frame.token);
    } catch (error) {
      this.context.logger.error({ err: error }, 'socket authentication failed');
      return void this.close(CLOSE_CODES.tryAgainLater, 'The database query failed');
    } finally {
      this.socket.resume();
    }
    if (!principal) return this.close(CLOSE_CODES.unauthorized, 'Unknown or revoked token');
    if (this.state.name !== 'authenticating') return;

    const replies = new ReplyDispatcher(this.context, principal.accountId, this.writer);
    this.state = { name: 'ready', principal, replies };
    for (const message of queuedMessages) this.routeMessage(message, replies);
  }

  private routeMessage(data: unknown, replies: ReplyDispatcher): void {
    const frame = parseClientFrame(data);
    switch (frame.type) {
      case 'send':
        return replies.startReply(frame);
      case 'stop':
        return replies.stopReply(frame.conversationId);
      case 'error':
        return this.writer.sendFrame(frame);
      case 'auth':
        return this.writer.sendFrame({
          type: 'error',
          code: 'invalid_frame',
          message: 'The socket is already authenticated',
          outputTokens: 0,
        });
    }
  }
}
