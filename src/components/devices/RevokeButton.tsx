import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';

export function RevokeButton(props: Pick<IconButtonProps, 'label' | 'onPress'>): ReactElement {
  return <IconButton icon="link-off" tone="danger" variant="inset" iconSize={20} {...props} />;
}
