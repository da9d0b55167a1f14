import { deleteConversationRow, selectConversationIds } from '@/db/conversationRepository';
import { selectConversationPaths, selectUnreferencedPaths } from '@/db/storedFileRepository';
import { ARTIFACT_DIRECTORY } from '@/services/artifacts/fileNames';
import type { ServiceContext } from '@/services/ServiceContext';
import { ATTACHMENT_DIRECTORY } from '@/types/attachment';

import { writeDraft, writeDraftEdit } from './drafts';

type StorageContext = Pick<ServiceContext, 'adapters' | 'database'>;

/** Erases the conversations that are marked deleted. Rows go last, so an interrupted purge resumes. */
export async function purgeDeletedConversations(context: StorageContext): Promise<void> {
  const { adapters, database } = context;
  const deletedIds = await database.read((session) => selectConversationIds(session, 'deleted'));
  for (const conversationId of deletedIds) {
    const paths = await database.read((session) =>
      selectConversationPaths(session, conversationId),
    );
    for (const path of paths) await adapters.files.deletePath(path);
    writeDraft(adapters.keyValue, conversationId, '');
    writeDraftEdit(adapters.keyValue, conversationId, null);
    await database.transaction((session) => deleteConversationRow(session, conversationId));
  }
}

/** Deletes files that have no row. Safe only at launch, because a file is written before its row. */
export async function deleteOrphanFiles({ adapters, database }: StorageContext): Promise<void> {
  for (const directory of [ARTIFACT_DIRECTORY, ATTACHMENT_DIRECTORY]) {
    const names = await adapters.files.listDirectory(directory);
    if (names.length === 0) continue;
    const paths = names.map((name) => `${directory}/${name}`);
    const orphanPaths = await database.read((session) => selectUnreferencedPaths(session, paths));
    for (const path of orphanPaths) await adapters.files.deletePath(path);
  }
}
