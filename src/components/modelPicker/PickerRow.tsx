import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { isSelectable } from '@/services/models/getAvailability';
import type { PickerItem } from '@/services/models/listPickerItems';
import type { ColorRole } from '@/theme/colors';
import type { Model, UnavailableReason } from '@/types/model';

import { ModelCaption } from './ModelCaption';
import { ACCESS_TONES } from './modelStyles';
import { ModelTile } from './ModelTile';

const NOTE_STYLES = {
  needs_plan: { icon: 'lock', tone: 'accent' },
  needs_key: { icon: 'lock', tone: 'accent' },
  offline: { icon: 'cloud-off', tone: 'secondary' },
  ollama_unreachable: { icon: 'link-off', tone: 'accent' },
  needs_tokens: { icon: 'data-usage', tone: 'warning' },
  low_memory: { icon: 'warning-amber', tone: 'warning' },
  load_crashed: { icon: 'warning-amber', tone: 'warning' },
} satisfies Partial<Record<UnavailableReason, { icon: IconName; tone: ColorRole }>>;

type NotedReason = keyof typeof NOTE_STYLES;

function isNotedReason(reason: UnavailableReason): reason is NotedReason {
  return reason in NOTE_STYLES;
}

function ReasonNote({ reason }: { reason: NotedReason }): ReactElement {
  const { t } = useTranslation('models');
  const { icon, tone } = NOTE_STYLES[reason];
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={13} tone={tone} />
      <Text variant="label" tone={tone} className="shrink">
        {t(`reasons.${reason}`)}
      </Text>
    </View>
  );
}

function usePriceText({ price }: Model): string | null {
  const { t } = useTranslation('models');
  const { formatMoney } = useFormatters();
  if (!price) return null;
  return t('picker.price', {
    input: formatMoney(price.promptUsdPerMillion, 'USD'),
    output: formatMoney(price.completionUsdPerMillion, 'USD'),
  });
}

interface PickerRowProps {
  item: PickerItem;
  isSelected: boolean;
  onPress: (item: PickerItem) => void;
}

/** A model that needs no download: a choice, or a locked row that opens what unlocks it. */
export function PickerRow({ item, isSelected, onPress }: PickerRowProps): ReactElement {
  const { t } = useTranslation('models');
  const { model, availability } = item;
  const priceText = usePriceText(model);
  const isNarrow = useIsNarrow();
  const canSelect = isSelectable(availability);
  const reason =
    !availability.isAvailable && isNotedReason(availability.reason) ? availability.reason : null;
  const sourceText = t(`sources.${model.source}`);
  const tag = <Tag label={t(`access.${model.access}`)} tone={ACCESS_TONES[model.access]} />;
  const labelParts = [
    model.name,
    sourceText,
    t(`access.${model.access}`),
    reason && t(`reasons.${reason}`),
    ...model.capabilities.map((capability) => t(`capabilities.${capability}`)),
    priceText,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      role={canSelect ? 'radio' : 'button'}
      aria-checked={canSelect ? isSelected : undefined}
      disabled={reason === 'offline'}
      onPress={() => onPress(item)}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      <View className={clsx(!canSelect && 'opacity-50')}>
        <ModelTile source={model.source} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            testID="model-name"
            weight="semibold"
            tone={canSelect ? 'ink' : 'secondary'}
            numberOfLines={2}
            className="flex-1"
          >
            {model.name}
          </Text>
          {reason && !isNarrow && tag}
        </View>
        <View
          className={clsx(
            'flex-row flex-wrap items-center gap-x-2 gap-y-0.5',
            !isNarrow && 'justify-between',
          )}
        >
          <ModelCaption text={sourceText} capabilities={model.capabilities} />
          {isNarrow && <View className="-my-px">{tag}</View>}
          {reason && <ReasonNote reason={reason} />}
        </View>
        {priceText && (
          <Text variant="label" weight="regular" tone="secondary">
            {priceText}
          </Text>
        )}
      </View>
      {!reason && !isNarrow && tag}
      {isSelected && canSelect && <Icon name="check-circle" tone="accent" />}
    </Touchable>
  );
}
