import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement, RefObject } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SendBlockCard } from '@/components/chat/SendBlockCard';
import type { SendGuard } from '@/components/chat/useSendGuard';
import { useModel } from '@/hooks/useModel';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { Conversation } from '@/types/conversation';

import { Composer } from './Composer';
import type { Draft } from './useDraft';

const BOTTOM_MARGIN = 8;

interface ComposerDockProps {
  conversation: Conversation;
  draft: Draft;
  guard: SendGuard;
  inputRef: RefObject<TextInput | null>;
}

/** The composer, under the card of a blocked request. The card scrolls when both do not fit. */
export function ComposerDock({
  conversation,
  draft,
  guard,
  inputRef,
}: ComposerDockProps): ReactElement {
  const { id: conversationId, modelId } = conversation;
  const { chat } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  const { bottom } = useSafeAreaInsets();
  const model = useModel(modelId);
  const isReplying = useStore(chat.store, (state) => conversationId in state.activeReplies);
  return (
    <View
      className={clsx('w-full max-w-content self-center px-3 pt-1', guard.blockReason && 'shrink')}
      style={{ paddingBottom: bottom + BOTTOM_MARGIN }}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName={guard.blockReason ? 'pb-2' : 'pb-0'}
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
  );
}
