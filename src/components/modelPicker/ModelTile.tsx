import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import type { ModelSource } from '@/types/model';

import { SOURCE_STYLES } from './modelStyles';

interface ModelTileProps extends Pick<IconTileProps, 'size'> {
  source: ModelSource;
}

export function ModelTile({ source, size }: ModelTileProps): ReactElement {
  return <IconTile {...SOURCE_STYLES[source]} size={size} />;
}
