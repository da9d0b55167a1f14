import { selectMessages } from '@/db/messageRepository';
import type { ServiceContext } from '@/services/ServiceContext';
import { SatchelError, toFailure } from '@/types/SatchelError';
import type { Message, MessageRole } from '@/types/conversation';

import type { ChatContext, ChatDependencies } from './ChatDependencies';
import type { BlockReason, ChatService, ReplyOptions, SendResult } from './ChatService';
import { createReplyScheduler, type PreparedReply } from './send/createReplyScheduler';
import { planReply } from './send/planReply';
import { readTurn, type ReplyAction } from './send/readTurn';
import { recoverReplies } from './send/recoverReplies';
import { saveTurn } from './send/saveTurn';

function toBlockReason(error: unknown): BlockReason {
  return { type: 'failure', failure: toFailure(error) };
}

async function prepareReply(
  context: ChatContext,
  conversationId: string,
  action: ReplyAction,
  options: ReplyOptions,
): Promise<PreparedReply | BlockReason> {
  const { adapters, database, models } = context;
  const turn = await database.read((session) => readTurn(session, conversationId, action));
  const plan = await planReply(context, turn, options);
  if (plan.type !== 'plan') return plan;

  models.recordUse(plan.request.model.id);
  const savedTurn = await database.transaction((session) =>
    saveTurn(session, turn, plan, () => adapters.device.createUuid()),
  );
  return { type: 'prepared', request: plan.request, ...savedTurn };
}

async function readMessage(
  context: ChatContext,
  messageId: string,
  role: MessageRole,
): Promise<Message> {
  const [message] = await context.database.read((session) => selectMessages(session, [messageId]));
  if (message?.role === role) return message;
  throw new SatchelError('conversation_missing', `No message has id ${messageId} and role ${role}`);
}

export async function createChatService(
  serviceContext: ServiceContext,
  dependencies: ChatDependencies,
): Promise<ChatService> {
  const context: ChatContext = { ...serviceContext, ...dependencies };
  const { store, startReply, stopReply } = createReplyScheduler(context);

  function runAction(
    conversationId: string,
    action: ReplyAction,
    options: ReplyOptions = {},
  ): Promise<SendResult> {
    return startReply(conversationId, () =>
      prepareReply(context, conversationId, action, options).catch(toBlockReason),
    );
  }

  async function runMessageAction(
    messageId: string,
    action: { type: 'edit'; text: string } | { type: 'regenerate' | 'continue' },
    options?: ReplyOptions,
  ): Promise<SendResult> {
    try {
      const role = action.type === 'edit' ? 'user' : 'assistant';
      const message = await readMessage(context, messageId, role);
      return await runAction(message.conversationId, { ...action, message }, options);
    } catch (error) {
      return { status: 'blocked', reason: toBlockReason(error) };
    }
  }

  for (const { reply, request } of await recoverReplies(context)) {
    const prepared: PreparedReply = { type: 'prepared', reply, request, changedSeq: reply.seq };
    await startReply(reply.conversationId, async () => prepared);
  }

  return {
    store,
    sendMessage: (conversationId, { text, attachments = [] }, options) =>
      runAction(conversationId, { type: 'send', input: { text, attachments } }, options),
    editMessage: (messageId, text, options) =>
      runMessageAction(messageId, { type: 'edit', text }, options),
    regenerateReply: (messageId, options) =>
      runMessageAction(messageId, { type: 'regenerate' }, options),
    continueReply: (messageId, options) =>
      runMessageAction(messageId, { type: 'continue' }, options),
    stopReply,
  };
}
