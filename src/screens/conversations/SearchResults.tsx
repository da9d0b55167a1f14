import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailureState } from '@/components/FailureState';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { ContentColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useOpenChat } from '@/hooks/useOpenChat';
import type { SearchResult } from '@/services/chat/ConversationService';
import { GUTTER } from '@/theme/metrics';

import { ConversationTile } from './ConversationTile';
import { useSearchResults } from './useSearchResults';

function renderExcerpt(excerpt: SearchResult['excerpt']): (ReactElement | string)[] {
  return excerpt.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text
        key={index}
        variant="caption"
        weight="semibold"
        tone="accent"
        className="bg-accent-tint"
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

function SearchResultRow({ conversation, messageId, excerpt }: SearchResult): ReactElement {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const openChat = useOpenChat();
  const hasLargeText = useHasLargeText();
  const title = conversation.title || t('untitledConversation');
  return (
    <Touchable
      testID="search-result"
      label={`${title}, ${excerpt.map(({ text }) => text).join('')}`}
      onPress={() => openChat(conversation.id, messageId ?? undefined)}
      className="flex-row gap-3 px-3.5 py-3"
    >
      <ConversationTile modelId={conversation.modelId} />
      <View className="flex-1 gap-0.5">
        <View className={hasLargeText ? 'gap-0.5' : 'flex-row items-center gap-2'}>
          <Text
            weight="semibold"
            numberOfLines={hasLargeText ? 2 : 1}
            className={clsx(!hasLargeText && 'flex-1')}
          >
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatListTime(conversation.updatedAt)}
          </Text>
        </View>
        <Text variant="caption" tone="secondary" numberOfLines={3}>
          {renderExcerpt(excerpt)}
        </Text>
      </View>
    </Touchable>
  );
}

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('conversations');
  const { state, retrySearch } = useSearchResults(query);
  if (state.status === 'loading') return <LoadingState />;
  if (state.status === 'failed') {
    return <FailureState title={t('searchFailed')} failure={state.failure} onRetry={retrySearch} />;
  }
  const { results } = state;
  if (results.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('noResults.title', { query: state.query })}
        description={t('noResults.description')}
      />
    );
  }
  return (
    <FlashList
      data={results}
      keyExtractor={(result) => result.messageId ?? result.conversation.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingVertical: GUTTER }}
      renderItem={({ item, index }) => (
        <ContentColumn>
          <CardSlice isFirst={index === 0} isLast={index === results.length - 1}>
            <SearchResultRow {...item} />
          </CardSlice>
        </ContentColumn>
      )}
    />
  );
}
