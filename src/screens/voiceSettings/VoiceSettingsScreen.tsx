import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll, StackHeader } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { LanguageSheet } from '@/components/voice/LanguageSheet';
import { VoiceOptions } from '@/components/voice/VoiceOptions';
import { useVoices } from '@/hooks/useVoices';
import { getLanguageName, getRegion } from '@/services/voice/voices';

export function VoiceSettingsScreen(): ReactElement {
  const { t } = useTranslation('voice');
  const { language } = useVoices();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScroll>
        <SectionLabel>{t('settings.language')}</SectionLabel>
        <Card>
          <ListRow
            title={getLanguageName(language)}
            value={getRegion(language)}
            leading={<IconTile icon="translate" size="small" />}
            onPress={() => setIsChoosingLanguage(true)}
          />
        </Card>
        <Text variant="caption" tone="secondary" className="px-1 pt-2">
          {t('settings.languageHint')}
        </Text>
        <SectionLabel>{t('settings.voice')}</SectionLabel>
        <VoiceOptions />
      </ScreenScroll>
      <LanguageSheet isOpen={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </Screen>
  );
}
