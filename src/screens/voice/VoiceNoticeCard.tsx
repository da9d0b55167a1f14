import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getMissingKind } from '@/components/chat/MissingCapabilityCard';
import { NoticeCard } from '@/components/chat/NoticeCard';
import { FailureBanner } from '@/components/forms/FailureBanner';
import { useToast } from '@/components/ui/Toast';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import { getLanguageName } from '@/services/voice/voices';

/** Explains why the conversation stopped. VoiceBlockCard and VoiceCapabilityCard cover the rest. */
export function VoiceNoticeCard(): ReactElement | null {
  const { t } = useTranslation(['voice', 'common']);
  const { voice, preferences, adapters } = useServices();
  const notice = useStore(voice.store, (state) => state.notice);
  const hasFailedReply = useStore(voice.store, (state) => state.failedReplyId !== null);
  const language = useStore(preferences, (state) => state.language);
  const showToast = useToast();
  const reportError = useReportError();

  const settingsButton = {
    label: t('microphone.action'),
    onPress: () => adapters.device.openSystemSettings().catch(reportError),
  };
  const downloadButton = {
    label: t('languageMissing.action'),
    onPress: () =>
      voice
        .downloadLanguage()
        .then(() => showToast({ text: t('languageMissing.requested') }), reportError),
  };
  const retryButton = {
    label: t('common:retry'),
    icon: 'refresh',
    onPress: () => voice.resendTranscript(),
  } as const;

  switch (notice?.type) {
    case 'microphoneDenied':
      return (
        <NoticeCard
          icon="mic-off"
          tone="warning"
          title={t('microphone.title')}
          description={t('microphone.description')}
          buttons={[settingsButton]}
        />
      );
    case 'languageMissing':
      return (
        <NoticeCard
          icon="translate"
          tone="warning"
          title={t('languageMissing.title', { language: getLanguageName(language) })}
          description={t(
            `languageMissing.${notice.canDownload ? 'download' : 'settings'}Description`,
          )}
          buttons={[notice.canDownload ? downloadButton : settingsButton]}
        />
      );
    case 'failure':
      if (getMissingKind(notice.failure)) return null;
      return (
        <FailureBanner failure={notice.failure} action={hasFailedReply ? retryButton : undefined} />
      );
    default:
      return null;
  }
}
