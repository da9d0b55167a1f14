import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileProgressCard } from '@/components/artifacts/FileProgressCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { TranscriptMessage } from '@/types/conversation';

import { useActiveReply } from './useActiveReply';

/** What a reply in progress is doing while it writes neither text nor reasoning. */
export function ReplyActivity({ message }: { message: TranscriptMessage }): ReactElement | null {
  const { t } = useTranslation('chat');
  const phase = useActiveReply(message, (reply) => reply.phase) ?? 'waiting';
  const progress = useActiveReply(message, (reply) => reply.progress) ?? null;
  const file = useActiveReply(message, (reply) => reply.file);
  if (phase === 'streaming' || phase === 'reasoning') return null;
  if (file) return <FileProgressCard progress={file} fraction={progress} />;

  const label = t(`reply.phase.${phase === 'creatingFile' ? 'makingMedia' : phase}`);
  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx('gap-2 py-1', progress !== null && 'max-w-64')}
    >
      <View className="flex-row items-center gap-2">
        <Spinner label={label} />
        <Text variant="caption" weight="semibold" tone="secondary" className="shrink">
          {label}
        </Text>
      </View>
      {progress !== null && <ProgressBar label={label} progress={progress} />}
    </View>
  );
}
