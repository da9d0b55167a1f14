import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { DownloadableRow } from '@/components/localModels/DownloadableRow';
import { TransferRow } from '@/components/localModels/TransferRow';
import { ModelTile } from '@/components/modelPicker/ModelTile';
import { OllamaCard } from '@/components/ollama/OllamaCard';
import { Button } from '@/components/ui/Button';
import { Card, CardGroup } from '@/components/ui/Card';
import { Screen, ScreenScroll, TabHeader } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import type { TabParamList } from '@/navigation/routes';

import { AddFileSheet } from './AddFileSheet';
import { ModelDetailsSheet } from './ModelDetailsSheet';
import { ReadyModelRow } from './ReadyModelRow';
import { StorageCard } from './StorageCard';

function NoModelsCard({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation('models');
  return (
    <Card className="items-center gap-3 px-5 pb-4 pt-5">
      <ModelTile source="local" />
      <View className="gap-1">
        <Text weight="semibold" className="text-center">
          {t('empty.local.title')}
        </Text>
        <Text variant="caption" tone="secondary" className="text-center">
          {t('empty.local.description')}
        </Text>
      </View>
      <Button variant="tinted" size="small" label={t('empty.local.action')} onPress={onAdd} />
    </Card>
  );
}

export function ModelsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Models'>): ReactElement {
  const { t } = useTranslation('models');
  const { models: catalog, localModels } = useServices();
  const models = useStore(catalog.store, (state) => state.models);
  const [isAdding, setIsAdding] = useState(false);
  const [detailsModelId, setDetailsModelId] = useState<string | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const localRows = models.filter((model) => model.source === 'local');
  const deviceModels = localRows.filter((model) => model.downloadState !== 'none');
  const downloadableModels = localRows.filter((model) => model.downloadState === 'none');
  const openAddSheet = (): void => setIsAdding(true);

  useFocusEffect(useCallback(() => void catalog.refreshModels(), [catalog]));

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    navigation.setParams({ section: undefined });
  }

  return (
    <Screen>
      <TabHeader
        title={t('screen.title')}
        trailing={<Button size="small" icon="add" label={t('screen.add')} onPress={openAddSheet} />}
      />
      <ScreenScroll ref={scrollRef}>
        <StorageCard />
        <SectionLabel>{t('screen.onDevice')}</SectionLabel>
        {deviceModels.length === 0 ? (
          <NoModelsCard onAdd={openAddSheet} />
        ) : (
          <CardGroup>
            {deviceModels.map((model) =>
              model.downloadState === 'ready' ? (
                <ReadyModelRow
                  key={model.id}
                  model={model}
                  onPress={() => setDetailsModelId(model.id)}
                />
              ) : (
                <TransferRow key={model.id} modelId={model.id} fileRole="weights" />
              ),
            )}
          </CardGroup>
        )}
        {downloadableModels.length > 0 && (
          <>
            <SectionLabel>{t('screen.downloadable')}</SectionLabel>
            <CardGroup>
              {downloadableModels.map((model) => (
                <DownloadableRow key={model.id} model={model} />
              ))}
            </CardGroup>
          </>
        )}
        {route.params?.section === 'ollama' && <View onLayout={scrollToSection} />}
        <SectionLabel>{t('sources.ollama')}</SectionLabel>
        <OllamaCard />
      </ScreenScroll>
      <AddFileSheet
        isOpen={isAdding}
        fileRole="weights"
        onDownload={localModels.downloadModel}
        onImport={localModels.importModel}
        onClose={() => setIsAdding(false)}
      />
      <ModelDetailsSheet modelId={detailsModelId} onClose={() => setDetailsModelId(null)} />
    </Screen>
  );
}
