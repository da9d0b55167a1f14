import {
  insertConversations,
  markConversationsDeleted,
  requireConversation,
  selectConversationIds,
  updateConversationRow,
} from '@/db/conversationRepository';
import { activateBranch, selectActiveMessages, selectMessages } from '@/db/messageRepository';
import { compactSearchIndex } from '@/db/searchRepository';
import { addTranscriptFields } from '@/db/transcriptRepository';
import type { ArtifactService } from '@/services/artifacts/ArtifactService';
import type { ModelCatalog } from '@/services/models/ModelCatalog';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Attachment } from '@/types/attachment';
import type { Conversation } from '@/types/conversation';

import { createConversationViews } from './conversations/createConversationViews';
import { readDraft, readDraftEdit, writeDraft, writeDraftEdit } from './conversations/drafts';
import { formatMarkdown, getDisplayTitle } from './conversations/formatMarkdown';
import { deleteOrphanFiles, purgeDeletedConversations } from './conversations/purgeStorage';
import type { ConversationService, ConversationUpdates } from './ConversationService';
import { searchConversations } from './search/searchConversations';

export interface ConversationDependencies {
  models: Pick<ModelCatalog, 'getDefaultModel'>;
  artifacts: Pick<ArtifactService, 'notifyChanged' | 'subscribe' | 'shareMarkdown'>;
}

/** A `minSeq` that reloads no message. */
const AFTER_LAST_SEQ = Number.MAX_SAFE_INTEGER;

export async function createConversationService(
  context: ServiceContext,
  { models, artifacts }: ConversationDependencies,
): Promise<ConversationService & ConversationUpdates> {
  const { adapters, database, i18n } = context;
  const { refreshMessage, ...views } = await createConversationViews(database);
  const deletionListeners: ((conversationIds: string[]) => void)[] = [];
  const draftAttachments = new Map<string, Attachment[]>();

  async function createConversation(): Promise<Conversation> {
    const model = models.getDefaultModel();
    const now = Date.now();
    const conversation: Conversation = {
      id: adapters.device.createUuid(),
      title: '',
      modelId: model?.id ?? null,
      modelName: model?.name ?? null,
      isPinned: false,
      presetId: null,
      temperature: null,
      maxOutputTokens: null,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
    };
    await database.transaction((session) => insertConversations(session, [conversation]));
    await views.refreshConversation(conversation.id);
    return conversation;
  }

  async function applyChanges(
    conversationId: string,
    changes: Partial<Conversation>,
  ): Promise<void> {
    await database.transaction(async (session) => {
      await requireConversation(session, conversationId);
      await updateConversationRow(session, conversationId, changes);
    });
    await views.refreshConversation(conversationId, AFTER_LAST_SEQ);
    if (changes.title !== undefined) artifacts.notifyChanged();
  }

  function refreshAllConversations(): Promise<void> {
    artifacts.notifyChanged();
    return views.refreshAllConversations();
  }

  async function deleteConversations(conversationIds: string[]): Promise<void> {
    await database.transaction((session) =>
      markConversationsDeleted(session, conversationIds, Date.now()),
    );
    for (const conversationId of conversationIds) draftAttachments.delete(conversationId);
    deletionListeners.forEach((listener) => listener(conversationIds));
    await refreshAllConversations();
    await purgeDeletedConversations(context);
  }

  async function deleteAllConversations(): Promise<void> {
    const ids = await database.read((session) => selectConversationIds(session, 'visible'));
    await deleteConversations(ids);
    await database.transaction(compactSearchIndex);
  }

  async function selectVersion(messageId: string): Promise<void> {
    const version = await database.transaction(async (session) => {
      const [message] = await selectMessages(session, [messageId]);
      if (!message) return null;
      await activateBranch(session, message);
      return message;
    });
    if (version) await views.refreshConversation(version.conversationId);
  }

  async function shareConversation(
    conversationId: string,
    format: 'markdown' | 'pdf',
  ): Promise<void> {
    const content = await database.read(async (session) => {
      const title = getDisplayTitle(await requireConversation(session, conversationId), i18n);
      const rows = await selectActiveMessages(session, { conversationId });
      const markdown = formatMarkdown(title, await addTranscriptFields(session, rows), i18n);
      return { title, markdown };
    });
    await artifacts.shareMarkdown({ ...content, format });
  }

  await purgeDeletedConversations(context);
  await deleteOrphanFiles(context);
  context.onDispose(artifacts.subscribe((messageId) => void refreshMessage(messageId)));

  return {
    ...views,
    refreshAllConversations,
    createConversation,
    updateConversation: (conversationId, changes) =>
      applyChanges(conversationId, { ...changes, title: changes.title?.trim() }),
    setModel: (conversationId, model) =>
      applyChanges(conversationId, { modelId: model.id, modelName: model.name }),
    deleteConversations,
    deleteAllConversations,
    selectVersion,
    shareConversation,
    searchConversations: (query) => searchConversations(database, query),
    getDraft: (conversationId) => readDraft(adapters.keyValue, conversationId),
    saveDraft: (conversationId, text) => writeDraft(adapters.keyValue, conversationId, text),
    getDraftEdit: (conversationId) => readDraftEdit(adapters.keyValue, conversationId),
    saveDraftEdit: (conversationId, edit) =>
      writeDraftEdit(adapters.keyValue, conversationId, edit),
    getDraftAttachments: (conversationId) => draftAttachments.get(conversationId) ?? [],
    saveDraftAttachments: (conversationId, attachments) =>
      void draftAttachments.set(conversationId, attachments),
    subscribeToDeletion: (listener) => void deletionListeners.push(listener),
  };
}
