import { insertArtifact } from '@/db/artifactRepository';
import { selectConversation } from '@/db/conversationRepository';
import type { Session } from '@/db/Database';
import { updateMessage } from '@/db/messageRepository';
import { closeRequests, type OpenRequest } from '@/db/openRequestRepository';
import { replaceSearchDocument } from '@/db/searchRepository';
import { addTranscriptFields } from '@/db/transcriptRepository';
import { toFailure } from '@/types/SatchelError';
import type { NewArtifact } from '@/types/artifact';
import type { Message, TranscriptMessage } from '@/types/conversation';

import type { ChatContext } from '../ChatDependencies';
import { createThrottle } from './createThrottle';

export interface FinishedReply {
  message: Message;
  artifacts: NewArtifact[];
  requests: OpenRequest[];
}

/** Resolves to the stored reply, or to null if its conversation was deleted. Never rejects. */
export type CommitReply = (reply: FinishedReply) => Promise<TranscriptMessage | null>;

const SAVE_RETRY_INTERVAL_MS = 5000;

/** Writes the message, its files and its usage. A deleted conversation gets the usage only. */
export async function writeFinishedReply(
  session: Session,
  { message, artifacts, requests }: FinishedReply,
): Promise<TranscriptMessage | null> {
  const { id, conversationId, seq, parentId, isActive, ...changes } = message;
  await closeRequests(session, requests);
  if (!(await selectConversation(session, conversationId))) return null;

  await updateMessage(session, id, changes);
  await replaceSearchDocument(session, { conversationId, messageId: id, text: message.text });
  for (const artifact of artifacts) await insertArtifact(session, artifact);
  const [storedMessage = null] = await addTranscriptFields(session, [message]);
  return storedMessage;
}

/** A reply that cannot be written, as on a full disk, stays visible and is written later. */
export function createReplyCommitter(context: ChatContext): CommitReply {
  const { adapters, conversations, database } = context;
  const unsavedReplies = new Set<FinishedReply>();
  const retry = createThrottle(() => void saveUnsavedReplies(), SAVE_RETRY_INTERVAL_MS);

  async function writeReply(reply: FinishedReply): Promise<TranscriptMessage | null> {
    const storedMessage = await database.transaction((session) =>
      writeFinishedReply(session, reply),
    );
    if (reply.requests.length > 0) context.usage.notifyEventRecorded();
    if (reply.artifacts.length > 0) context.artifacts.notifyChanged();
    return storedMessage;
  }

  async function deleteFiles({ artifacts }: FinishedReply): Promise<void> {
    // A file that remains is deleted at the next launch.
    for (const { localPath } of artifacts) {
      await adapters.files.deletePath(localPath).catch(console.error);
    }
  }

  async function saveUnsavedReplies(): Promise<void> {
    for (const reply of [...unsavedReplies]) {
      const isSaved = await writeReply(reply).then(
        () => true,
        () => false,
      );
      if (!isSaved) return retry.scheduleCall();
      unsavedReplies.delete(reply);
      conversations.unsavedMessages.delete(reply.message.id);
    }
  }

  context.onDispose(() => {
    retry.close();
    return saveUnsavedReplies();
  });

  return async function commitReply(reply) {
    try {
      const storedMessage = await writeReply(reply);
      if (!storedMessage) await deleteFiles(reply);
      return storedMessage;
    } catch (error) {
      const message: Message = { ...reply.message, status: 'error', failure: toFailure(error) };
      unsavedReplies.add({ ...reply, message, artifacts: [] });
      conversations.unsavedMessages.set(message.id, message);
      await deleteFiles(reply);
      await saveUnsavedReplies();
      return { ...message, artifacts: [], attachments: [], versionIds: [message.id] };
    }
  };
}
