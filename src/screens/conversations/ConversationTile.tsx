import type { ReactElement } from 'react';

import { ModelTile } from '@/components/modelPicker/ModelTile';
import { IconTile } from '@/components/ui/IconTile';
import { getModelSource } from '@/types/model';

export function ConversationTile({ modelId }: { modelId: string | null }): ReactElement {
  const source = modelId ? getModelSource(modelId) : undefined;
  return source ? <ModelTile source={source} /> : <IconTile icon="chat-bubble" tone="neutral" />;
}
