import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

function Marker({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="my-1 max-w-full flex-row items-center gap-1.5 self-center rounded-2xl bg-inset px-3 py-1.5">
      <Icon name={icon} size={15} />
      <Text variant="label" tone="secondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function ModelChangeMarker({ modelName }: { modelName: string }): ReactElement {
  const { t } = useTranslation('chat');
  return <Marker icon="swap-horiz" text={t('transcript.modelChanged', { modelName })} />;
}

export function OmittedMessagesMarker({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('chat');
  return <Marker icon="history" text={t('transcript.omitted', { count })} />;
}
