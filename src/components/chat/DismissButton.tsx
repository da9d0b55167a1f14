import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';

export function DismissButton(props: Pick<IconButtonProps, 'label' | 'onPress'>): ReactElement {
  return <IconButton icon="close" iconSize={18} tone="secondary" {...props} />;
}
