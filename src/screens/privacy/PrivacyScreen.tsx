import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Screen, ScreenScroll, StackHeader } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

const SECTIONS = [
  {
    key: 'models',
    topics: [
      { key: 'local', icon: 'memory', tone: 'success' },
      { key: 'ollama', icon: 'lan', tone: 'violet' },
      { key: 'hosted', icon: 'auto-awesome', tone: 'accent' },
      { key: 'openRouterFree', icon: 'alt-route', tone: 'warning' },
      { key: 'openRouterKey', icon: 'vpn-key', tone: 'warning' },
    ],
  },
  {
    key: 'other',
    topics: [
      { key: 'account', icon: 'person', tone: 'accent' },
      { key: 'voice', icon: 'mic', tone: 'violet' },
      { key: 'sms', icon: 'sms', tone: 'accent' },
      { key: 'downloads', icon: 'download', tone: 'neutral' },
      { key: 'ads', icon: 'campaign', tone: 'neutral' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <StackHeader title={t('privacy.title')} />
      <ScreenScroll className="pt-5">
        <View className="gap-2 px-1">
          <Text role="heading" variant="sheetTitle" maxFontSizeMultiplier={1.4}>
            {t('privacy.headline')}
          </Text>
          <Text tone="secondary">{t('privacy.summary')}</Text>
        </View>
        {SECTIONS.map((section) => (
          <View key={section.key}>
            <SectionLabel>{t(`privacy.sections.${section.key}`)}</SectionLabel>
            <CardGroup>
              {section.topics.map(({ key, icon, tone }) => (
                <View key={key} accessible className="flex-row gap-3 p-3.5">
                  <IconTile icon={icon} tone={tone} size="small" />
                  <View className="flex-1 gap-0.5">
                    <Text weight="semibold">{t(`privacy.topics.${key}.title`)}</Text>
                    <Text variant="caption" tone="secondary">
                      {t(`privacy.topics.${key}.text`)}
                    </Text>
                  </View>
                </View>
              ))}
            </CardGroup>
          </View>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
