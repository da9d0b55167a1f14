import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ContentColumn } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { Conversation, TranscriptMessage } from '@/types/conversation';

import { AssistantMessage } from './AssistantMessage';
import { buildTranscriptRows, type TranscriptRow } from './buildTranscriptRows';
import { ModelChangeMarker } from './Markers';
import { StopFollowingContext, useFollowLatest } from './useFollowLatest';
import { UserMessage } from './UserMessage';

const CONTENT_STYLE = { paddingVertical: 8 };
const HIGHLIGHT_DURATION_MS = 3000;
/** The scroll view clamps this offset, so that the list opens at the end of a tall last row. */
const END_OF_ROW = { viewOffset: 1_000_000 };

interface TranscriptListProps {
  conversation: Conversation;
  messages: TranscriptMessage[];
  hasEarlier: boolean;
  loadEarlier: () => Promise<void>;
  /** The message to open at and highlight, instead of the latest. */
  focusedMessageId?: string;
}

// The keys stop a recycled cell from keeping another message's expanded or scrolled state.
function renderRowContent(row: TranscriptRow): ReactElement {
  switch (row.type) {
    case 'user':
      return <UserMessage key={row.key} message={row.message} />;
    case 'assistant':
      return <AssistantMessage key={row.key} message={row.message} isLast={row.isLast} />;
    case 'modelChange':
      return <ModelChangeMarker modelName={row.modelName} />;
  }
}

function useReplyStart(conversationId: string, onStart: () => void): void {
  const { chat } = useServices();
  const notifyStart = useEffectEvent(onStart);
  useEffect(
    () =>
      chat.store.subscribe(({ activeReplies }, previous) => {
        if (activeReplies[conversationId] && !previous.activeReplies[conversationId]) notifyStart();
      }),
    [chat, conversationId],
  );
}

function useHighlightedKey(focusedMessageId: string | undefined): string | undefined {
  const [highlightedKey, setHighlightedKey] = useState(focusedMessageId);
  useEffect(() => {
    const timer = setTimeout(() => setHighlightedKey(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return highlightedKey;
}

export const TranscriptList = memo(function TranscriptList({
  conversation,
  messages,
  hasEarlier,
  loadEarlier,
  focusedMessageId,
}: TranscriptListProps): ReactElement {
  const { t } = useTranslation('chat');
  const reportError = useReportError();
  const rows = buildTranscriptRows(messages, conversation);
  const [focusedIndex] = useState(() => rows.findIndex((row) => row.key === focusedMessageId));
  const [initialIndex] = useState(focusedIndex === -1 ? rows.length - 1 : focusedIndex);
  const listRef = useRef<FlashListRef<TranscriptRow>>(null);
  const follow = useFollowLatest(listRef, focusedIndex === -1);
  useReplyStart(conversation.id, follow.jumpToLatest);
  const highlightedKey = useHighlightedKey(focusedMessageId);

  return (
    <View className="flex-1" onLayout={follow.handleLayout}>
      <StopFollowingContext value={follow.stopFollowing}>
        <FlashList
          ref={listRef}
          testID="transcript"
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item }) => (
            <View className={clsx(item.key === highlightedKey && 'bg-warning-tint')}>
              <ContentColumn className="py-1.5">{renderRowContent(item)}</ContentColumn>
            </View>
          )}
          initialScrollIndex={initialIndex}
          initialScrollIndexParams={focusedIndex === -1 ? END_OF_ROW : undefined}
          contentContainerStyle={CONTENT_STYLE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          onScroll={follow.handleScroll}
          onScrollBeginDrag={follow.handleScrollBeginDrag}
          onLoad={follow.handleLoad}
          onContentSizeChange={follow.handleContentSizeChange}
          onStartReached={hasEarlier ? () => loadEarlier().catch(reportError) : undefined}
          onStartReachedThreshold={1}
          ListHeaderComponent={
            hasEarlier ? (
              <View className="py-3">
                <Spinner label={t('transcript.loadingEarlier')} />
              </View>
            ) : null
          }
        />
      </StopFollowingContext>
      {follow.isAwayFromLatest && (
        <View className="absolute bottom-2 self-center rounded-full bg-border">
          <IconButton
            icon="arrow-downward"
            variant="outline"
            tone="accent"
            iconSize={20}
            label={t('transcript.jumpToLatest')}
            onPress={follow.jumpToLatest}
          />
        </View>
      )}
    </View>
  );
});
