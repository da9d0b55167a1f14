import { selectConversationIds, selectConversations } from '@/db/conversationRepository';
import type { Session } from '@/db/Database';
import { groupRows } from '@/db/groupRows';
import { selectAllMessages } from '@/db/messageRepository';
import { selectPresets } from '@/db/presetRepository';
import { selectConversationSizes } from '@/db/selectConversationSizes';
import { addMessageContents, type MessageContents } from '@/db/transcriptRepository';
import { sanitizeFileName } from '@/services/artifacts/fileNames';
import { formatMarkdown, getDisplayTitle } from '@/services/chat/conversations/formatMarkdown';
import type { ServiceContext } from '@/services/ServiceContext';
import { SatchelError } from '@/types/SatchelError';
import type { Conversation, Message } from '@/types/conversation';

import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  getConversationPath,
  getFileDirectory,
  MANIFEST_PATH,
  type ArchivedConversation,
  type ArchivedMessage,
  type Manifest,
} from './archiveFormat';
import type { ExportSummary } from './BackupService';
import { createZipWriter, type ZipWriter } from './createZipWriter';
import { groupIntoBatches } from './groupIntoBatches';

interface StoredConversation {
  conversation: Conversation;
  rows: (Message & MessageContents)[];
}

/** Keeps the order of `ids`, and omits a conversation that was deleted since the export began. */
async function readConversations(session: Session, ids: string[]): Promise<StoredConversation[]> {
  const conversations = await selectConversations(session, ids);
  const rows = await addMessageContents(session, await selectAllMessages(session, ids));
  const rowGroups = groupRows(rows, (row) => row.conversationId);
  return ids.flatMap((id) => {
    const conversation = conversations.get(id);
    return conversation ? { conversation, rows: rowGroups.get(id) ?? [] } : [];
  });
}

/** Adds the message's files to `zip`. `writtenImageIds` holds the images that versions share. */
async function archiveMessage(
  zip: ZipWriter,
  message: Message & MessageContents,
  writtenImageIds: Set<string>,
): Promise<ArchivedMessage> {
  const { conversationId, seq, jobId, status, files, attachments, ...fields } = message;
  const archived: ArchivedMessage = {
    ...fields,
    status: status === 'pending' || status === 'streaming' ? 'stopped' : status,
    artifacts: [],
    attachments: [],
  };
  for (const { messageId, localPath, version, ...artifact } of files) {
    const hasFile = await zip.addFile(getFileDirectory(artifact.id) + artifact.fileName, localPath);
    archived.artifacts.push({ ...artifact, hasFile });
  }
  for (const attachment of attachments) {
    if (attachment.kind === 'document') {
      archived.attachments.push(attachment);
      continue;
    }
    const { localPath, ...image } = attachment;
    const entryName = getFileDirectory(image.id) + sanitizeFileName(image.fileName, 'jpg');
    if (writtenImageIds.has(image.id) || (await zip.addFile(entryName, localPath))) {
      writtenImageIds.add(image.id);
      archived.attachments.push({ ...image, mimeType: 'image/jpeg' });
    }
  }
  return archived;
}

async function exportConversation(
  { i18n }: ServiceContext,
  zip: ZipWriter,
  { conversation, rows }: StoredConversation,
  position: number,
): Promise<void> {
  const { id, deletedAt, ...fields } = conversation;
  const archived: ArchivedConversation = { ...fields, messages: [] };
  const writtenImageIds = new Set<string>();
  for (const row of rows) archived.messages.push(await archiveMessage(zip, row, writtenImageIds));
  await zip.addText(getConversationPath(id), JSON.stringify(archived));

  const title = getDisplayTitle(conversation, i18n);
  const activeMessages = archived.messages.filter((message) => message.isActive);
  const markdownPath = `markdown/${position} ${sanitizeFileName(title, 'md')}`;
  await zip.addText(markdownPath, formatMarkdown(title, activeMessages, i18n));
}

/** Writes every conversation to a new ZIP file at `path`, a batch of conversations at a time. */
export async function exportArchive(
  context: ServiceContext,
  path: string,
  onProgress: (progress: number) => void,
): Promise<ExportSummary> {
  const { adapters, database } = context;
  const ids = await database.read((session) => selectConversationIds(session, 'visible'));
  if (ids.length === 0)
    throw new SatchelError('backup_empty', 'There is no conversation to export');

  const zip = createZipWriter(adapters.files, path);
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    appVersion: adapters.device.appVersion,
    exportedAt: Date.now(),
    conversationIds: [],
    presets: await database.read(selectPresets),
  };
  const sizes = await database.read(selectConversationSizes);
  for (const batchIds of groupIntoBatches(ids, (id) => sizes.get(id) ?? 0)) {
    for (const stored of await database.read((session) => readConversations(session, batchIds))) {
      manifest.conversationIds.push(stored.conversation.id);
      const position = manifest.conversationIds.length;
      await exportConversation(context, zip, stored, position);
      onProgress(position / ids.length);
    }
  }
  await zip.addText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  await zip.finishArchive();
  return { conversationCount: manifest.conversationIds.length };
}
