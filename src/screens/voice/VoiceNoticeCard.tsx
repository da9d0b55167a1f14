import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getMissingKind } from '@/components/chat/MissingCapabilityCard';
import { NoticeCard } from '@/components/chat/NoticeCard';
import { FailureBanner } from '@/components/forms/FailureBanner';
import type { ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import { getLanguageName } from '@/services/voice/voices';

interface ExplanationProps {
  icon: IconName;
  title: string;
  description: string;
  button: ButtonProps;
}

function Explanation({ icon, title, description, button }: ExplanationProps): ReactElement {
  return (
    <NoticeCard icon={icon} tone="warning" buttons={[button]}>
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" tone="secondary">
        {description}
      </Text>
    </NoticeCard>
  );
}

/** Explains why the conversation stopped. VoiceBlockCard and VoiceCapabilityCard cover the rest. */
export function VoiceNoticeCard(): ReactElement | null {
  const { t } = useTranslation('voice');
  const { voice, preferences, adapters } = useServices();
  const notice = useStore(voice.store, (state) => state.notice);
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

  switch (notice?.type) {
    case 'microphoneDenied':
      return (
        <Explanation
          icon="mic-off"
          title={t('microphone.title')}
          description={t('microphone.description')}
          button={settingsButton}
        />
      );
    case 'languageMissing':
      return (
        <Explanation
          icon="translate"
          title={t('languageMissing.title', { language: getLanguageName(language) })}
          description={t(
            `languageMissing.${notice.canDownload ? 'download' : 'settings'}Description`,
          )}
          button={notice.canDownload ? downloadButton : settingsButton}
        />
      );
    case 'failure':
      return getMissingKind(notice.failure) ? null : <FailureBanner failure={notice.failure} />;
    default:
      return null;
  }
}
