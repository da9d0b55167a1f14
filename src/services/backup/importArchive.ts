import { insertArtifact } from '@/db/artifactRepository';
import {
  insertConversation,
  selectConversation,
  updateConversationRow,
} from '@/db/conversationRepository';
import type { Session } from '@/db/Database';
import { appendMessages, selectMessageOwners } from '@/db/importRepository';
import { activateBranch, insertAttachment, selectActiveMessages } from '@/db/messageRepository';
import { insertPreset } from '@/db/presetRepository';
import { purgeDeletedConversations } from '@/services/chat/conversations/purgeStorage';
import type { ServiceContext } from '@/services/ServiceContext';
import { AppError } from '@/types/AppError';

import type { ArchivedConversation, ArchivedMessage } from './archiveFormat';
import type { ImportSummary } from './BackupService';
import { createFileImporter, type FileImporter } from './createFileImporter';
import { openArchive } from './openArchive';
import { createDamagedError } from './zipReader';

async function findNewMessages(
  session: Session,
  conversationId: string,
  messages: ArchivedMessage[],
): Promise<ArchivedMessage[]> {
  const owners = await selectMessageOwners(
    session,
    messages.map((message) => message.id),
  );
  if ([...owners.values()].some((ownerId) => ownerId !== conversationId)) {
    throw createDamagedError(`Conversation ${conversationId} has a message of another one`);
  }
  return messages.filter((message) => !owners.has(message.id));
}

async function importMessages(
  session: Session,
  importer: FileImporter,
  conversationId: string,
  messages: ArchivedMessage[],
): Promise<void> {
  const [localLeaf] = await selectActiveMessages(session, { conversationId, limit: 1 });
  const rows = messages.map(({ artifacts, attachments, ...row }) => ({ ...row, jobId: null }));
  await appendMessages(session, conversationId, rows);

  for (const { id, artifacts, attachments } of messages) {
    for (const artifact of artifacts) {
      await insertArtifact(session, await importer.importArtifact(artifact, id));
    }
    for (const attachment of attachments) {
      await insertAttachment(
        session,
        id,
        await importer.importAttachment(attachment, conversationId),
      );
    }
  }
  // What this device shows stays active. Imported messages extend it or become other versions.
  const activeLeaf = localLeaf ?? rows.filter((row) => row.isActive).pop() ?? rows[0];
  if (activeLeaf) await activateBranch(session, { id: activeLeaf.id, conversationId });
}

/** Adds the conversation, or the messages that this device lacks. Returns false if it lacks none. */
async function importConversation(
  session: Session,
  importer: FileImporter,
  id: string,
  { messages, ...fields }: ArchivedConversation,
): Promise<boolean> {
  const existing = await selectConversation(session, id);
  const newMessages = await findNewMessages(session, id, messages);
  if (existing && newMessages.length === 0) return false;

  if (existing) {
    const updatedAt = Math.max(existing.updatedAt, fields.updatedAt);
    await updateConversationRow(session, id, { updatedAt, title: existing.title || fields.title });
  } else {
    await insertConversation(session, { ...fields, id, deletedAt: null });
  }
  await importMessages(session, importer, id, newMessages);
  return true;
}

/** Imports the ZIP file at `path` in one transaction, so a failure or a kill changes nothing. */
export async function importArchive(
  context: ServiceContext,
  path: string,
  onProgress: (progress: number) => void,
): Promise<ImportSummary> {
  const { adapters, database } = context;
  const archive = await openArchive(adapters.files, path);
  const { freeBytes } = await adapters.files.getDiskSpace();
  if (archive.totalBytes > freeBytes) {
    const message = `totalBytes ${archive.totalBytes} exceeds freeBytes ${freeBytes}`;
    throw new AppError('backup_no_space', message, { params: { neededBytes: archive.totalBytes } });
  }
  await purgeDeletedConversations(context);

  const { conversationIds, presets } = archive.manifest;
  const importer = createFileImporter(adapters, archive);
  try {
    return await database.transaction(async (session) => {
      let importedCount = 0;
      for (const preset of presets) await insertPreset(session, preset);
      for (const [index, id] of conversationIds.entries()) {
        const conversation = await archive.readConversation(id);
        if (await importConversation(session, importer, id, conversation)) importedCount += 1;
        onProgress((index + 1) / conversationIds.length);
      }
      return { importedCount, skippedCount: conversationIds.length - importedCount };
    });
  } catch (error) {
    await importer.deleteImportedFiles();
    throw error;
  }
}
