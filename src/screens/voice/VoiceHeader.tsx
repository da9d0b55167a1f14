import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModelChip } from '@/components/modelPicker/ModelChip';
import { ModelPicker } from '@/components/modelPicker/ModelPicker';
import { IconButton } from '@/components/ui/IconButton';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { Conversation } from '@/types/conversation';

export function VoiceHeader({ conversation }: { conversation: Conversation | null }): ReactElement {
  const { t } = useTranslation('voice');
  const { voice, conversations } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    voice.pauseSession();
    setIsPickerOpen(true);
  }

  function resolveNotice(): void {
    const { notice } = voice.store.getState();
    if (notice?.type === 'blocked') voice.resendTranscript();
    else if (notice?.type === 'failure') voice.dismissNotice();
  }

  return (
    <View className="min-h-[56px] flex-row items-center gap-2 px-3">
      <IconButton icon="close" variant="inset" label={t('close')} onPress={navigation.goBack} />
      <View className="flex-1 items-center">
        {conversation && (
          <>
            <ModelChip
              modelId={conversation.modelId}
              fallbackName={conversation.modelName}
              onPress={openPicker}
            />
            <ModelPicker
              isOpen={isPickerOpen}
              selectedModelId={conversation.modelId}
              onSelect={(model) =>
                conversations.setModel(conversation.id, model).then(resolveNotice, reportError)
              }
              onClose={() => setIsPickerOpen(false)}
            />
          </>
        )}
      </View>
      <IconButton
        icon="keyboard"
        variant="inset"
        label={t('useKeyboard')}
        onPress={navigation.goBack}
      />
    </View>
  );
}
