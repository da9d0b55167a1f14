import Slider from '@react-native-community/slider';
import { useIsFocused } from '@react-navigation/native';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDuration } from '@/components/formatDuration';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/theme/ThemeScope';

const UPDATE_INTERVAL_MS = 200;
/** A player stops slightly before the duration that it reports. */
const END_TOLERANCE_SECONDS = 0.1;

export function AudioPlayer({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('files');
  const colors = useColors();
  const { speech } = useServices().adapters;
  const reportError = useReportError();
  const player = useAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
  const status = useAudioPlayerStatus(player);
  const duration = Number.isFinite(status.duration) ? status.duration : 0;

  // A screen that another one covers stays mounted, and would keep playing.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  async function startPlayback(): Promise<void> {
    // Voice mode leaves the audio session set up for recording.
    speech.configurePlayback();
    const hasEnded = duration > 0 && status.currentTime >= duration - END_TOLERANCE_SECONDS;
    if (hasEnded) await player.seekTo(0);
    player.play();
  }

  if (status.error) {
    return (
      <Banner
        tone="warning"
        icon="error-outline"
        text={t('media.playbackFailed')}
        className="m-3"
      />
    );
  }
  return (
    <View className="flex-row items-center gap-3 py-2.5 pl-3 pr-3.5">
      <IconButton
        variant="primary"
        icon={status.playing ? 'pause' : 'play-arrow'}
        label={t(status.playing ? 'media.pause' : 'media.play')}
        onPress={() => (status.playing ? player.pause() : startPlayback().catch(reportError))}
      />
      <Slider
        aria-label={t('media.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(duration)}
        aria-valuenow={Math.round(status.currentTime)}
        value={status.currentTime}
        maximumValue={duration || 1}
        onSlidingComplete={(seconds) => player.seekTo(seconds).catch(reportError)}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={{ flex: 1, height: 44 }}
      />
      <Text variant="caption" tone="secondary" isTabular maxFontSizeMultiplier={1.4}>
        {formatDuration(status.currentTime)} / {formatDuration(duration)}
      </Text>
    </View>
  );
}
