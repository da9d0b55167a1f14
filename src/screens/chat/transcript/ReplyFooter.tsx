import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatters } from '@/hooks/useFormatters';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { TranscriptMessage } from '@/types/conversation';

import { useTranscriptActions } from './TranscriptActions';
import { VersionSwitcher } from './VersionSwitcher';

interface ReplyFooterProps {
  message: TranscriptMessage;
}

function FooterButton(props: IconButtonProps): ReactElement {
  return <IconButton iconSize={19} tone="secondary" {...props} />;
}

function CopyButton({ message }: ReplyFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isCopied, copyText } = useCopyText();
  return (
    <FooterButton
      icon={isCopied ? 'check' : 'content-copy'}
      label={t(isCopied ? 'copied' : 'copy')}
      onPress={() => copyText(message.text)}
    />
  );
}

function ReadAloudButton({ message }: ReplyFooterProps): ReactElement {
  const { t } = useTranslation('chat');
  const { readAloud } = useServices();
  const reportError = useReportError();
  const isReading = useStore(readAloud.store, (state) => state.messageId === message.id);
  return isReading ? (
    <FooterButton
      icon="stop-circle"
      tone="accent"
      label={t('actions.stopReading')}
      onPress={() => readAloud.stopReading().catch(reportError)}
    />
  ) : (
    <FooterButton
      icon="volume-up"
      label={t('actions.readAloud')}
      onPress={() => readAloud.readMessage(message.id, message.text).catch(reportError)}
    />
  );
}

function ReplyStatistics({ message }: ReplyFooterProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatNumber } = useFormatters();
  const { modelName, outputTokens, tokensPerSecond } = message;
  const parts = [
    modelName,
    outputTokens > 0 &&
      t('reply.tokens', { count: outputTokens, formattedCount: formatNumber(outputTokens) }),
    tokensPerSecond && t('reply.speed', { speed: formatNumber(tokensPerSecond) }),
  ];
  return (
    <Text variant="label" weight="regular" tone="secondary" isTabular className="shrink pl-3">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function ReplyFooter({ message }: ReplyFooterProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { regenerateReply, openMenu } = useTranscriptActions();
  const hasText = message.text !== '';
  const hasContent = hasText || message.artifacts.length > 0;
  if (!hasContent && message.versionIds.length < 2) return null;

  return (
    <View className="-ml-3 -mt-2 flex-row flex-wrap items-center justify-between">
      <View className="max-w-full flex-row flex-wrap">
        <VersionSwitcher message={message} />
        {hasText && <CopyButton message={message} />}
        <FooterButton
          icon="refresh"
          label={t('actions.regenerate')}
          onPress={() => regenerateReply(message.id)}
        />
        {hasText && <ReadAloudButton message={message} />}
        <FooterButton
          icon="more-horiz"
          label={t('actions.menu')}
          onPress={() => openMenu(message)}
        />
      </View>
      <ReplyStatistics message={message} />
    </View>
  );
}
