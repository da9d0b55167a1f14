import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Capability } from '@/types/model';

import { CAPABILITY_ICONS } from './modelStyles';

interface ModelCaptionProps {
  text: string;
  /** The icons are decorative, so the row's accessible name must list them. */
  capabilities: Capability[];
}

export function ModelCaption({ text, capabilities }: ModelCaptionProps): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-1">
      <Text variant="caption" tone="secondary" className="mr-0.5 shrink">
        {text}
      </Text>
      {capabilities.map((capability) => (
        <Icon key={capability} name={CAPABILITY_ICONS[capability]} size={15} />
      ))}
    </View>
  );
}
