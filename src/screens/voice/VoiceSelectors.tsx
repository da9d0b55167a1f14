import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LanguageSheet } from '@/components/voice/LanguageSheet';
import { VoiceOptions } from '@/components/voice/VoiceOptions';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useServices';
import { useVoices } from '@/hooks/useVoices';
import { getLanguageName } from '@/services/voice/voices';

interface SelectorProps {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

function Selector({ icon, label, value, onPress }: SelectorProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="min-h-11 shrink flex-row items-center gap-1.5 rounded-full border border-border bg-surface pl-3.5 pr-2.5"
    >
      {!hasLargeText && <Icon name={icon} size={18} />}
      <Text variant="caption" weight="semibold" numberOfLines={1} className="shrink">
        {value}
      </Text>
      <Icon name="expand-more" size={18} />
    </Touchable>
  );
}

export function VoiceSelectors(): ReactElement {
  const { t } = useTranslation('voice');
  const { voice } = useServices();
  const { language, currentVoice, getVoiceName } = useVoices();
  const [openSheet, setOpenSheet] = useState<'language' | 'voice' | null>(null);
  const languageName = getLanguageName(language);
  const voiceName = getVoiceName(currentVoice);

  function showSheet(sheet: 'language' | 'voice'): void {
    voice.pauseSession();
    setOpenSheet(sheet);
  }

  return (
    <View className="max-w-full flex-row justify-center gap-2 pt-5">
      <Selector
        icon="translate"
        label={t('settings.languageButton', { name: languageName })}
        value={languageName}
        onPress={() => showSheet('language')}
      />
      <Selector
        icon="record-voice-over"
        label={t('settings.voiceButton', { name: voiceName })}
        value={voiceName}
        onPress={() => showSheet('voice')}
      />
      <LanguageSheet isOpen={openSheet === 'language'} onClose={() => setOpenSheet(null)} />
      <Sheet
        isOpen={openSheet === 'voice'}
        title={t('settings.voice')}
        onClose={() => setOpenSheet(null)}
      >
        <VoiceOptions />
      </Sheet>
    </View>
  );
}
