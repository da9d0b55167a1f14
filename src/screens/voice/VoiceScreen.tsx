import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { ContentColumn, Screen } from '@/components/ui/Screen';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useServices';
import { useTranscript } from '@/hooks/useTranscript';
import type { RootParamList } from '@/navigation/routes';
import { GUTTER } from '@/theme/metrics';
import { ThemeScope } from '@/theme/ThemeScope';

import { useVoiceSession } from './useVoiceSession';
import { VoiceBlockCard } from './VoiceBlockCard';
import { VoiceCapabilityCard } from './VoiceCapabilityCard';
import { VoiceGlow } from './VoiceGlow';
import { VoiceHeader } from './VoiceHeader';
import { VoiceNoticeCard } from './VoiceNoticeCard';
import { VoiceOrb } from './VoiceOrb';
import { VoiceSelectors } from './VoiceSelectors';
import { VoiceStatus } from './VoiceStatus';
import { VoiceTranscript } from './VoiceTranscript';

const MAX_ORB_SIZE = 250;
const COMPACT_ORB_SIZE = 130;
const ORB_HEIGHT_RATIO = 0.29;

/** Dark in both themes, like a call screen. */
export function VoiceScreen({
  route,
}: NativeStackScreenProps<RootParamList, 'Voice'>): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation('voice');
  const { voice } = useServices();
  const { conversation } = useTranscript(conversationId);
  const modelId = conversation?.modelId ?? null;
  const phase = useStore(voice.store, (state) => state.phase);
  const showsServiceNote = useStore(
    voice.store,
    (state) => state.usesSystemService && !state.notice,
  );
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasNotice = useStore(voice.store, (state) => state.notice !== null);
  const hasFile = useStore(voice.store, (state) => state.artifacts.length > 0);
  const isCompact = useHasLargeText() || hasNotice || hasFile;
  const orbSize = Math.min(isCompact ? COMPACT_ORB_SIZE : MAX_ORB_SIZE, height * ORB_HEIGHT_RATIO);
  const scrollView = useRef<ScrollView>(null);
  useVoiceSession(conversationId);

  // A notice and an answer are read from the top. Dictated words and a file's buttons come last.
  function scrollToLatest(): void {
    if (phase === 'listening' || (hasFile && !hasNotice)) scrollView.current?.scrollToEnd();
    else if (phase === 'thinking' || phase === 'idle') scrollView.current?.scrollTo({ y: 0 });
  }

  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>
        <VoiceGlow />
        <VoiceHeader conversation={conversation} />
        <ScrollView
          ref={scrollView}
          // Touches in the model pickers of the cards pass through this ancestor.
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={scrollToLatest}
          className="flex-1"
        >
          <ContentColumn className="gap-4 py-5">
            <VoiceNoticeCard />
            <VoiceBlockCard conversationId={conversationId} modelId={modelId} />
            <VoiceCapabilityCard conversationId={conversationId} modelId={modelId} />
            {showsServiceNote && <Banner icon="info-outline" text={t('systemService')} />}
            <VoiceTranscript />
          </ContentColumn>
        </ScrollView>
        <ContentColumn className="items-center" style={{ paddingBottom: bottom + GUTTER }}>
          <VoiceOrb phase={phase} size={orbSize} />
          <VoiceStatus conversationId={conversationId} phase={phase} />
          <VoiceSelectors />
        </ContentColumn>
      </Screen>
    </ThemeScope>
  );
}
