import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useFontScale } from '@/hooks/useFontScale';
import { TEXT_STYLES } from '@/theme/typography';

/** An icon that is centred on the first line of the caption beside it, at any text size. */
export function CaptionIcon(props: Omit<ComponentProps<typeof Icon>, 'size'>): ReactElement {
  const height = TEXT_STYLES.caption.lineHeight * useFontScale();
  return (
    <View className="justify-center" style={{ height }}>
      <Icon size={18} {...props} />
    </View>
  );
}
