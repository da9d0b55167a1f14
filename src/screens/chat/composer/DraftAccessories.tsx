import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DismissButton } from '@/components/chat/DismissButton';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';

import { AttachmentTile } from '../AttachmentTile';
import type { Draft } from './useDraft';

/** The row above the text field: the editing notice, or the attachments. */
export function DraftAccessories({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation('chat');
  const { attachments, readingFileName } = draft;

  if (draft.isEditing) {
    return (
      <View className="flex-row items-center gap-2 border-b border-border pl-4 pr-1">
        <Icon name="edit" size={16} tone="accent" />
        <Text variant="caption" weight="medium" tone="accent" className="flex-1 py-2">
          {t('composer.editing')}
        </Text>
        <DismissButton label={t('composer.cancelEditing')} onPress={draft.cancelEditing} />
      </View>
    );
  }
  if (attachments.length === 0 && readingFileName === null) return null;

  const readingLabel = t('composer.readingDocument', { fileName: readingFileName });
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-2 px-2.5 pt-2.5"
    >
      {attachments.map((attachment) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          imageSize={48}
          onRemove={() => draft.removeAttachment(attachment)}
        />
      ))}
      {readingFileName !== null && (
        <View className="min-h-14 max-w-64 flex-row items-center gap-2.5 rounded-2xl bg-inset px-3.5">
          <Spinner label={readingLabel} />
          <Text variant="caption" tone="secondary" numberOfLines={1} className="shrink">
            {readingLabel}
          </Text>
        </View>
      )}
    </ScrollView>
  );
}
