import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { groupIntoSections, type SectionedRow } from '@/components/groupIntoSections';
import { DownloadableRow } from '@/components/localModels/DownloadableRow';
import { TransferRow } from '@/components/localModels/TransferRow';
import { CardSlice } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { PickerItem, PickerSection } from '@/services/models/listPickerItems';
import { GUTTER } from '@/theme/metrics';

import { PickerRow } from './PickerRow';

type Row = SectionedRow<PickerSection, PickerItem>;

interface PickerListProps {
  items: PickerItem[];
  selectedModelId: string | null;
  onPressItem: (item: PickerItem) => void;
}

function getRowType(row: Row): 'section' | 'model' | 'downloadable' | 'transfer' {
  if (row.type === 'section') return 'section';
  const { source, downloadState } = row.item.model;
  if (source !== 'local' || downloadState === 'ready') return 'model';
  return downloadState === 'none' ? 'downloadable' : 'transfer';
}

export function PickerList({ items, selectedModelId, onPressItem }: PickerListProps): ReactElement {
  const { t } = useTranslation('models');
  const { bottom } = useSafeAreaInsets();

  function renderRow({ item: row, index }: { item: Row; index: number }): ReactElement {
    if (row.type === 'section') {
      return (
        <View className={index === 0 ? '-mt-3' : undefined}>
          <SectionLabel>{t(`sections.${row.section}`)}</SectionLabel>
        </View>
      );
    }
    const { item } = row;
    const { id } = item.model;
    const rowType = getRowType(row);
    return (
      <CardSlice isFirst={row.isFirst} isLast={row.isLast}>
        {rowType === 'model' && (
          <PickerRow item={item} isSelected={id === selectedModelId} onPress={onPressItem} />
        )}
        {rowType === 'downloadable' && <DownloadableRow key={id} model={item.model} />}
        {rowType === 'transfer' && <TransferRow key={id} modelId={id} fileRole="weights" />}
      </CardSlice>
    );
  }

  return (
    <FlashList
      data={groupIntoSections(items, (item) => item.section)}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'section' ? row.section : row.item.model.id)}
      getItemType={getRowType}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
    />
  );
}
