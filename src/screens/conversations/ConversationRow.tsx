import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { MenuAction } from '@/components/ui/ActionMenu';
import { getAccessibilityActionProps } from '@/components/ui/getAccessibilityActionProps';
import { Icon } from '@/components/ui/Icon';
import { CheckMark } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useModel } from '@/hooks/useModel';
import { useServices } from '@/hooks/useServices';
import type { ConversationSummary } from '@/services/chat/ConversationService';
import { isOfflineModel } from '@/services/models/getAvailability';

import { ConversationTile } from './ConversationTile';

export interface ConversationRowProps {
  conversation: ConversationSummary;
  /** Whether the split view shows this conversation. */
  isOpen: boolean;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
  /** Offered to screen readers in place of the swipe and the long press. */
  actions: MenuAction[];
  onPress: () => void;
  onLongPress: () => void;
}

function ArtifactCount({ count }: { count: number }): ReactElement {
  return (
    <View className="flex-row items-center">
      <Icon name="attach-file" size={14} />
      <Text variant="caption" tone="secondary" isTabular>
        {count}
      </Text>
    </View>
  );
}

export function ConversationRow({
  conversation,
  isOpen,
  isChecked,
  actions,
  onPress,
  onLongPress,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  const { formatListTime } = useFormatters();
  const { id, artifactCount } = conversation;
  const isReplying = useStore(useServices().chat.store, (state) => id in state.activeReplies);
  const hasLargeText = useHasLargeText();
  const model = useModel(conversation.modelId);
  const worksOffline = model ? isOfflineModel(model) : false;
  const title = conversation.title || t('common:untitledConversation');
  const modelName = model?.name ?? conversation.modelName ?? t('noModel');
  const time = formatListTime(conversation.updatedAt);
  const labelParts = [
    title,
    modelName,
    worksOffline && t('worksOffline'),
    artifactCount > 0 && t('fileCount', { count: artifactCount }),
    isReplying ? t('replying') : time,
  ];
  const activity = isReplying ? (
    <Spinner label={t('replying')} />
  ) : (
    <Text variant="caption" tone="secondary">
      {time}
    </Text>
  );

  return (
    <Touchable
      testID="conversation-row"
      label={labelParts.filter(Boolean).join(', ')}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      {...getAccessibilityActionProps(actions)}
      onPress={onPress}
      onLongPress={onLongPress}
      className={clsx(
        'flex-row items-center gap-3 px-3.5 py-3',
        (isOpen || isChecked) && 'bg-accent-tint',
      )}
    >
      {isChecked === undefined ? (
        <ConversationTile modelId={conversation.modelId} />
      ) : (
        <View className="size-10 items-center justify-center">
          <CheckMark isChecked={isChecked} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={hasLargeText ? 2 : 1} className="flex-1">
            {title}
          </Text>
          {!hasLargeText && activity}
        </View>
        <View className={clsx('flex-row items-center gap-1.5', hasLargeText && 'flex-wrap')}>
          <Text variant="caption" tone="secondary" numberOfLines={1} className="shrink">
            {modelName}
          </Text>
          {worksOffline && <Tag label={t('offline')} tone="success" icon="offline-bolt" />}
          {hasLargeText && activity}
          <View className="grow" />
          {artifactCount > 0 && <ArtifactCount count={artifactCount} />}
        </View>
      </View>
    </Touchable>
  );
}
