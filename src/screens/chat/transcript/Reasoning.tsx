import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Markdown } from '@/components/markdown/Markdown';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { REVEAL_DURATION_MS } from '@/theme/metrics';
import type { TranscriptMessage } from '@/types/conversation';

import { useActiveReply } from './useActiveReply';
import { StopFollowingContext } from './useFollowLatest';

const MS_PER_SECOND = 1000;

interface ReasoningProps {
  message: TranscriptMessage;
}

function ReasoningText({
  message,
  isThinking,
}: ReasoningProps & { isThinking: boolean }): ReactElement {
  const text = useActiveReply(message, (reply) => reply.reasoning) ?? message.reasoning;
  return (
    <View className="mb-2 ml-2 border-l-2 border-border pl-3.5 opacity-75">
      <Markdown text={text} isStreaming={isThinking} />
    </View>
  );
}

/** The model's reasoning, collapsed to its duration. A reply without any shows nothing. */
export function Reasoning({ message }: ReasoningProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const stopFollowing = use(StopFollowingContext);
  const [isExpanded, setIsExpanded] = useState(false);
  const isThinking = useActiveReply(message, (reply) => reply.phase === 'reasoning') ?? false;
  const hasReasoning =
    useActiveReply(message, (reply) => reply.reasoning !== '') ?? message.reasoning !== '';
  const durationMs =
    useActiveReply(message, (reply) => reply.reasoningDurationMs) ?? message.reasoningDurationMs;
  if (!hasReasoning && !isThinking) return null;

  const finishedLabel =
    durationMs === null
      ? t('reply.reasoning')
      : t('reply.thought', { secondCount: Math.max(1, Math.round(durationMs / MS_PER_SECOND)) });
  const label = isThinking ? t('reply.thinking') : finishedLabel;
  return (
    <View className="-my-2">
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => {
          if (!isExpanded && !isThinking) stopFollowing();
          setIsExpanded(!isExpanded);
        }}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 self-start pr-3"
      >
        {isThinking ? <Spinner label={label} /> : <Icon name="psychology" size={18} />}
        <Text variant="caption" weight="semibold" tone="secondary" className="shrink">
          {label}
        </Text>
        <Icon name={isExpanded ? 'expand-more' : 'chevron-right'} size={18} />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(REVEAL_DURATION_MS)}>
          <ReasoningText message={message} isThinking={isThinking} />
        </Animated.View>
      )}
    </View>
  );
}
