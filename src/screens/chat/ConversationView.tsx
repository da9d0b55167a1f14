import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SendBlockCard } from '@/components/chat/SendBlockCard';
import { useSendGuard } from '@/components/chat/useSendGuard';
import { ModelChip } from '@/components/modelPicker/ModelChip';
import { ModelPicker } from '@/components/modelPicker/ModelPicker';
import { useModel } from '@/hooks/useModel';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { OpenTranscript } from '@/hooks/useTranscript';
import type { Conversation } from '@/types/conversation';

import { ChatBanner } from './ChatBanner';
import { ChatHeader } from './ChatHeader';
import { ChatMenu } from './ChatMenu';
import { Composer } from './composer/Composer';
import { useDraft } from './composer/useDraft';
import { MessageMenu } from './MessageMenu';
import { TranscriptActionsContext } from './transcript/TranscriptActions';
import { TranscriptList, type TranscriptListHandle } from './transcript/TranscriptList';
import { useCompletionAnnouncement } from './useCompletionAnnouncement';
import { useDefaultModel } from './useDefaultModel';
import { useReplyActions } from './useReplyActions';
import { ModelSetup, StarterPrompts } from './Welcome';

const COMPOSER_MARGIN = 8;

interface ConversationViewProps {
  conversation: Conversation;
  transcript: OpenTranscript;
  messageId?: string;
  onBack?: () => void;
}

/** A conversation that has loaded: header, transcript and composer. */
export function ConversationView({
  conversation,
  transcript,
  messageId,
  onBack,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const { chat } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  const { bottom } = useSafeAreaInsets();
  const { id: conversationId, modelId } = conversation;
  const { messages } = transcript;
  const model = useModel(modelId);
  const guard = useSendGuard(modelId);
  const draft = useDraft(conversationId, guard.dismissBlock);
  const actions = useReplyActions(conversationId, guard);
  const isReplying = useStore(chat.store, (state) => conversationId in state.activeReplies);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<TranscriptListHandle>(null);
  useDefaultModel(conversation);
  useCompletionAnnouncement(messages[messages.length - 1]);

  useEffect(() => {
    if (isReplying) listRef.current?.jumpToLatest();
  }, [isReplying]);

  function renderBody(): ReactElement {
    if (messages.length > 0) {
      return (
        <TranscriptList
          ref={listRef}
          conversation={conversation}
          messages={messages}
          hasEarlier={transcript.hasEarlier}
          loadEarlier={transcript.loadEarlier}
          focusedMessageId={messageId}
        />
      );
    }
    if (modelId === null) return <ModelSetup />;
    return (
      <StarterPrompts
        model={model}
        isDraftEmpty={draft.text === '' && draft.attachments.length === 0}
        onSelect={(text) => {
          draft.setText(text);
          inputRef.current?.focus();
        }}
      />
    );
  }

  return (
    <TranscriptActionsContext value={actions.transcriptActions}>
      <ChatHeader
        title={conversation.title || t('untitledConversation')}
        modelChip={
          <ModelChip
            modelId={modelId}
            fallbackName={conversation.modelName}
            onPress={actions.openPicker}
          />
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
          <ChatBanner conversation={conversation} onChooseModel={actions.openPicker} />
        )}
        <View className="flex-1">{renderBody()}</View>
        <View
          className="w-full max-w-content shrink self-center px-3 pt-1"
          style={{ paddingBottom: bottom + COMPOSER_MARGIN }}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName={guard.blockReason ? 'pb-2' : undefined}
          >
            <SendBlockCard guard={guard} conversationId={conversationId} modelId={modelId} />
          </ScrollView>
          <Composer
            inputRef={inputRef}
            draft={draft}
            model={model}
            isReplying={isReplying}
            isSubmitting={guard.isSubmitting}
            onSend={() => void guard.submitRequest(draft.sendDraft)}
            onStop={() => chat.stopReply(conversationId).catch(reportError)}
            onStartVoice={() => navigation.navigate('Voice', { conversationId })}
          />
        </View>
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
        initialCapability={actions.pickerRequest?.capability}
        onSelect={actions.selectModel}
        onClose={actions.closePicker}
      />
    </TranscriptActionsContext>
  );
}
