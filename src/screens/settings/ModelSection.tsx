import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ModelPicker } from '@/components/modelPicker/ModelPicker';
import { CardGroup } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useModel } from '@/hooks/useModel';
import { useServices } from '@/hooks/useServices';
import { useVoices } from '@/hooks/useVoices';
import type { Model } from '@/types/model';

import { SettingsRow } from './SettingsRow';

export function ModelSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { preferences, openRouterKey } = useServices();
  const defaultModelId = useStore(preferences, (state) => state.defaultModelId);
  const { currentVoice, getVoiceName } = useVoices();
  const keySuffix = useStore(openRouterKey.store, (state) => state.keySuffix);
  const defaultModel = useModel(defaultModelId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDefaultModel(model: Model): void {
    preferences.setState({ defaultModelId: model.id });
  }

  return (
    <>
      <SectionLabel>{t('sections.models')}</SectionLabel>
      <CardGroup>
        <SettingsRow
          icon="memory"
          tone="success"
          title={t('defaultModel')}
          value={defaultModel?.name ?? t('automaticModel')}
          onPress={() => setIsPickerOpen(true)}
        />
        {defaultModelId !== null && (
          <SettingsRow
            icon="restart-alt"
            tone="neutral"
            title={t('resetDefaultModel')}
            trailing={null}
            onPress={() => preferences.setState({ defaultModelId: null })}
          />
        )}
        <SettingsRow
          icon="vpn-key"
          tone="warning"
          title={t('openRouterKey')}
          value={keySuffix === null ? t('notSet') : `•••• ${keySuffix}`}
          onPress={() => navigation.navigate('OpenRouterKey')}
        />
        <SettingsRow
          icon="record-voice-over"
          tone="violet"
          title={t('voice')}
          value={currentVoice && getVoiceName(currentVoice)}
          onPress={() => navigation.navigate('VoiceSettings')}
        />
        <SettingsRow
          icon="tune"
          title={t('presets')}
          onPress={() => navigation.navigate('Presets')}
        />
      </CardGroup>
      <ModelPicker
        isOpen={isPickerOpen}
        selectedModelId={defaultModelId}
        onSelect={selectDefaultModel}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
