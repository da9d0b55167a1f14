import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface ChatHeaderProps {
  title?: string;
  modelChip?: ReactNode;
  menu?: ReactNode;
  onBack?: () => void;
}

export function ChatHeader({ title, modelChip, menu, onBack }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[66px] flex-row items-center gap-1 border-b border-border px-2">
      <View className="w-11">
        {onBack && <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />}
      </View>
      <View className="flex-1 items-center pt-1.5">
        {title ? (
          <Text
            role="heading"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="-mb-1.5 max-w-full"
          >
            {title}
          </Text>
        ) : null}
        {modelChip}
      </View>
      <View className="w-11">{menu}</View>
    </View>
  );
}
