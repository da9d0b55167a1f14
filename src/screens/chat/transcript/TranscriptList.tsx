import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { memo, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ContentColumn } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useReportError } from '@/hooks/useReportError';
import type { Conversation, TranscriptMessage } from '@/types/conversation';

import { AssistantMessage } from './AssistantMessage';
import { buildTranscriptRows, type TranscriptRow } from './buildTranscriptRows';
import { ModelChangeMarker } from './Markers';
import { StopFollowingContext, useFollowLatest } from './useFollowLatest';
import { UserMessage } from './UserMessage';

const CONTENT_STYLE = { paddingVertical: 8 };

export interface TranscriptListHandle {
  jumpToLatest: () => void;
}

interface TranscriptListProps {
  ref: Ref<TranscriptListHandle>;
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

export const TranscriptList = memo(function TranscriptList({
  ref,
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
  useImperativeHandle(ref, () => ({ jumpToLatest: follow.jumpToLatest }));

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
            <View className={clsx(item.key === focusedMessageId && 'bg-warning-tint')}>
              <ContentColumn className="py-1.5">{renderRowContent(item)}</ContentColumn>
            </View>
          )}
          initialScrollIndex={initialIndex}
          contentContainerStyle={CONTENT_STYLE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          onScroll={follow.handleScroll}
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
        <View className="absolute bottom-2 self-center">
          <IconButton
            icon="arrow-downward"
            variant="outline"
            iconSize={20}
            label={t('transcript.jumpToLatest')}
            onPress={follow.jumpToLatest}
          />
        </View>
      )}
    </View>
  );
});
