import type { AccountService } from '@/services/account/AccountService';
import type { ArtifactService } from '@/services/artifacts/ArtifactService';
import type { AttachmentService } from '@/services/attachments/AttachmentService';
import type { ModelCatalog } from '@/services/models/ModelCatalog';
import type { ServiceContext } from '@/services/ServiceContext';
import type { UsageService } from '@/services/usage/UsageService';
import type { Provider } from '@/types/reply';

import type { ConversationUpdates } from './ConversationService';
import type { PresetService } from './PresetService';

export interface ChatDependencies {
  conversations: ConversationUpdates;
  presets: Pick<PresetService, 'getPreset'>;
  models: Pick<ModelCatalog, 'getModel' | 'getAvailability' | 'countPromptTokens' | 'recordUse'>;
  provider: Provider;
  artifacts: Pick<ArtifactService, 'writeDocument' | 'writeMedia' | 'notifyChanged'>;
  attachments: Pick<AttachmentService, 'readPromptImage'>;
  account: Pick<AccountService, 'store'>;
  usage: Pick<UsageService, 'notifyEventRecorded'>;
}

export type ChatContext = ServiceContext & ChatDependencies;
