import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureState } from '@/components/FailureState';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useTranscript, type OpenTranscript } from '@/hooks/useTranscript';

import { ChatHeader } from './ChatHeader';
import { ConversationView } from './ConversationView';

export interface ChatViewProps {
  conversationId: string;
  /** Opens the transcript at this message instead of the latest. */
  messageId?: string;
  /** Shows the back button. It also runs after the user deletes the conversation. */
  onBack?: () => void;
}

function TranscriptStatus({
  transcript,
  onBack,
}: Pick<ChatViewProps, 'onBack'> & { transcript: OpenTranscript }): ReactElement {
  const { t } = useTranslation('chat');
  if (transcript.status === 'loading') return <LoadingState label={t('status.opening')} />;
  if (transcript.status === 'failed' && transcript.failure) {
    return (
      <FailureState
        title={t('status.failedTitle')}
        failure={transcript.failure}
        onRetry={transcript.reloadTranscript}
      />
    );
  }
  return (
    <EmptyState
      icon="delete-outline"
      tone="neutral"
      title={t('status.missingTitle')}
      description={t('status.missingBody')}
      action={onBack && { label: t('status.backToChats'), onPress: onBack }}
    />
  );
}

function ChatContent({ conversationId, messageId, onBack }: ChatViewProps): ReactElement {
  const transcript = useTranscript(conversationId, messageId);
  if (transcript.status === 'ready' && transcript.conversation) {
    return (
      <ConversationView
        conversation={transcript.conversation}
        transcript={transcript}
        messageId={messageId}
        onBack={onBack}
      />
    );
  }
  return (
    <>
      <ChatHeader onBack={onBack} />
      <TranscriptStatus transcript={transcript} onBack={onBack} />
    </>
  );
}

/** One conversation, as a whole screen or as the right pane of the split view. */
export function ChatView(props: ChatViewProps): ReactElement {
  return (
    <Screen>
      <ChatContent key={`${props.conversationId}:${props.messageId}`} {...props} />
    </Screen>
  );
}
