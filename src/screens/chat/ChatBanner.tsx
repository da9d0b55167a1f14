import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isLoadWarningReason } from '@/components/chat/describeBlock';
import { ModelLoadWarning } from '@/components/modelPicker/ModelLoadWarning';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import { ContentColumn } from '@/components/ui/Screen';
import { useAvailability } from '@/hooks/useAvailability';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useModel } from '@/hooks/useModel';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useServices } from '@/hooks/useServices';
import { isAllowanceLow } from '@/services/account/balance';
import type { Conversation } from '@/types/conversation';

interface ChatBannerProps {
  conversation: Conversation;
  onChooseModel: () => void;
}

/** Shows the highest-priority persistent state of a conversation's model, if there is one. */
export function ChatBanner({ conversation, onChooseModel }: ChatBannerProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { account } = useServices();
  const openTab = useOpenTab();
  const { modelId, modelName } = conversation;
  const model = useModel(modelId);
  const availability = useAvailability(modelId);
  const isOnline = useIsOnline();
  const isLow = useStore(account.store, (state) => isAllowanceLow(state.account));
  if (modelId === null) return null;

  const reason = availability.isAvailable ? null : availability.reason;

  function getBanner(): BannerProps | null {
    const action = { label: t('banner.changeModel'), onPress: onChooseModel };
    if (reason === 'model_missing') {
      return {
        icon: 'hub',
        tone: 'warning',
        text: t('banner.modelMissing', { modelName }),
        action,
      };
    }
    if (reason === 'ollama_unreachable') {
      return { icon: 'lan', tone: 'warning', text: t('banner.ollamaUnreachable'), action };
    }
    if (reason === 'offline') return { icon: 'cloud-off', text: t('banner.offline'), action };
    if (!isOnline && reason === null) {
      const isLocal = model?.source === 'local';
      return {
        icon: 'cloud-off',
        text: t(isLocal ? 'banner.offlineLocal' : 'banner.offlineOllama'),
      };
    }
    if (!isLow || model?.source !== 'hosted') return null;
    return {
      icon: 'data-usage',
      tone: 'warning',
      text: t('banner.allowanceLow'),
      action: { label: t('banner.viewPlan'), onPress: () => openTab('Plan') },
    };
  }

  if (reason && isLoadWarningReason(reason)) {
    return (
      <ContentColumn className="pt-3">
        <ModelLoadWarning modelId={modelId} onChooseModel={onChooseModel} />
      </ContentColumn>
    );
  }
  const banner = getBanner();
  return (
    banner && (
      <ContentColumn className="pb-1 pt-3">
        <Banner {...banner} />
      </ContentColumn>
    )
  );
}
