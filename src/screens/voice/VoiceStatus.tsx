import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { VoicePhase } from '@/store/voiceStore';

export function VoiceStatus({ phase }: { phase: VoicePhase }): ReactElement {
  const { t } = useTranslation('voice');
  const title = t(`phases.${phase}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View className="items-center gap-0.5">
      <Text variant="heading">{title}</Text>
      <Text variant="caption" tone="secondary" className="text-center">
        {t(`phases.${phase}.hint`)}
      </Text>
    </View>
  );
}
