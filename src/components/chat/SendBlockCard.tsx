import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModelLoadWarning } from '@/components/modelPicker/ModelLoadWarning';
import { ModelPicker } from '@/components/modelPicker/ModelPicker';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { BlockReason } from '@/services/chat/ChatService';
import type { FilterChip } from '@/services/models/listPickerItems';
import type { Model } from '@/types/model';

import { describeBlock, type ConfirmationName } from './describeBlock';
import { DismissButton } from './DismissButton';
import { NoticeCard } from './NoticeCard';
import { useRemedies, type Remedy } from './useRemedies';
import type { SendGuard } from './useSendGuard';

type BlockedRequest = Pick<SendGuard, 'blockReason' | 'resubmitRequest' | 'dismissBlock'>;

interface SendBlockCardProps {
  guard: BlockedRequest;
  conversationId: string;
  modelId: string | null;
}

function useConfirmations({ resubmitRequest }: BlockedRequest): Record<ConfirmationName, Remedy> {
  const { t } = useTranslation('chat');
  const { models, preferences } = useServices();
  return {
    acceptNotice: {
      label: t('remedy.acceptNotice'),
      onPress: () => {
        preferences.setState({ hasAcceptedOpenRouterNotice: true });
        resubmitRequest({});
      },
    },
    confirmVideo: {
      label: t('remedy.confirmVideo'),
      onPress: () => resubmitRequest({ options: { isVideoConfirmed: true } }),
    },
    checkAgain: {
      label: t('remedy.checkAgain'),
      onPress: () => resubmitRequest({ prepareSend: () => models.refreshModels() }),
    },
  };
}

interface BlockNoticeProps extends SendBlockCardProps {
  reason: BlockReason;
  onOpenPicker: (chip?: FilterChip) => void;
  onSelectModel: (model: Model) => void;
}

function BlockNotice(props: BlockNoticeProps): ReactElement | null {
  const { guard, modelId, reason, onOpenPicker } = props;
  const { t } = useTranslation('chat');
  const formatters = useFormatters();
  const periodEnd = useAccount()?.periodEnd;
  const { remedies, offlineModel } = useRemedies(props);
  const actions = { ...remedies, ...useConfirmations(guard) };
  const description = describeBlock(reason, {
    t,
    formatters,
    offlineModelName: offlineModel?.name,
    allowanceResetAt: periodEnd === undefined ? undefined : Date.parse(periodEnd),
  });
  useAnnouncement(description?.title);
  if (!description) {
    return modelId ? (
      <ModelLoadWarning
        modelId={modelId}
        onChooseModel={() => onOpenPicker()}
        onOverride={() => guard.resubmitRequest({})}
      />
    ) : null;
  }

  return (
    <NoticeCard
      icon={description.icon}
      tone={description.tone}
      title={description.title}
      description={description.body}
      buttons={description.actions.map((name, index) => ({
        ...actions[name],
        variant: index === 0 ? 'primary' : 'tinted',
      }))}
      trailing={
        <View className="-mx-2.5 -my-0.5">
          <DismissButton label={t('block.dismiss')} onPress={guard.dismissBlock} />
        </View>
      }
    />
  );
}

/** Shows why `guard` blocked a request, and sends it once the user resolves that. Keep it mounted. */
export function SendBlockCard(props: SendBlockCardProps): ReactElement {
  const { guard, conversationId, modelId } = props;
  const { conversations } = useServices();
  const [pickerRequest, setPickerRequest] = useState<{ chip?: FilterChip } | null>(null);
  const reason = guard.blockReason;
  const needsVision = reason?.type === 'failure' && reason.failure.code === 'vision_required';

  function resubmitWithModel(model: Model): void {
    guard.resubmitRequest({ prepareSend: () => conversations.setModel(conversationId, model) });
  }

  return (
    <>
      {reason && (
        <BlockNotice
          {...props}
          reason={reason}
          onOpenPicker={(chip) => setPickerRequest({ chip: needsVision ? 'vision' : chip })}
          onSelectModel={resubmitWithModel}
        />
      )}
      <ModelPicker
        isOpen={pickerRequest !== null}
        selectedModelId={modelId}
        initialChip={pickerRequest?.chip}
        onSelect={resubmitWithModel}
        onClose={() => setPickerRequest(null)}
      />
    </>
  );
}
