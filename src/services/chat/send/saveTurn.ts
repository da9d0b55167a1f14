import { requireConversation, updateConversationRow } from '@/db/conversationRepository';
import type { Session } from '@/db/Database';
import {
  activateBranch,
  insertAttachment,
  insertMessage,
  selectActiveMessages,
  updateMessage,
} from '@/db/messageRepository';
import { insertSearchDocuments } from '@/db/searchRepository';
import type { Message } from '@/types/conversation';

import { createTitle } from '../createTitle';
import type { ReplyPlan } from './planReply';
import type { TurnInput, UserInput } from './readTurn';

export interface SavedTurn {
  /** The pending reply. */
  reply: Message;
  /** Active messages below this `seq` are unchanged. */
  changedSeq: number;
}

type CommonFields = Pick<Message, 'conversationId' | 'modelId' | 'modelName' | 'createdAt'>;

async function insertUserMessage(
  session: Session,
  fields: CommonFields & Pick<Message, 'id' | 'parentId'>,
  { text, attachments }: UserInput,
): Promise<string> {
  const { id: messageId, conversationId } = fields;
  await insertMessage(session, { ...fields, role: 'user', status: 'done', text });
  await insertSearchDocuments(session, [{ conversationId, messageId, text }]);
  for (const attachment of attachments) await insertAttachment(session, messageId, attachment);
  return messageId;
}

/** Saves the user's message, if any, and the pending reply. Call it in a transaction. */
export async function saveTurn(
  session: Session,
  { action, conversation, path, input }: TurnInput,
  { request, omittedMessageCount }: ReplyPlan,
  createUuid: () => string,
): Promise<SavedTurn> {
  const { id: conversationId, title } = await requireConversation(session, conversation.id);
  const now = Date.now();
  const titleSource = input?.text.trim() || input?.attachments[0]?.fileName;
  await updateConversationRow(session, conversationId, {
    updatedAt: now,
    title: title === '' && titleSource ? createTitle(titleSource) : undefined,
  });

  const model = { modelId: request.model.id, modelName: request.model.name };
  const pending = { ...model, status: 'pending', failure: null, finishReason: null } as const;
  if (action.type === 'continue') {
    const changes = { ...pending, omittedMessageCount };
    await updateMessage(session, action.message.id, changes);
    return { reply: { ...action.message, ...changes }, changedSeq: action.message.seq };
  }

  const [lastActive] = await selectActiveMessages(session, { conversationId, limit: 1 });
  const lastId = path[path.length - 1]?.id ?? null;
  const fields = { ...model, conversationId, createdAt: now, parentId: lastId };
  const parentId = input
    ? await insertUserMessage(session, { ...fields, id: createUuid() }, input)
    : lastId;
  const reply = await insertMessage(session, {
    ...fields,
    ...pending,
    id: createUuid(),
    parentId,
    role: 'assistant',
    omittedMessageCount,
    jobId: request.media?.jobId,
  });
  if (lastActive?.id === lastId) return { reply, changedSeq: lastActive.seq + 1 };
  await activateBranch(session, reply);
  return { reply, changedSeq: 0 };
}
