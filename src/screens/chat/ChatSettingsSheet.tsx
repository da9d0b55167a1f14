import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ContextSizeControl } from '@/components/modelPicker/ContextSizeControl';
import { Button } from '@/components/ui/Button';
import { Card, CardGroup } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useModel } from '@/hooks/useModel';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { ConversationChanges } from '@/services/chat/ConversationService';
import type { Conversation } from '@/types/conversation';

const TEMPERATURE_STEPS = Array.from({ length: 16 }, (_, index) => index / 10);
const INITIAL_TEMPERATURE = 0.7;
const REPLY_LENGTHS = [
  { value: 'auto', maxOutputTokens: null },
  { value: 'short', maxOutputTokens: 256 },
  { value: 'medium', maxOutputTokens: 1024 },
  { value: 'long', maxOutputTokens: 4096 },
] as const;

interface SectionProps {
  conversation: Conversation;
  onChange: (changes: ConversationChanges) => void;
}

function Hint({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="secondary" numberOfLines={3} className="px-1 pt-2">
      {children}
    </Text>
  );
}

function PresetSection({ conversation, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation('chat');
  const { userPresets, builtInPresets } = useStore(useServices().presets.store);
  const presets = [...userPresets, ...builtInPresets];
  const selectedPreset = presets.find(({ id }) => id === conversation.presetId);
  return (
    <>
      <SectionLabel>{t('settings.preset')}</SectionLabel>
      <View
        role="radiogroup"
        aria-label={t('settings.preset')}
        className="flex-row flex-wrap gap-x-2"
      >
        {[{ id: null, name: t('settings.noPreset') }, ...presets].map(({ id, name }) => (
          <View key={id ?? 'none'} className="max-w-full">
            <Chip
              role="radio"
              label={name}
              isSelected={id === (selectedPreset?.id ?? null)}
              onPress={() => onChange({ presetId: id })}
            />
          </View>
        ))}
      </View>
      <Hint>{selectedPreset?.systemPrompt ?? t('settings.noPresetBody')}</Hint>
    </>
  );
}

function TemperatureSection({ conversation, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatNumber } = useFormatters();
  const { temperature } = conversation;
  const isCustom = temperature !== null;
  return (
    <>
      <SectionLabel>{t('settings.creativity')}</SectionLabel>
      <CardGroup>
        <ListRow
          title={t('settings.customTemperature')}
          subtitle={t(isCustom ? 'settings.temperatureBody' : 'settings.defaultTemperatureBody')}
          checkRole="checkbox"
          isChecked={isCustom}
          onPress={() => onChange({ temperature: isCustom ? null : INITIAL_TEMPERATURE })}
        />
        {isCustom && (
          <Stepper
            label={t('settings.temperature')}
            steps={TEMPERATURE_STEPS}
            value={temperature}
            formatValue={(value) => formatNumber(value, 1)}
            onChange={(value) => onChange({ temperature: value })}
          />
        )}
      </CardGroup>
    </>
  );
}

function ReplyLengthSection({ conversation, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatNumber } = useFormatters();
  const { maxOutputTokens } = conversation;
  const selectedLength = REPLY_LENGTHS.find((length) => length.maxOutputTokens === maxOutputTokens);
  return (
    <>
      <SectionLabel>{t('settings.replyLength')}</SectionLabel>
      <SegmentedControl
        label={t('settings.replyLength')}
        overflow="wrap"
        options={REPLY_LENGTHS.map(({ value }) => ({
          value,
          label: t(`settings.length.${value}`),
        }))}
        value={selectedLength?.value ?? 'auto'}
        onChange={(value) => {
          const length = REPLY_LENGTHS.find((candidate) => candidate.value === value);
          onChange({ maxOutputTokens: length?.maxOutputTokens ?? null });
        }}
      />
      <Hint>
        {maxOutputTokens === null
          ? t('settings.autoLengthBody')
          : t('settings.lengthBody', { tokenCount: formatNumber(maxOutputTokens) })}
      </Hint>
    </>
  );
}

interface ChatSettingsSheetProps {
  isOpen: boolean;
  conversation: Conversation;
  onClose: () => void;
}

/** Each change is saved at once and applies from the next reply. */
export function ChatSettingsSheet({
  isOpen,
  conversation,
  onClose,
}: ChatSettingsSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const { conversations } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  const model = useModel(conversation.modelId);
  const sectionProps: SectionProps = {
    conversation,
    onChange: (changes) => {
      conversations.updateConversation(conversation.id, changes).catch(reportError);
    },
  };

  return (
    <Sheet isOpen={isOpen} title={t('settings.title')} onClose={onClose}>
      <View className="-mt-4">
        <PresetSection {...sectionProps} />
        <Button
          variant="tinted"
          size="small"
          icon="edit"
          label={t('settings.managePresets')}
          className="mt-1 self-start"
          onPress={() => {
            onClose();
            navigation.navigate('Presets');
          }}
        />
        <TemperatureSection {...sectionProps} />
        <ReplyLengthSection {...sectionProps} />
        {(model?.source === 'local' || model?.source === 'ollama') && (
          <>
            <SectionLabel>{model.name}</SectionLabel>
            <Card>
              <ContextSizeControl model={model} />
            </Card>
          </>
        )}
      </View>
    </Sheet>
  );
}
