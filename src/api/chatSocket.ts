import type { Network } from '@/adapters/Network';
import { SatchelError, type ErrorCode } from '@/types/SatchelError';

import { REQUEST_TIMEOUT_MS } from './createApiClient';
import { parseJson } from './parseJson';
import type { components } from './schema';
import { type DeltaFrame, type FinalFrame, serverFrameSchema } from './serverFrameSchema';

export type SendFrame = components['schemas']['SendFrame'];
type ClientFrame = components['schemas']['ClientFrame'];

/** How long the socket stays open after a stop, to receive the frame that has the new balance. */
const STOP_TIMEOUT_MS = 5_000;

const NORMAL_CLOSE_CODE = 1000;
const ERROR_CODE_BY_CLOSE_CODE: Partial<Record<number, ErrorCode>> = {
  1009: 'reply_prompt_too_long',
  4401: 'session_expired',
};

export interface SocketRequest {
  openSocket: Network['openSocket'];
  serverUrl: string;
  token: string;
  frame: SendFrame;
  /** Aborting it asks the server to stop the reply. It must not be aborted yet. */
  signal: AbortSignal;
  onDelta(frame: DeltaFrame): void;
}

function getSocketUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws').replace(/\/+$/, '')}/ws`;
}

/**
 * Runs one reply and resolves to its final frame. A closed socket rejects, and nothing is resent.
 * Each reply has its own socket, because a phone loses idle connections without notice.
 */
export function requestSocketReply(request: SocketRequest): Promise<FinalFrame> {
  const { frame, signal } = request;
  const socket = request.openSocket(getSocketUrl(request.serverUrl));
  const sendFrame = (clientFrame: ClientFrame): void => socket.send(JSON.stringify(clientFrame));
  let isOpen = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopReply: () => void;

  return new Promise<FinalFrame>((resolve, reject) => {
    function startTimer(code: ErrorCode, timeoutMs: number): void {
      const message = `socket exceeded timeoutMs ${timeoutMs}`;
      timer = setTimeout(() => reject(new SatchelError(code, message)), timeoutMs);
    }

    startTimer('server_timeout', REQUEST_TIMEOUT_MS);
    stopReply = () => {
      if (!isOpen) return reject(new SatchelError('reply_interrupted', 'stopped before open'));
      sendFrame({ type: 'stop', conversationId: frame.conversationId });
      startTimer('reply_interrupted', STOP_TIMEOUT_MS);
    };
    signal.addEventListener('abort', stopReply);

    socket.onopen = () => {
      isOpen = true;
      clearTimeout(timer);
      sendFrame({ type: 'auth', token: request.token });
      sendFrame(frame);
    };
    socket.onmessage = ({ data }) => {
      try {
        const serverFrame = parseJson(serverFrameSchema, String(data));
        if (serverFrame.type === 'delta') return request.onDelta(serverFrame);
        resolve(serverFrame);
      } catch (error) {
        reject(error);
      }
      socket.onmessage = null;
    };
    // A close event follows every error event, and `ws` throws an error that has no listener.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      const defaultCode = isOpen ? 'reply_interrupted' : 'server_unreachable';
      const errorCode = ERROR_CODE_BY_CLOSE_CODE[code] ?? defaultCode;
      reject(new SatchelError(errorCode, `socket closed with code ${code}`));
    };
  }).finally(() => {
    clearTimeout(timer);
    signal.removeEventListener('abort', stopReply);
    socket.onopen = null;
    socket.onmessage = null;
    socket.close(NORMAL_CLOSE_CODE);
  });
}
