import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** The card does not scroll, so its height is taken from the list. Its label has the whole text. */
const MAX_AD_FONT_SCALE = 1.3;
const TEXT_LIMITS = { maxFontSizeMultiplier: MAX_AD_FONT_SCALE, numberOfLines: 2 };

interface AdCardProps {
  title: string;
  description: string;
  onPress: () => void;
}

export function AdCard({ title, description, onPress }: AdCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Touchable
        label={`${title}, ${description}`}
        onPress={onPress}
        className="flex-row items-center gap-2.5 py-2.5 pl-3.5 pr-2.5"
      >
        <View aria-hidden>
          <Tag label={t('ads.tag')} maxFontScale={MAX_AD_FONT_SCALE} />
        </View>
        <View className="flex-1">
          <Text variant="caption" weight="semibold" {...TEXT_LIMITS}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary" {...TEXT_LIMITS}>
            {description}
          </Text>
        </View>
        {!isNarrow && <Icon name="chevron-right" size={20} />}
      </Touchable>
    </Card>
  );
}
