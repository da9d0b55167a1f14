import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

type SettingsRowProps = Pick<IconTileProps, 'icon' | 'tone'> & Omit<ListRowProps, 'leading'>;

export function SettingsRow({ icon, tone, ...props }: SettingsRowProps): ReactElement {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size="small" />} {...props} />;
}
