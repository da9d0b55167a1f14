import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ArtifactCard } from '@/components/artifacts/ArtifactCard';
import { MarkdownLayout, useMarkdownBlocks } from '@/components/markdown/Markdown';
import type { TranscriptMessage } from '@/types/conversation';

import { OmittedMessagesMarker } from './Markers';
import { Reasoning } from './Reasoning';
import { ReplyActivity } from './ReplyActivity';
import { ReplyFooter } from './ReplyFooter';
import { ReplyOutcome } from './ReplyOutcome';
import { useActiveReply } from './useActiveReply';

/** One element shows the live text and then the stored text, so nothing remounts at the end. */
function ReplyBlocks({ message }: { message: TranscriptMessage }): ReactNode {
  const text = useActiveReply(message, (reply) => reply.text) ?? message.text;
  const isStreaming = useActiveReply(message, (reply) => reply.phase === 'streaming');
  return useMarkdownBlocks(text, isStreaming ?? false);
}

/** The layout is outside the component that follows the text, so a delta does not render it. */
function ReplyText({ message }: { message: TranscriptMessage }): ReactElement | null {
  const hasText = useActiveReply(message, (reply) => reply.text !== '') ?? message.text !== '';
  if (!hasText) return null;
  return (
    <MarkdownLayout>
      <ReplyBlocks message={message} />
    </MarkdownLayout>
  );
}

interface AssistantMessageProps {
  message: TranscriptMessage;
  isLast: boolean;
}

export const AssistantMessage = memo(function AssistantMessage({
  message,
  isLast,
}: AssistantMessageProps): ReactElement {
  const isInProgress = message.status === 'pending' || message.status === 'streaming';
  return (
    <View testID="assistant-message" aria-busy={isInProgress} className="gap-2.5">
      {isLast && message.omittedMessageCount > 0 && (
        <OmittedMessagesMarker count={message.omittedMessageCount} />
      )}
      <Reasoning message={message} />
      <ReplyText message={message} />
      {message.artifacts.map((artifact) => (
        <ArtifactCard key={artifact.id} artifact={artifact} />
      ))}
      {isInProgress ? (
        <ReplyActivity message={message} />
      ) : (
        <>
          <ReplyOutcome message={message} isLast={isLast} />
          <ReplyFooter message={message} />
        </>
      )}
    </View>
  );
});
