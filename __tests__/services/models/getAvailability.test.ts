import { type AccessState, getAvailability } from '@/services/models/getAvailability';
import { toModel } from '@/services/models/toModel';
import type { Account } from '@/types/account';
import type { Model, UnavailableReason } from '@/types/model';

import {
  FREE_MODEL,
  HOSTED_MODEL,
  LOCAL_MODEL,
  LOCAL_PROFILE,
  OLLAMA_MODEL,
  PAID_MODEL,
} from './support/catalogModels';
import { createModelEntry } from './support/modelEntries';

const SPONSORED_MODEL = toModel(
  createModelEntry('openrouter:lab/canvas', { capabilities: ['image'] }),
);
const OVERSIZED_MODEL: Model = { ...LOCAL_MODEL, fileSize: 6e9 };

const OFFLINE = { isOnline: false };
const WITH_KEY = { hasOpenRouterKey: true };

function createSignedInAccess(plan: Account['plan'], remainingTokens = 0): Partial<AccessState> {
  const periodEnd = '2999-01-01T00:00:00Z';
  return { account: { plan, remainingTokens, minimumReplyTokens: 256, periodEnd } as Account };
}

function createApprovedModel(approvedMemoryBytes: number): Model {
  return {
    ...OVERSIZED_MODEL,
    loadPolicy: { hasCrashed: false, isCpuOnly: false, approvedMemoryBytes },
  };
}

test.each<[string, Model, Partial<AccessState>]>([
  ['a local model while offline', LOCAL_MODEL, OFFLINE],
  ['an oversized model that the user approved', createApprovedModel(6.3e9), {}],
  ['an Ollama model while offline', OLLAMA_MODEL, OFFLINE],
  ['a hosted model with 256 tokens left', HOSTED_MODEL, createSignedInAccess('starter', 256)],
  ['a free model with an account', FREE_MODEL, createSignedInAccess('free')],
  ['a free model with a key and no account', FREE_MODEL, WITH_KEY],
  ['a paid model with a key', PAID_MODEL, WITH_KEY],
])('allows %s', (_, model, access) => {
  expect(getAvailability(model, { ...LOCAL_PROFILE, ...access })).toEqual({ isAvailable: true });
});

test.each<[UnavailableReason, string, Model | undefined, Partial<AccessState>]>([
  ['model_missing', 'an unknown model', undefined, {}],
  ['not_downloaded', 'a paused download', { ...LOCAL_MODEL, downloadState: 'paused' }, {}],
  ['low_memory', 'an oversized model', OVERSIZED_MODEL, {}],
  ['low_memory', 'a model that needs more than approvedMemoryBytes', createApprovedModel(6e9), {}],
  ['ollama_unreachable', 'an Ollama model', OLLAMA_MODEL, { isOllamaReachable: false }],
  ['offline', 'an Ollama cloud model', { ...OLLAMA_MODEL, isRemote: true }, OFFLINE],
  ['offline', 'a hosted model', HOSTED_MODEL, { ...createSignedInAccess('pro', 1e6), ...OFFLINE }],
  ['offline', 'an OpenRouter model', PAID_MODEL, { ...WITH_KEY, ...OFFLINE }],
  ['needs_plan', 'a hosted model on a local profile', HOSTED_MODEL, {}],
  [
    'needs_plan',
    'a hosted model on the free plan',
    HOSTED_MODEL,
    createSignedInAccess('free', 1e6),
  ],
  [
    'needs_tokens',
    'a hosted model with 100 tokens left',
    HOSTED_MODEL,
    createSignedInAccess('starter', 100),
  ],
  ['needs_key', 'a paid model on a paid plan', PAID_MODEL, createSignedInAccess('ultra', 1e6)],
  ['needs_sign_in', 'a free model on a local profile', FREE_MODEL, {}],
  ['needs_sign_in', 'a model that the operator pays for, despite a key', SPONSORED_MODEL, WITH_KEY],
])('returns %s for %s', (reason, _, model, access) => {
  const availability = getAvailability(model, { ...LOCAL_PROFILE, ...access });
  expect(availability).toEqual({ isAvailable: false, reason });
});
