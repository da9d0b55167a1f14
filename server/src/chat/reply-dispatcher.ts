import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context.js';
import type { ReplySink } from '../upstream/relay-chat.js';
import type { SendFrame } from './client-frames.js';
import type { FrameWriter } from './frame-writer.js';
import { createReplyLimitError, ReplyError } from './reply-error.js';
import { runReply } from './run-reply.js';

interface RunningReply {
  controller: AbortController;
  finished: Promise<void>;
}

/** Runs the replies of one authenticated socket, at most one per conversation. */
export class ReplyDispatcher {
  private readonly replyByConversationId = new Map<string, RunningReply>();

  constructor(
    private readonly context: ServerContext,
    private readonly accountId: string,
    private readonly writer: FrameWriter,
  ) {}

  startReply(frame: SendFrame): void {
    const { conversationId, requestId = randomUUID() } = frame;
    const ids = { conversationId, requestId };

    const refusal = this.findRefusal(conversationId);
    if (refusal) {
      const { code, message } = refusal;
      return this.writer.sendFrame({ type: 'error', ...ids, code, message, outputTokens: 0 });
    }

    const controller = new AbortController();
    const sink: ReplySink = {
      sendDelta: (delta) =>
        this.writer.sendFrame({ type: 'delta', conversationId, requestId, ...delta }),
      waitForDrain: (signal) => this.writer.waitForDrain(signal),
    };
    const finished = runReply(this.context, {
      accountId: this.accountId,
      frame: { ...frame, requestId },
      sink,
      signal: controller.signal,
    }).then((finalFrame) => {
      this.replyByConversationId.delete(conversationId);
      this.writer.sendFrame(finalFrame);
    });
    this.replyByConversationId.set(conversationId, { controller, finished });
  }

  stopReply(conversationId: string): void {
    this.replyByConversationId.get(conversationId)?.controller.abort();
  }

  /** Resolves when every reply has settled. With an `error`, the replies end with it. */
  async abortReplies(error?: ReplyError): Promise<void> {
    const replies = [...this.replyByConversationId.values()];
    for (const { controller } of replies) controller.abort(error);
    await Promise.all(replies.map(({ finished }) => finished));
  }

  private findRefusal(conversationId: string): ReplyError | undefined {
    if (this.replyByConversationId.has(conversationId)) {
      return new ReplyError('conversation_busy', 'A reply is running in this conversation');
    }
    // The reservation enforces this limit across sockets. This check avoids a transaction.
    const replyLimit = this.context.config.CONCURRENT_REPLY_LIMIT;
    if (this.replyByConversationId.size >= replyLimit) return createReplyLimitError(replyLimit);
    return undefined;
  }
}
