import type { ReactElement } from 'react';

import { useModel } from '@/hooks/useModel';
import type { OpenTranscript } from '@/hooks/useTranscript';
import type { Conversation } from '@/types/conversation';

import { TranscriptList } from './transcript/TranscriptList';
import { ModelSetup, StarterPrompts } from './Welcome';

interface ConversationBodyProps {
  conversation: Conversation;
  transcript: OpenTranscript;
  messageId?: string;
  isDraftEmpty: boolean;
  onSelectStarter: (text: string) => void;
}

/** The transcript, or what an empty conversation shows instead. */
export function ConversationBody({
  conversation,
  transcript,
  messageId,
  isDraftEmpty,
  onSelectStarter,
}: ConversationBodyProps): ReactElement {
  const model = useModel(conversation.modelId);
  if (transcript.messages.length > 0) {
    return (
      <TranscriptList
        conversation={conversation}
        messages={transcript.messages}
        hasEarlier={transcript.hasEarlier}
        loadEarlier={transcript.loadEarlier}
        focusedMessageId={messageId}
      />
    );
  }
  if (conversation.modelId === null) return <ModelSetup />;
  return <StarterPrompts model={model} isDraftEmpty={isDraftEmpty} onSelect={onSelectStarter} />;
}
