import type { Network } from '@/adapters/Network';
import { requestSocketReply } from '@/api/chatSocket';
import type { DeltaFrame, FinalFrame } from '@/api/serverFrameSchema';
import type { AccountService } from '@/services/account/AccountService';
import { SatchelError } from '@/types/SatchelError';
import type { Provider, ReplyRequest } from '@/types/reply';

import { createMediaEvent } from '../createMediaEvent';
import { createReplyStream, IDLE_TIMEOUT, type ReplyWriter } from '../createReplyStream';
import { decodeBase64, MEDIA_TIMEOUT } from '../media';
import { createFrameError } from './createFrameError';
import { toSendFrame } from './toSendFrame';

export interface ServerProviderOptions {
  serverUrl: string | null;
  openSocket: Network['openSocket'];
  /** A caller that stores no account, such as the CLI, omits `refreshAccount`. */
  account: Pick<AccountService, 'getSessionToken' | 'handleUnauthorized' | 'applyBalance'> &
    Partial<Pick<AccountService, 'refreshAccount'>>;
}

function writeDelta(writer: ReplyWriter, { reasoning, text, toolCall, media }: DeltaFrame): void {
  if (reasoning) writer.writeEvent({ type: 'reasoning', text: reasoning });
  if (text) writer.writeEvent({ type: 'text', text });
  if (toolCall) {
    writer.writeEvent({ type: 'toolCall', ...toolCall, arguments: toolCall.arguments ?? '' });
  }
  if (media) {
    writer.writeEvent(createMediaEvent(media.kind, decodeBase64(media.base64), media.mimeType));
  }
}

/** Streams hosted models and free OpenRouter models from Satchel's server. */
export function createServerProvider(options: ServerProviderOptions): Provider {
  const { serverUrl, openSocket, account } = options;

  /** Outlives the stream after a stop, so the account may have changed by the time it settles. */
  async function fetchFinalFrame(request: ReplyRequest, writer: ReplyWriter): Promise<FinalFrame> {
    if (serverUrl === null) throw new SatchelError('server_not_configured', 'serverUrl is null');
    const token = account.getSessionToken();
    if (token === null) throw new SatchelError('reply_sign_in_required', 'session token is null');
    try {
      const frame = await requestSocketReply({
        openSocket,
        serverUrl,
        token,
        frame: toSendFrame(request),
        signal: writer.signal,
        onDelta: (delta) => writeDelta(writer, delta),
      });
      if (frame.balance && account.getSessionToken() === token) account.applyBalance(frame.balance);
      // The app sends only what the stored plan allows, so this refusal means that it is stale.
      if (frame.type === 'error' && frame.code === 'plan_required') void account.refreshAccount?.();
      return frame;
    } catch (error) {
      const isRefused = error instanceof SatchelError && error.code === 'session_expired';
      if (isRefused && account.getSessionToken() === token) account.handleUnauthorized();
      throw error;
    }
  }

  async function produceReply(request: ReplyRequest, writer: ReplyWriter): Promise<void> {
    writer.writeEvent({ type: 'phase', phase: request.media ? 'makingMedia' : 'waiting' });
    writer.startTimeout(request.media ? MEDIA_TIMEOUT : IDLE_TIMEOUT);
    const frame = await fetchFinalFrame(request, writer);
    writer.writeEvent({ type: 'usage', outputTokens: frame.outputTokens });
    if (frame.type === 'error') throw createFrameError(frame);
    if (frame.type === 'stop')
      throw new SatchelError('reply_interrupted', 'server stopped the reply');
    writer.writeEvent({ type: 'finish', reason: frame.finishReason });
  }

  return {
    streamReply: (request, signal) =>
      createReplyStream(signal, (writer) => produceReply(request, writer)),
  };
}
