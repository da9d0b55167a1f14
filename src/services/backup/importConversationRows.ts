import {
  insertConversations,
  selectConversations,
  updateConversationRow,
} from '@/db/conversationRepository';
import type { Session } from '@/db/Database';
import { appendMessages, selectMessageOwners } from '@/db/importRepository';
import { activateBranch, selectActiveMessages } from '@/db/messageRepository';
import type { Conversation, Message } from '@/types/conversation';

import type { ArchivedConversation, ArchivedMessage } from './archiveFormat';
import { createDamagedError } from './zipReader';

export interface ImportedConversation extends ArchivedConversation {
  id: string;
}

/** Returns the conversations with only the messages that this device lacks. */
async function removeStoredMessages(
  session: Session,
  batch: ImportedConversation[],
): Promise<ImportedConversation[]> {
  const messageIds = batch.flatMap(({ messages }) => messages.map((message) => message.id));
  const owners = await selectMessageOwners(session, messageIds);
  return batch.map((conversation) => {
    const messages: ArchivedMessage[] = [];
    for (const message of conversation.messages) {
      const ownerId = owners.get(message.id);
      if (ownerId === conversation.id) continue;
      if (ownerId !== undefined) {
        throw createDamagedError(`Conversation ${conversation.id} has a message of another one`);
      }
      owners.set(message.id, conversation.id);
      messages.push(message);
    }
    return { ...conversation, messages };
  });
}

/** Whether the active messages are one path from a root to a leaf, as in every export. */
function hasValidActivePath(messages: ArchivedMessage[]): boolean {
  const path = messages.filter((message) => message.isActive);
  const leafId = path.at(-1)?.id ?? null;
  return (
    path.every((message, index) => message.parentId === (path[index - 1]?.id ?? null)) &&
    messages.every((message) => message.parentId !== leafId)
  );
}

/** Returns the message whose branch to activate, unless the archived `isActive` flags can stay. */
async function findActiveLeaf(
  session: Session,
  { id: conversationId, messages }: ImportedConversation,
  isStored: boolean,
): Promise<Pick<Message, 'id'> | undefined> {
  if (!isStored && hasValidActivePath(messages)) return undefined;
  // What this device shows stays active. Imported messages extend it or become other versions.
  const [localLeaf] = await selectActiveMessages(session, { conversationId, limit: 1 });
  return localLeaf ?? messages.filter((message) => message.isActive).pop() ?? messages[0];
}

/**
 * Adds the conversations and messages that this device lacks, without their files. Returns each
 * added or extended conversation with its new messages. Ids in `batch` must be distinct.
 */
export async function importConversationRows(
  session: Session,
  batch: ImportedConversation[],
): Promise<ImportedConversation[]> {
  const storedById = await selectConversations(
    session,
    batch.map(({ id }) => id),
  );
  const changes = (await removeStoredMessages(session, batch)).filter(
    ({ id, messages }) => !storedById.has(id) || messages.length > 0,
  );
  if (changes.length === 0) return [];

  const newConversations: Conversation[] = [];
  const activeLeaves: Pick<Message, 'id' | 'conversationId'>[] = [];
  for (const conversation of changes) {
    const { messages, ...fields } = conversation;
    const stored = storedById.get(fields.id);
    if (stored) {
      await updateConversationRow(session, stored.id, {
        updatedAt: Math.max(stored.updatedAt, fields.updatedAt),
        title: stored.title || fields.title,
      });
    } else {
      newConversations.push({ ...fields, deletedAt: null });
    }
    const leaf = await findActiveLeaf(session, conversation, stored !== undefined);
    if (leaf) activeLeaves.push({ id: leaf.id, conversationId: fields.id });
  }
  await insertConversations(session, newConversations);
  await appendMessages(
    session,
    changes.flatMap(({ id, messages }) =>
      messages.map((message) => ({ ...message, conversationId: id, jobId: null })),
    ),
  );
  for (const leaf of activeLeaves) await activateBranch(session, leaf);
  return changes;
}
