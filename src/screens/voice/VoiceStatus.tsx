import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import type { VoicePhase } from '@/store/voiceStore';

interface VoiceStatusProps {
  conversationId: string;
  phase: VoicePhase;
}

export function VoiceStatus({ conversationId, phase }: VoiceStatusProps): ReactElement {
  const { t } = useTranslation(['voice', 'chat']);
  const isLoadingModel = useStore(
    useServices().chat.store,
    (state) =>
      phase === 'thinking' && state.activeReplies[conversationId]?.phase === 'loadingModel',
  );
  const title = isLoadingModel ? t('chat:reply.phase.loadingModel') : t(`phases.${phase}.title`);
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
