import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card, CardGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';
import { getLanguageName } from '@/services/voice/voices';
import type { AppLanguage, ThemePreference } from '@/store/preferencesStore';

import { SettingsRow } from './SettingsRow';

const THEMES: ThemePreference[] = ['light', 'system', 'dark'];
const LANGUAGE_CHOICES: (AppLanguage | null)[] = [null, 'en', 'fr', 'es'];

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const theme = useStore(preferences, (state) => state.theme);
  const appLanguage = useStore(preferences, (state) => state.appLanguage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getChoiceName(language: AppLanguage | null): string {
    return language === null ? t('deviceLanguage') : getLanguageName(language);
  }

  function selectLanguage(language: AppLanguage | null): void {
    preferences.setState({ appLanguage: language });
    setIsSheetOpen(false);
  }

  return (
    <>
      <SectionLabel>{t('sections.appearance')}</SectionLabel>
      <View className="gap-2.5">
        <SegmentedControl
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={theme}
          onChange={(value) => preferences.setState({ theme: value })}
        />
        <Card>
          <SettingsRow
            icon="translate"
            title={t('appLanguage')}
            value={getChoiceName(appLanguage)}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      </View>
      <Sheet isOpen={isSheetOpen} title={t('appLanguage')} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label={t('appLanguage')}>
          <CardGroup>
            {LANGUAGE_CHOICES.map((language) => (
              <ListRow
                key={language ?? 'device'}
                title={getChoiceName(language)}
                isChecked={language === appLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </CardGroup>
        </View>
      </Sheet>
    </>
  );
}
