import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDirectionStyle } from '@/components/markdown/textDirection';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TranscriptMessage } from '@/types/conversation';

import { AttachmentTile } from '../AttachmentTile';
import { useTranscriptActions } from './TranscriptActions';
import { VersionSwitcher } from './VersionSwitcher';

export const UserMessage = memo(function UserMessage({
  message,
}: {
  message: TranscriptMessage;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { openMenu } = useTranscriptActions();
  return (
    <View testID="user-message" className="max-w-[85%] items-end gap-1.5 self-end">
      {message.attachments.length > 0 && (
        <View className="max-w-full flex-row flex-wrap items-end justify-end gap-1.5">
          {message.attachments.map((attachment) => (
            <AttachmentTile key={attachment.id} attachment={attachment} imageSize={120} />
          ))}
        </View>
      )}
      {message.text !== '' && (
        <Touchable
          label={message.text}
          accessibilityHint={t('actions.userHint')}
          onPress={() => openMenu(message)}
          onLongPress={() => openMenu(message)}
          className="min-h-11 min-w-11 max-w-full justify-center rounded-card rounded-br-md bg-primary px-3.5 py-2.5"
        >
          <Text
            variant="message"
            tone="on-primary"
            style={[{ lineHeight: 22 }, getDirectionStyle(message.text)]}
          >
            {message.text}
          </Text>
        </Touchable>
      )}
      <VersionSwitcher message={message} />
    </View>
  );
});
