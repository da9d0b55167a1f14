import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import type { ModelSource } from '@/types/model';

import { SOURCE_STYLES } from './modelStyles';

interface ModelTileProps extends Pick<IconTileProps, 'size'> {
  /** Undefined for a conversation that has no model yet. */
  source: ModelSource | undefined;
}

export function ModelTile({ source, size }: ModelTileProps): ReactElement {
  if (!source) return <IconTile icon="chat-bubble-outline" tone="neutral" size={size} />;
  return <IconTile {...SOURCE_STYLES[source]} size={size} />;
}
