import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { VoicePhase } from '@/store/voiceStore';

export function VoiceStatus({ phase }: { phase: VoicePhase }): ReactElement {
  const { t } = useTranslation('voice');
  const title = t(`phases.${phase}.title`);
  useAnnouncement(title);
  return (
    <View className="items-center gap-0.5">
      <Text variant="heading">{title}</Text>
      <Text variant="caption" tone="secondary" className="text-center">
        {t(`phases.${phase}.hint`)}
      </Text>
    </View>
  );
}
