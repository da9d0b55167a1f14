import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ArtifactCard } from '@/components/artifacts/ArtifactCard';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

/** The latest exchange in the order it was spoken, with the user's words in large type. */
export function VoiceTranscript(): ReactElement {
  const { t } = useTranslation('voice');
  const { store } = useServices().voice;
  const transcript = useStore(store, (state) => state.transcript);
  const answer = useStore(store, (state) => state.answer);
  const artifacts = useStore(store, (state) => state.artifacts);
  const isAnswerLatest = useStore(
    store,
    (state) =>
      state.phase === 'thinking' || state.phase === 'speaking' || state.failedReplyId !== null,
  );
  const hasNotice = useStore(store, (state) => state.notice !== null);
  const isEmpty = !transcript && !answer && artifacts.length === 0;

  const question = transcript ? (
    <Text variant="title" weight="semibold">
      {transcript}
    </Text>
  ) : null;
  return (
    <View className="gap-4 px-2">
      {isAnswerLatest && question}
      {answer ? (
        <Text
          variant="message"
          tone={isAnswerLatest ? 'ink' : 'secondary'}
          style={{ fontSize: 18, lineHeight: 26 }}
        >
          {answer}
        </Text>
      ) : null}
      {artifacts.map((artifact) => (
        <ArtifactCard key={artifact.id} artifact={artifact} />
      ))}
      {!isAnswerLatest && question}
      {isEmpty && !hasNotice && (
        <Text variant="title" weight="semibold" tone="secondary">
          {t('prompt')}
        </Text>
      )}
    </View>
  );
}
