import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/hooks/useFontScale';

/** On a shorter screen, or with larger text, the feature list would push the buttons out of view. */
const MIN_FULL_HEIGHT = 720;

const FEATURES = [
  { key: 'local', icon: 'memory', tone: 'accent' },
  { key: 'files', icon: 'description', tone: 'success' },
  { key: 'voice', icon: 'graphic-eq', tone: 'violet' },
] as const;

const ACCOUNT_BENEFITS = [
  { key: 'freeModels', icon: 'auto-awesome', tone: 'accent' },
  { key: 'keepChats', icon: 'forum', tone: 'success' },
] as const;

/** A local profile that upgrades already knows the app, so it sees what an account adds. */
export function SignInHero({ isUpgrade }: { isUpgrade: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const isCompact = useWindowDimensions().height / useFontScale() < MIN_FULL_HEIGHT;
  const features = isUpgrade ? ACCOUNT_BENEFITS : FEATURES;
  return (
    <View className="gap-5">
      <Logo size={68} />
      <Text role="heading" variant={isCompact ? 'title' : 'display'} maxFontSizeMultiplier={1.3}>
        {t(isUpgrade ? 'signIn.upgradeHeadline' : 'signIn.headline')}
      </Text>
      {!isCompact && (
        <View className="gap-4">
          {features.map(({ key, icon, tone }) => (
            <View key={key} className="flex-row items-center gap-3">
              <IconTile icon={icon} tone={tone} />
              <View className="flex-1">
                <Text weight="semibold">{t(`signIn.features.${key}.title`)}</Text>
                <Text variant="caption" tone="secondary">
                  {t(`signIn.features.${key}.description`)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
