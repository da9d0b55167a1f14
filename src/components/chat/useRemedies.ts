import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOpenTab } from '@/hooks/useOpenTab';
import { useServices } from '@/hooks/useServices';
import type { FilterChip } from '@/services/models/listPickerItems';
import type { ErrorCode } from '@/types/SatchelError';
import type { Model } from '@/types/model';

/** A button that removes the cause of a blocked request or a failed reply. */
export interface Remedy {
  label: string;
  onPress: () => void;
}

export type RemedyName =
  | 'chooseModel'
  | 'useFreeModel'
  | 'useOfflineModel'
  | 'openModels'
  | 'viewPlans'
  | 'buyTokens'
  | 'addKey'
  | 'checkKey'
  | 'signIn';

/** The failures for which another attempt alone is unlikely to help. */
export const FAILURE_REMEDIES: Partial<Record<ErrorCode, RemedyName>> = {
  attachment_exceeds_context: 'chooseModel',
  description_required: 'chooseModel',
  message_too_long: 'chooseModel',
  context_too_small: 'chooseModel',
  vision_required: 'chooseModel',
  ollama_model_missing: 'chooseModel',
  reply_model_unknown: 'chooseModel',
  reply_prompt_too_long: 'chooseModel',
  openrouter_credit_exhausted: 'useFreeModel',
  reply_daily_limit: 'useOfflineModel',
  reply_daily_limit_until: 'useOfflineModel',
  reply_rate_limited: 'useOfflineModel',
  reply_rate_limited_until: 'useOfflineModel',
  reply_plan_required: 'viewPlans',
  reply_tokens_exhausted: 'buyTokens',
  openrouter_key_missing: 'addKey',
  openrouter_key_rejected: 'checkKey',
  session_expired: 'signIn',
};

interface RemedyHandlers {
  onOpenPicker: (chip?: FilterChip) => void;
  onSelectModel: (model: Model) => void;
}

export interface Remedies {
  remedies: Record<RemedyName, Remedy>;
  /** The model that `useOfflineModel` selects. Without one, that remedy opens the Models tab. */
  offlineModel: Model | undefined;
}

export function useRemedies({ onOpenPicker, onSelectModel }: RemedyHandlers): Remedies {
  const { t } = useTranslation(['chat', 'common']);
  const { models } = useServices();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const offlineModel = useStore(models.store, () => models.findOfflineModel());
  const openKeyScreen = (): void => navigation.navigate('OpenRouterKey');
  const openModels = { label: t('remedy.openModels'), onPress: () => openTab('Models') };

  return {
    offlineModel,
    remedies: {
      chooseModel: { label: t('remedy.chooseModel'), onPress: () => onOpenPicker() },
      useFreeModel: { label: t('remedy.useFreeModel'), onPress: () => onOpenPicker('free') },
      useOfflineModel: offlineModel
        ? {
            label: t('remedy.useModel', { modelName: offlineModel.name }),
            onPress: () => onSelectModel(offlineModel),
          }
        : openModels,
      openModels,
      viewPlans: { label: t('remedy.viewPlans'), onPress: () => openTab('Plan') },
      buyTokens: { label: t('remedy.buyTokens'), onPress: () => openTab('Plan') },
      addKey: { label: t('remedy.addKey'), onPress: openKeyScreen },
      checkKey: { label: t('remedy.checkKey'), onPress: openKeyScreen },
      signIn: { label: t('common:signIn'), onPress: () => navigation.navigate('SignIn') },
    },
  };
}
