import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { DeviceVoice } from '@/adapters/Speech';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useVoices } from '@/hooks/useVoices';
import { needsNetwork } from '@/services/voice/voices';
import { toFailure, type Failure } from '@/types/SatchelError';

import { FailureBanner } from '../forms/FailureBanner';
import { Banner } from '../ui/Banner';
import { Card, CardGroup } from '../ui/Card';
import { LoadingState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

const SPEECH_RATES = [0.6, 0.8, 0.9, 1, 1.1, 1.2, 1.4, 1.6];

/** The voices of the chosen language and the speech rate. Each change plays a sample. */
export function VoiceOptions(): ReactElement {
  const { t } = useTranslation('voice');
  const { formatNumber } = useFormatters();
  const { preferences, speaker } = useServices();
  const { isLoading, voices, currentVoice, getVoiceName } = useVoices();
  const speechRate = useStore(preferences, (state) => state.speechRate);
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(() => () => void speaker.stopSpeaking(), [speaker]);

  function saveAndPreview(changes: { voiceId: string } | { speechRate: number }): void {
    preferences.setState(changes);
    setFailure(null);
    speaker.speakSample().catch((error: unknown) => setFailure(toFailure(error)));
  }

  function describeVoice(voice: DeviceVoice): string | undefined {
    if (needsNetwork(voice)) return t('settings.needsNetwork');
    return voice.isEnhanced ? t('settings.enhanced') : undefined;
  }

  if (isLoading) return <LoadingState />;
  return (
    <View className="gap-3">
      {voices.length === 0 ? (
        <Banner icon="voice-over-off" tone="warning" text={t('settings.noVoices')} />
      ) : (
        <View className="gap-2">
          <CardGroup>
            {voices.map((voice) => (
              <ListRow
                key={voice.identifier}
                title={getVoiceName(voice)}
                subtitle={describeVoice(voice)}
                leading={<IconTile icon="play-arrow" tone="violet" size="small" />}
                isChecked={voice === currentVoice}
                onPress={() => saveAndPreview({ voiceId: voice.identifier })}
              />
            ))}
          </CardGroup>
          <Text variant="caption" tone="secondary" className="px-1">
            {t('settings.previewHint')}
          </Text>
        </View>
      )}
      <Card>
        <Stepper
          label={t('settings.speed')}
          steps={SPEECH_RATES}
          value={speechRate}
          formatValue={(rate) => t('settings.speedValue', { rate: formatNumber(rate, 1) })}
          onChange={(rate) => saveAndPreview({ speechRate: rate })}
        />
      </Card>
      <FailureBanner failure={failure} />
    </View>
  );
}
