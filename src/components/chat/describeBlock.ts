import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { Formatters } from '@/hooks/useFormatters';
import type { BlockReason } from '@/services/chat/ChatService';
import type { Tone } from '@/theme/colors';
import type { UnavailableReason } from '@/types/model';

import { FAILURE_REMEDIES, type RemedyName } from './useRemedies';

/** Remedies that send the blocked request again with the same model. */
export type ConfirmationName = 'acceptNotice' | 'confirmVideo' | 'checkAgain';

export interface BlockDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  /** The main action comes first. */
  actions: (RemedyName | ConfirmationName)[];
}

/** `<ModelLoadWarning>` explains and resolves these. */
type LoadWarningReason = 'low_memory' | 'load_crashed';

export function isLoadWarningReason(reason: string): reason is LoadWarningReason {
  return reason === 'low_memory' || reason === 'load_crashed';
}

interface BlockContext {
  t: TFunction<'chat'>;
  formatters: Formatters;
  offlineModelName?: string;
  allowanceResetAt?: number;
}

type TextKey =
  | 'noModel'
  | 'modelMissing'
  | 'notDownloaded'
  | 'offline'
  | 'ollama'
  | 'plan'
  | 'key'
  | 'signIn'
  | 'tokens'
  | 'notice'
  | 'video';
type BlockKind = Exclude<
  BlockReason['type'] | UnavailableReason,
  'unavailable' | 'failure' | LoadWarningReason
>;

const BLOCKS: Record<BlockKind, Omit<BlockDescription, 'title' | 'body'> & { textKey: TextKey }> = {
  noModel: { textKey: 'noModel', icon: 'hub', tone: 'accent', actions: ['chooseModel'] },
  model_missing: {
    textKey: 'modelMissing',
    icon: 'hub',
    tone: 'warning',
    actions: ['chooseModel'],
  },
  not_downloaded: {
    textKey: 'notDownloaded',
    icon: 'download',
    tone: 'accent',
    actions: ['openModels', 'chooseModel'],
  },
  offline: { textKey: 'offline', icon: 'cloud-off', tone: 'neutral', actions: ['useOfflineModel'] },
  ollama_unreachable: {
    textKey: 'ollama',
    icon: 'lan',
    tone: 'violet',
    actions: ['checkAgain', 'chooseModel'],
  },
  needs_plan: {
    textKey: 'plan',
    icon: 'lock',
    tone: 'accent',
    actions: ['viewPlans', 'useFreeModel'],
  },
  needs_key: { textKey: 'key', icon: 'key', tone: 'warning', actions: ['addKey', 'useFreeModel'] },
  needs_sign_in: { textKey: 'signIn', icon: 'person', tone: 'accent', actions: ['signIn'] },
  needs_tokens: {
    textKey: 'tokens',
    icon: 'data-usage',
    tone: 'warning',
    actions: ['buyTokens', 'useFreeModel'],
  },
  openRouterNotice: {
    textKey: 'notice',
    icon: 'alt-route',
    tone: 'warning',
    actions: ['acceptNotice', 'chooseModel'],
  },
  videoConfirmation: { textKey: 'video', icon: 'movie', tone: 'violet', actions: ['confirmVideo'] },
};

/** Returns null for a reason that `<ModelLoadWarning>` shows. */
export function describeBlock(reason: BlockReason, context: BlockContext): BlockDescription | null {
  const { t, formatters, offlineModelName, allowanceResetAt } = context;
  if (reason.type === 'failure') {
    const remedyName = FAILURE_REMEDIES[reason.failure.code];
    return {
      icon: 'error-outline',
      tone: 'danger',
      title: t('block.failureTitle'),
      body: formatters.translateFailure(reason.failure),
      actions: remedyName ? [remedyName] : [],
    };
  }

  const kind = reason.type === 'unavailable' ? reason.reason : reason.type;
  if (isLoadWarningReason(kind)) return null;

  const { textKey, ...block } = BLOCKS[kind];
  const date = allowanceResetAt === undefined ? '' : formatters.formatDate(allowanceResetAt);
  const body =
    textKey === 'offline' && offlineModelName
      ? t('block.offlineSwitchBody', { modelName: offlineModelName })
      : t(`block.${textKey}Body`, { date });
  return { ...block, title: t(`block.${textKey}Title`), body };
}
