import { requireConversation } from '@/db/conversationRepository';
import type { Session } from '@/db/Database';
import { selectActiveMessages } from '@/db/messageRepository';
import { selectAttachments, selectMessagePath, type PathMessage } from '@/db/transcriptRepository';
import { SatchelError } from '@/types/SatchelError';
import type { Attachment } from '@/types/attachment';
import type { Conversation, Message } from '@/types/conversation';

export interface UserInput {
  text: string;
  attachments: Attachment[];
}

export type ReplyAction =
  | { type: 'send'; input: UserInput }
  | { type: 'edit'; message: Message; text: string }
  | { type: 'regenerate' | 'continue'; message: Message };

/** What an action asks the model to answer. */
export interface TurnInput {
  action: ReplyAction;
  conversation: Conversation;
  /** The stored messages that precede the new ones, oldest first. */
  path: PathMessage[];
  /** The user message to add, if the action adds one. */
  input: UserInput | null;
}

async function findLastMessageId(
  session: Session,
  conversationId: string,
  action: ReplyAction,
): Promise<string | null> {
  if (action.type === 'continue') return action.message.id;
  if (action.type !== 'send') return action.message.parentId;
  const [lastMessage] = await selectActiveMessages(session, { conversationId, limit: 1 });
  return lastMessage?.id ?? null;
}

async function readInput(session: Session, action: ReplyAction): Promise<UserInput | null> {
  if (action.type === 'send') return action.input;
  if (action.type !== 'edit') return null;
  const getAttachments = await selectAttachments(session, [action.message.id]);
  return { text: action.text, attachments: getAttachments(action.message.id) };
}

export async function readTurn(
  session: Session,
  conversationId: string,
  action: ReplyAction,
): Promise<TurnInput> {
  const conversation = await requireConversation(session, conversationId);
  const input = await readInput(session, action);
  if (input?.text.trim() === '' && input.attachments.length === 0) {
    throw new SatchelError('text_required', 'Message has no text and no attachment');
  }
  const lastMessageId = await findLastMessageId(session, conversationId, action);
  const path = lastMessageId === null ? [] : await selectMessagePath(session, lastMessageId);
  return { action, conversation, path, input };
}
