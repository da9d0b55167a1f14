import type { ImportSummary } from '@/services/backup/BackupService';

import { createCallEvent, createTextEvent, FINISH } from '../chat/support/fakeProvider';
import {
  attachImage,
  createConversation,
  createDocument,
  launchEngine,
  readMessages,
  sendText,
  waitForReply,
  type Engine,
} from '../chat/support/launchEngine';
import { VISION_MODEL } from '../chat/support/testModels';

/** Three conversations, with a file, both kinds of attachment, an edited message and a preset. */
export async function launchWithSampleData(): Promise<Engine> {
  const engine = await launchEngine();
  const preset = await engine.presets.createPreset({ name: 'Poet', systemPrompt: 'Rhyme.' });

  engine.provider.queueReply(
    createTextEvent('<think>Easy.</think>Here.'),
    createCallEvent(),
    FINISH,
  );
  await sendText(engine, await createConversation(engine), 'Fruit prices');

  const attachments = [await attachImage(engine), createDocument('Exam date: 14 May')];
  const photoChatId = await createConversation(engine, VISION_MODEL);
  const { parentId } = await sendText(engine, photoChatId, 'Météo à 東京', attachments);
  await waitForReply(await engine.chat.editMessage(parentId ?? '', 'Edited question'));

  const pinnedChatId = await createConversation(engine);
  await sendText(engine, pinnedChatId, 'Pinned');
  await engine.conversations.updateConversation(pinnedChatId, {
    isPinned: true,
    presetId: preset.id,
  });
  return engine;
}

export async function exportBytes(engine: Engine): Promise<Uint8Array> {
  await engine.backup.exportConversations();
  const archive = engine.adapters.sharing.sharedFiles.at(-1);
  if (!archive) throw new Error('exportConversations shared no file');
  return archive.bytes;
}

export function importBytes(engine: Engine, bytes: Uint8Array): Promise<ImportSummary | null> {
  engine.adapters.pickers.queueFile('export.zip', bytes);
  return engine.backup.importConversations();
}

export function findChatId(engine: Engine, title: string): string {
  const { conversations } = engine.conversations.store.getState();
  return conversations.find((conversation) => conversation.title === title)?.id ?? '';
}

/** Returns what the user sees. A file's content replaces its id and path, which import regenerates. */
export async function readVisibleData(engine: Engine) {
  async function readFileWithContent({ id, ...file }: { id: string; localPath?: string }) {
    const { localPath, ...fields } = file;
    const bytes = localPath ? await engine.adapters.files.readBytes(localPath) : undefined;
    return { ...fields, content: new TextDecoder().decode(bytes) };
  }

  const conversations = [];
  for (const conversation of engine.conversations.store.getState().conversations) {
    const messages = [];
    for (const message of await readMessages(engine, conversation.id)) {
      const artifacts = await Promise.all(message.artifacts.map(readFileWithContent));
      const attachments = await Promise.all(message.attachments.map(readFileWithContent));
      messages.push({ ...message, artifacts, attachments });
    }
    conversations.push({ ...conversation, messages });
  }
  return { conversations, presets: engine.presets.store.getState().userPresets };
}
