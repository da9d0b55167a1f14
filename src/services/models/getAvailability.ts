import { hasPaidPlan, hasReplyTokens } from '@/services/account/balance';
import { isFreeOnOpenRouter } from '@/services/providers/openrouter/isFreeOnOpenRouter';
import type { Account } from '@/types/account';
import type { Availability, Model, UnavailableReason } from '@/types/model';

import { getMemoryFit } from './getMemoryFit';

/** Everything besides the model that decides whether it can be used. */
export interface AccessState {
  isOnline: boolean;
  isOllamaReachable: boolean;
  hasOpenRouterKey: boolean;
  /** Null for a local profile. */
  account: Account | null;
  totalMemoryBytes: number | null;
}

/** The user can choose such a model; the chat then shows how to resolve the reason. */
const SEND_ONLY_REASONS: UnavailableReason[] = [
  'needs_sign_in',
  'needs_tokens',
  'low_memory',
  'load_crashed',
];

export function getLocalReason(
  model: Model,
  totalMemoryBytes: number | null,
): UnavailableReason | null {
  if (model.downloadState !== 'ready') return 'not_downloaded';
  if (model.loadPolicy?.hasCrashed) return 'load_crashed';
  const fit = getMemoryFit(model, totalMemoryBytes);
  const approvedBytes = model.loadPolicy?.approvedMemoryBytes ?? 0;
  return fit?.level === 'tooLarge' && fit.requiredBytes > approvedBytes ? 'low_memory' : null;
}

function getHostedReason({ account }: AccessState): UnavailableReason | null {
  if (account === null || !hasPaidPlan(account)) return 'needs_plan';
  return hasReplyTokens(account) ? null : 'needs_tokens';
}

function getOpenRouterReason(model: Model, access: AccessState): UnavailableReason | null {
  if (model.access === 'byok') return access.hasOpenRouterKey ? null : 'needs_key';
  // A free model that the operator pays for would bill the user's key, so it needs the server.
  const canCallDirectly = access.hasOpenRouterKey && isFreeOnOpenRouter(model);
  return access.account !== null || canCallDirectly ? null : 'needs_sign_in';
}

function getUnavailableReason(model: Model, access: AccessState): UnavailableReason | null {
  if (model.source === 'local') return getLocalReason(model, access.totalMemoryBytes);
  if (model.source === 'ollama' && !access.isOllamaReachable) return 'ollama_unreachable';
  if (!access.isOnline && !isOfflineModel(model)) return 'offline';
  if (model.source === 'hosted') return getHostedReason(access);
  return model.source === 'openrouter' ? getOpenRouterReason(model, access) : null;
}

/** Returns whether a model works without the internet. */
export function isOfflineModel(model: Model): boolean {
  if (model.source === 'local') return model.downloadState === 'ready';
  return model.source === 'ollama' && !model.isRemote;
}

/** Decides whether a request can be sent to a model now. The picker and the chat service share it. */
export function getAvailability(model: Model | undefined, access: AccessState): Availability {
  const reason = model ? getUnavailableReason(model, access) : 'model_missing';
  return reason === null ? { isAvailable: true } : { isAvailable: false, reason };
}

export function isSelectable(availability: Availability): boolean {
  return availability.isAvailable || SEND_ONLY_REASONS.includes(availability.reason);
}
