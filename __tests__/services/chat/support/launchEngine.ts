import { usageEvents } from '@/db/schema/usageEvents';
import { createArtifactService } from '@/services/artifacts/createArtifactService';
import { createAttachmentService } from '@/services/attachments/createAttachmentService';
import { createBackupService } from '@/services/backup/createBackupService';
import type { SendResult } from '@/services/chat/ChatService';
import type { ConversationService, Transcript } from '@/services/chat/ConversationService';
import { createChatService } from '@/services/chat/createChatService';
import { createConversationService } from '@/services/chat/createConversationService';
import { createPresetService } from '@/services/chat/createPresetService';
import { createAccountStore } from '@/store/accountStore';
import type { Attachment } from '@/types/attachment';
import type { TranscriptMessage } from '@/types/conversation';
import type { Availability, Model } from '@/types/model';
import type { UsageEvent } from '@/types/usage';

import { createTestAdapters, snapshotDevice } from '../../../support/createTestAdapters';
import { createTestContext } from '../../../support/createTestContext';
import { waitUntil } from '../../../support/waitUntil';
import { createFakeProvider } from './fakeProvider';
import { TEST_MODELS, TOOL_MODEL } from './testModels';

/** The real conversation, chat, preset and backup services, with a fake catalogue and provider. */
export async function launchEngine(
  adapters = createTestAdapters(),
  provider = createFakeProvider(),
) {
  const context = await createTestContext(adapters);
  context.preferences.setState({ hasAcceptedOpenRouterNotice: true });
  const models = {
    getDefaultModel: (): Model | undefined => TOOL_MODEL,
    getModel: (modelId: string) => TEST_MODELS.find((model) => model.id === modelId),
    getAvailability: (): Availability => ({ isAvailable: true }),
    countPromptTokens: async () => null,
    recordUse: () => {},
  };
  const artifacts = createArtifactService(context);
  const attachments = createAttachmentService(context);
  const account = { store: createAccountStore(adapters.keyValue) };
  const usage = { notifyEventRecorded: () => {} };
  const presets = await createPresetService(context);
  const conversations = await createConversationService(context, { models, artifacts });
  const services = {
    models,
    provider,
    artifacts,
    attachments,
    account,
    usage,
    presets,
    conversations,
  };
  const chat = await createChatService(context, services);
  return { ...context, ...services, chat, backup: createBackupService(context, services) };
}

export type Engine = Awaited<ReturnType<typeof launchEngine>>;
type TranscriptSource = { conversations: ConversationService };

/** Launches on a copy of the device's files as they are now, which is what a kill leaves. */
export function relaunchAfterKill(engine: Engine): Promise<Engine> {
  return launchEngine(snapshotDevice(engine.adapters));
}

export async function createConversation(engine: Engine, model?: Model): Promise<string> {
  const { id } = await engine.conversations.createConversation();
  if (model) await engine.conversations.setModel(id, model);
  return id;
}

/** Launches an engine that has one empty conversation. */
export async function launchChat(model?: Model): Promise<{ engine: Engine; chatId: string }> {
  const engine = await launchEngine();
  return { engine, chatId: await createConversation(engine, model) };
}

export async function waitForReply(result: SendResult): Promise<TranscriptMessage> {
  if (result.status === 'blocked') {
    throw new Error(`result.status is blocked, with reason ${JSON.stringify(result.reason)}`);
  }
  const reply = await result.completion;
  if (!reply) throw new Error('result.completion resolved to null: the reply was deleted');
  return reply;
}

/** Sends a message and returns the stored reply. */
export async function sendText(
  { chat }: Pick<Engine, 'chat'>,
  chatId: string,
  text: string,
  attachments?: Attachment[],
): Promise<TranscriptMessage> {
  return waitForReply(await chat.sendMessage(chatId, { text, attachments }));
}

export async function openTranscript(
  engine: TranscriptSource,
  chatId: string,
): Promise<Transcript> {
  const transcript = engine.conversations.openTranscript(chatId);
  await waitUntil(() => transcript.store.getState().status !== 'loading');
  return transcript;
}

export async function readMessages(
  engine: TranscriptSource,
  chatId: string,
): Promise<TranscriptMessage[]> {
  const transcript = await openTranscript(engine, chatId);
  transcript.close();
  return transcript.store.getState().messages;
}

export async function readTexts(engine: Engine, chatId: string): Promise<string[]> {
  return (await readMessages(engine, chatId)).map((message) => message.text);
}

export function readUsageEvents(engine: Engine): Promise<UsageEvent[]> {
  return engine.database.read((session) => session.select().from(usageEvents));
}

export function listTitles(engine: Engine): string[] {
  return engine.conversations.store.getState().conversations.map(({ title }) => title);
}

export async function waitForActiveText(
  engine: Engine,
  chatId: string,
  text: string,
): Promise<void> {
  await waitUntil(() => engine.chat.store.getState().activeReplies[chatId]?.text === text);
}

export async function attachImage(engine: Engine, content = 'jpeg'): Promise<Attachment> {
  engine.adapters.pickers.queueFile('photo.jpg', content);
  const image = await engine.attachments.pickImage();
  if (!image) throw new Error('pickImage returned null');
  return image;
}

export function createDocument(text: string): Attachment {
  return { kind: 'document', id: 'notes', fileName: 'notes.txt', bytes: text.length, text };
}
