import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { TranscriptMessage } from '@/types/conversation';

import { StopFollowingContext } from './useFollowLatest';

/** Steps through the versions of a turn. A turn with one version shows nothing. */
export function VersionSwitcher({ message }: { message: TranscriptMessage }): ReactElement | null {
  const { t } = useTranslation('chat');
  const { conversations, adapters } = useServices();
  const reportError = useReportError();
  const stopFollowing = use(StopFollowingContext);
  const { versionIds } = message;
  if (versionIds.length < 2) return null;

  const index = versionIds.indexOf(message.id);

  function renderStepButton(step: -1 | 1): ReactElement {
    const versionId = versionIds[index + step];
    return (
      <IconButton
        icon={step < 0 ? 'chevron-left' : 'chevron-right'}
        iconSize={20}
        tone="secondary"
        label={t(step < 0 ? 'actions.previousVersion' : 'actions.nextVersion')}
        isDisabled={versionId === undefined}
        onPress={() => {
          if (versionId === undefined) return;
          // A reply's switcher is at its end, which following keeps in view; a question's is not.
          if (message.role === 'user') stopFollowing();
          adapters.device.playHaptic('selection');
          conversations.selectVersion(versionId).catch(reportError);
        }}
      />
    );
  }

  return (
    <View
      role="group"
      aria-label={t('actions.version', { position: index + 1, versionCount: versionIds.length })}
      className="flex-row items-center"
    >
      {renderStepButton(-1)}
      <Text variant="caption" weight="semibold" tone="secondary" isTabular className="-mx-1.5">
        {`${index + 1}/${versionIds.length}`}
      </Text>
      {renderStepButton(1)}
    </View>
  );
}
