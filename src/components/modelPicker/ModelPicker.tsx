import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Sheet } from '@/components/ui/Sheet';
import { useOpenOllamaSetup } from '@/hooks/useOpenOllamaSetup';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useServices } from '@/hooks/useServices';
import {
  listPickerItems,
  type FilterChip,
  type ModelFilter,
  type PickerItem,
} from '@/services/models/listPickerItems';
import type { Model, UnavailableReason } from '@/types/model';

import { PickerEmptyState } from './PickerEmptyState';
import { PickerFilters } from './PickerFilters';
import { PickerList } from './PickerList';

interface ModelPickerProps {
  isOpen: boolean;
  selectedModelId: string | null;
  /** The chip that is set when the picker opens. */
  initialChip?: FilterChip;
  /** `onClose` follows it. */
  onSelect: (model: Model) => void;
  onClose: () => void;
}

/** Mounted while the sheet is on screen, so the filters reset each time it opens. */
function PickerContent({
  selectedModelId,
  initialChip,
  onSelect,
  onClose,
}: ModelPickerProps): ReactElement {
  const { models: catalog, adapters } = useServices();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openOllamaSetup = useOpenOllamaSetup();
  const models = useStore(catalog.store, (state) => state.models);
  const recentModelIds = useStore(catalog.store, (state) => state.recentModelIds);
  const access = useStore(catalog.store, (state) => state.access);
  const [filter, setFilter] = useState<ModelFilter>({
    source: 'all',
    capabilities: initialChip && initialChip !== 'free' ? [initialChip] : [],
    isFreeOnly: initialChip === 'free',
    query: '',
  });
  const items = listPickerItems({ models, recentModelIds, access }, filter);

  useEffect(() => void catalog.refreshModels(), [catalog]);

  const unlockActions: Partial<Record<UnavailableReason, () => void>> = {
    needs_plan: () => openTab('Plan'),
    needs_key: () => navigation.navigate('OpenRouterKey'),
    ollama_unreachable: openOllamaSetup,
  };

  function handlePressItem({ model, availability }: PickerItem): void {
    const unlock = availability.isAvailable ? undefined : unlockActions[availability.reason];
    if (unlock) {
      unlock();
    } else {
      adapters.device.playHaptic('selection');
      onSelect(model);
    }
    onClose();
  }

  return (
    <>
      <PickerFilters
        filter={filter}
        modelCount={models.length}
        leadingChip={initialChip}
        onChange={setFilter}
      />
      {items.length > 0 ? (
        <PickerList
          // A new list starts at its top, and FlashList throws on a late layout of a filtered-out row.
          key={JSON.stringify(filter)}
          items={items}
          selectedModelId={selectedModelId}
          onPressItem={handlePressItem}
        />
      ) : (
        <PickerEmptyState
          source={filter.source}
          onClearFilters={() => setFilter({ source: 'all', capabilities: [], query: '' })}
          onOpenModels={() => {
            if (filter.source === 'ollama') openOllamaSetup();
            else openTab('Models');
            onClose();
          }}
        />
      )}
    </>
  );
}

export function ModelPicker(props: ModelPickerProps): ReactElement {
  const { t } = useTranslation('models');
  return (
    <Sheet isFullHeight isOpen={props.isOpen} title={t('picker.title')} onClose={props.onClose}>
      <PickerContent {...props} />
    </Sheet>
  );
}
