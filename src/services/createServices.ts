import type { Adapters } from '@/adapters/Adapters';

import type { AccountService } from './account/AccountService';
import { createAccountService } from './account/createAccountService';
import { createDeviceService } from './account/createDeviceService';
import { createPurchaseService } from './account/createPurchaseService';
import type { DeviceService } from './account/DeviceService';
import type { PurchaseService } from './account/PurchaseService';
import type { ArtifactService } from './artifacts/ArtifactService';
import { createArtifactService } from './artifacts/createArtifactService';
import type { AttachmentService } from './attachments/AttachmentService';
import { createAttachmentService } from './attachments/createAttachmentService';
import type { BackupService } from './backup/BackupService';
import { createBackupService } from './backup/createBackupService';
import type { ChatService } from './chat/ChatService';
import type { ConversationService } from './chat/ConversationService';
import { createChatService } from './chat/createChatService';
import { createConversationService } from './chat/createConversationService';
import { createPresetService } from './chat/createPresetService';
import type { PresetService } from './chat/PresetService';
import { createOllamaService } from './connections/createOllamaService';
import { createOpenRouterKeyService } from './connections/createOpenRouterKeyService';
import type { OllamaService } from './connections/OllamaService';
import type { OpenRouterKeyService } from './connections/OpenRouterKeyService';
import { createContext, type DisposableContext } from './createContext';
import { createLocalModelService } from './models/createLocalModelService';
import { createModelCatalog } from './models/createModelCatalog';
import type { LocalModelService } from './models/LocalModelService';
import type { ModelCatalog } from './models/ModelCatalog';
import { createProviderRouter } from './providers/createProviderRouter';
import { createUsageService } from './usage/createUsageService';
import type { UsageService } from './usage/UsageService';
import { createReadAloudService } from './voice/createReadAloudService';
import { createSpeaker, type Speaker } from './voice/createSpeaker';
import { createVoiceService } from './voice/createVoiceService';
import type { ReadAloudService } from './voice/ReadAloudService';
import type { VoiceService } from './voice/VoiceService';

export interface Services extends DisposableContext {
  account: AccountService;
  usage: UsageService;
  purchases: PurchaseService;
  devices: DeviceService;
  ollama: OllamaService;
  openRouterKey: OpenRouterKeyService;
  localModels: LocalModelService;
  models: ModelCatalog;
  artifacts: ArtifactService;
  attachments: AttachmentService;
  presets: PresetService;
  conversations: ConversationService;
  chat: ChatService;
  backup: BackupService;
  speaker: Speaker;
  readAloud: ReadAloudService;
  voice: VoiceService;
}

async function wireServices(context: DisposableContext): Promise<Services> {
  const account = await createAccountService(context);
  const usage = createUsageService(context, { account });
  const purchases = createPurchaseService(context, { account });
  const devices = createDeviceService(context, { account });

  const ollama = createOllamaService(context);
  const openRouterKey = await createOpenRouterKeyService(context);
  const localModels = await createLocalModelService(context);
  const models = createModelCatalog(context, { account, ollama, localModels });
  const provider = createProviderRouter(context, {
    account,
    ollama,
    openRouterKey,
    localProvider: localModels.provider,
  });

  const artifacts = createArtifactService(context);
  const attachments = createAttachmentService(context);
  const presets = await createPresetService(context);
  const conversations = await createConversationService(context, { models, artifacts });
  const chat = await createChatService(context, {
    conversations,
    presets,
    models,
    provider,
    artifacts,
    attachments,
    account,
    usage,
  });
  const backup = createBackupService(context, { conversations, presets });

  const speaker = createSpeaker(context);
  const readAloud = createReadAloudService(speaker);
  const voice = createVoiceService(context, { chat, speaker });

  return {
    ...context,
    account,
    usage,
    purchases,
    devices,
    ollama,
    openRouterKey,
    localModels,
    models,
    artifacts,
    attachments,
    presets,
    conversations,
    chat,
    backup,
    speaker,
    readAloud,
    voice,
  };
}

/** Creates every service without waiting for the network. A failure leaves nothing open. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const context = await createContext(adapters);
  try {
    return await wireServices(context);
  } catch (error) {
    await context.dispose();
    throw error;
  }
}
