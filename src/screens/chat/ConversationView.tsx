import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSendGuard } from '@/components/chat/useSendGuard';
import { ModelChip } from '@/components/modelPicker/ModelChip';
import { ModelPicker } from '@/components/modelPicker/ModelPicker';
import { useServices } from '@/hooks/useServices';
import type { OpenTranscript } from '@/hooks/useTranscript';
import type { Conversation } from '@/types/conversation';

import { ChatBanner } from './ChatBanner';
import { ChatHeader } from './ChatHeader';
import { ChatMenu } from './ChatMenu';
import { ComposerDock } from './composer/ComposerDock';
import { useDraft } from './composer/useDraft';
import { ConversationBody } from './ConversationBody';
import { MessageMenu } from './MessageMenu';
import { TranscriptActionsContext } from './transcript/TranscriptActions';
import { useCompletionAnnouncement } from './useCompletionAnnouncement';
import { useDefaultModel } from './useDefaultModel';
import { useReplyActions } from './useReplyActions';

interface ConversationViewProps {
  conversation: Conversation;
  transcript: OpenTranscript;
  messageId?: string;
  onBack?: () => void;
}

/** Only the reply's own button can stop it being read, so leaving the chat stops it too. */
function useStopReadingOnUnmount(): void {
  const { readAloud } = useServices();
  useEffect(
    () => () => {
      if (readAloud.store.getState().messageId) readAloud.stopReading().catch(console.error);
    },
    [readAloud],
  );
}

/** A conversation that has loaded: header, transcript and composer. */
export function ConversationView(props: ConversationViewProps): ReactElement {
  const { conversation, transcript, messageId, onBack } = props;
  const { id: conversationId, modelId, modelName } = conversation;
  const { messages } = transcript;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const guard = useSendGuard(modelId);
  const draft = useDraft(conversationId, guard.dismissBlock);
  const actions = useReplyActions(conversationId, guard);
  const inputRef = useRef<TextInput>(null);
  useDefaultModel(conversation);
  useCompletionAnnouncement(messages[messages.length - 1]);
  useStopReadingOnUnmount();

  return (
    <TranscriptActionsContext value={actions.transcriptActions}>
      <ChatHeader
        title={conversation.title || t('untitledConversation')}
        modelChip={
          <ModelChip modelId={modelId} fallbackName={modelName} onPress={actions.openPicker} />
        }
        menu={
          <ChatMenu conversation={conversation} canShare={messages.length > 0} onDeleted={onBack} />
        }
        onBack={onBack}
      />
      {/* The keyboard covers the home indicator, so that inset is not added to its height. */}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-bottom}
        style={{ flex: 1 }}
      >
        {guard.blockReason === null && (
          // At large text sizes the banner scrolls, so that the composer keeps its height.
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            className="grow-0"
          >
            <ChatBanner conversation={conversation} onChooseModel={actions.openPicker} />
          </ScrollView>
        )}
        <View className="flex-1">
          <ConversationBody
            conversation={conversation}
            transcript={transcript}
            messageId={messageId}
            isDraftEmpty={draft.text === '' && draft.attachments.length === 0}
            onSelectStarter={(text) => {
              draft.setText(text);
              inputRef.current?.focus();
            }}
          />
        </View>
        <ComposerDock conversation={conversation} draft={draft} guard={guard} inputRef={inputRef} />
      </KeyboardAvoidingView>
      <MessageMenu
        message={actions.menuMessage}
        onEdit={(message) => {
          draft.startEditing(message);
          inputRef.current?.focus();
        }}
        onClose={actions.closeMenu}
      />
      <ModelPicker
        isOpen={actions.pickerRequest !== null}
        selectedModelId={modelId}
        initialChip={actions.pickerRequest?.chip}
        onSelect={actions.selectModel}
        onClose={actions.closePicker}
      />
    </TranscriptActionsContext>
  );
}
