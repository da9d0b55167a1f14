import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { FilterChip, ModelFilter } from '@/services/models/listPickerItems';
import { CAPABILITIES, type Capability, MODEL_SOURCES } from '@/types/model';

import { CAPABILITY_ICONS } from './modelStyles';

const SOURCE_TABS = ['all', ...MODEL_SOURCES] as const;

interface PickerFiltersProps {
  filter: ModelFilter;
  modelCount: number;
  /** Comes first, so that a filter that the user did not set is never out of view. */
  leadingChip?: FilterChip;
  onChange: (filter: ModelFilter) => void;
}

export function PickerFilters({
  filter,
  modelCount,
  leadingChip,
  onChange,
}: PickerFiltersProps): ReactElement {
  const { t } = useTranslation('models');
  const { formatNumber } = useFormatters();
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();
  const chipNames = leadingChip
    ? [leadingChip, ...CAPABILITIES.filter((other) => other !== leadingChip)]
    : CAPABILITIES;

  function toggleCapability(capability: Capability): void {
    const capabilities = filter.capabilities.includes(capability)
      ? filter.capabilities.filter((other) => other !== capability)
      : [...filter.capabilities, capability];
    onChange({ ...filter, capabilities });
  }

  const chips = chipNames.map((name) =>
    name === 'free' ? (
      <Chip
        key={name}
        label={t('access.free')}
        icon="money-off"
        isSelected={filter.isFreeOnly ?? false}
        onPress={() => onChange({ ...filter, isFreeOnly: !filter.isFreeOnly })}
      />
    ) : (
      <Chip
        key={name}
        label={t(`capabilities.${name}`)}
        icon={CAPABILITY_ICONS[name]}
        isSelected={filter.capabilities.includes(name)}
        onPress={() => toggleCapability(name)}
      />
    ),
  );

  return (
    <View className="gap-1">
      <View className="gap-2 px-4">
        <SearchField
          label={
            modelCount > 1
              ? t('picker.search', { total: formatNumber(modelCount) })
              : t('picker.searchAny')
          }
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
        <SegmentedControl
          label={t('picker.sourceTabs')}
          options={SOURCE_TABS.map((value) => ({ value, label: t(`sources.${value}`) }))}
          value={filter.source}
          overflow={hasLargeText ? 'wrap' : 'scroll'}
          onChange={(source) => onChange({ ...filter, source })}
        />
      </View>
      {isTablet ? (
        <View className="flex-row flex-wrap gap-x-2 px-4">{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}
