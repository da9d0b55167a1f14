import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMissingKind, MissingCapabilityCard } from '@/components/chat/MissingCapabilityCard';
import { FAILURE_REMEDIES, useRemedies } from '@/components/chat/useRemedies';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormatters } from '@/hooks/useFormatters';
import type { Failure } from '@/types/SatchelError';
import type { TranscriptMessage } from '@/types/conversation';

import { useTranscriptActions } from './TranscriptActions';

interface FailureProps {
  messageId: string;
  failure: Failure;
}

function ReplyFailure({ messageId, failure }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const { translateFailure } = useFormatters();
  const { regenerateReply, chooseModelForReply } = useTranscriptActions();
  const { remedies } = useRemedies({
    onOpenPicker: (chip) => chooseModelForReply(messageId, chip),
    onSelectModel: (model) => regenerateReply(messageId, model),
  });
  const remedyName = FAILURE_REMEDIES[failure.code];
  return (
    <View className="gap-1">
      <Banner
        tone="danger"
        icon="error-outline"
        text={translateFailure(failure)}
        action={{ label: t('retry'), icon: 'refresh', onPress: () => regenerateReply(messageId) }}
      />
      {remedyName && <Button variant="tinted" size="small" {...remedies[remedyName]} />}
    </View>
  );
}

interface ReplyOutcomeProps {
  message: TranscriptMessage;
  isLast: boolean;
}

/** Explains a reply that did not end normally, and offers Retry or Continue. */
export function ReplyOutcome({ message, isLast }: ReplyOutcomeProps): ReactElement | null {
  const { t } = useTranslation(['chat', 'common']);
  const { regenerateReply, continueReply, chooseModelForReply } = useTranscriptActions();
  const { id, failure } = message;

  if (failure) {
    const kind = getMissingKind(failure);
    return kind ? (
      <MissingCapabilityCard kind={kind} onShowModels={() => chooseModelForReply(id, kind)} />
    ) : (
      <ReplyFailure messageId={id} failure={failure} />
    );
  }
  if (message.status === 'stopped') {
    return (
      <Banner
        icon="stop-circle"
        text={t('reply.stopped')}
        action={{ label: t('common:retry'), icon: 'refresh', onPress: () => regenerateReply(id) }}
      />
    );
  }
  if (message.finishReason !== 'length') return null;
  return (
    <Banner
      tone="warning"
      icon="content-cut"
      text={t('reply.cutOff')}
      action={isLast ? { label: t('reply.continue'), onPress: () => continueReply(id) } : undefined}
    />
  );
}
