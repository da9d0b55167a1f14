import { type AccessState, getAvailability } from '@/services/models/getAvailability';
import { listPickerItems, type ModelFilter } from '@/services/models/listPickerItems';
import { getMemoryFit } from '@/services/models/memoryFit';
import { toModel } from '@/services/models/toModel';
import type { Account } from '@/types/account';
import type { Model, UnavailableReason } from '@/types/model';

import { createModelEntry, ONLINE_ENTRIES } from './support/modelEntries';

const [hosted, free, paid, video] = ONLINE_ENTRIES.map(toModel) as [Model, Model, Model, Model];
const freeImage = toModel(createModelEntry('openrouter:lab/canvas', { capabilities: ['image'] }));
const ollama = toModel(createModelEntry('ollama:studio'));
const local: Model = { ...toModel(createModelEntry('local:a')), downloadState: 'ready' };
const oversized: Model = { ...local, fileSize: 6e9 };

const LOCAL_PROFILE: AccessState = {
  isOnline: true,
  isOllamaReachable: true,
  hasOpenRouterKey: false,
  account: null,
  totalMemoryBytes: 8e9,
};
const OFFLINE = { isOnline: false };
const WITH_KEY = { hasOpenRouterKey: true };

function signIn(plan: Account['plan'], remainingTokens = 0): Partial<AccessState> {
  const periodEnd = '2999-01-01T00:00:00Z';
  return { account: { plan, remainingTokens, minimumReplyTokens: 256, periodEnd } as Account };
}

function approveMemory(approvedMemoryBytes: number): Model {
  return { ...oversized, loadPolicy: { hasCrashed: false, isCpuOnly: false, approvedMemoryBytes } };
}

describe('getAvailability', () => {
  test.each<[string, Model, Partial<AccessState>]>([
    ['a local model while offline', local, OFFLINE],
    ['an oversized model that the user approved', approveMemory(6.3e9), {}],
    ['an Ollama model while offline', ollama, OFFLINE],
    ['a hosted model with 256 tokens left', hosted, signIn('starter', 256)],
    ['a free model with an account', free, signIn('free')],
    ['a free model with a key and no account', free, WITH_KEY],
    ['a paid model with a key', paid, WITH_KEY],
  ])('allows %s', (_, model, access) => {
    expect(getAvailability(model, { ...LOCAL_PROFILE, ...access })).toEqual({ isAvailable: true });
  });

  test.each<[UnavailableReason, string, Model | undefined, Partial<AccessState>]>([
    ['model_missing', 'an unknown model', undefined, {}],
    ['not_downloaded', 'a paused download', { ...local, downloadState: 'paused' }, {}],
    ['low_memory', 'an oversized model', oversized, {}],
    ['low_memory', 'a model that outgrew its approval', approveMemory(6e9), {}],
    ['ollama_unreachable', 'an Ollama model', ollama, { isOllamaReachable: false }],
    ['offline', 'an Ollama cloud model', { ...ollama, isRemote: true }, OFFLINE],
    ['offline', 'a hosted model', hosted, { ...signIn('pro', 1e6), ...OFFLINE }],
    ['offline', 'an OpenRouter model', paid, { ...WITH_KEY, ...OFFLINE }],
    ['needs_plan', 'a hosted model on a local profile', hosted, {}],
    ['needs_plan', 'a hosted model on the free plan', hosted, signIn('free', 1e6)],
    ['needs_tokens', 'a hosted model with 100 tokens left', hosted, signIn('starter', 100)],
    ['needs_key', 'a paid model on a paid plan', paid, signIn('ultra', 1e6)],
    ['needs_sign_in', 'a free model on a local profile', free, {}],
    ['needs_sign_in', 'a model that the operator pays for, despite a key', freeImage, WITH_KEY],
  ])('returns %s for %s', (reason, _, model, access) => {
    const availability = getAvailability(model, { ...LOCAL_PROFILE, ...access });
    expect(availability).toEqual({ isAvailable: false, reason });
  });
});

describe('getMemoryFit', () => {
  test.each([
    ['fits', 2.7e9],
    ['tight', 3.7e9],
    ['tooLarge', 3.8e9],
  ])('returns %s for %d bytes of weights on a 6 GB device', (level, fileSize) => {
    expect(getMemoryFit({ fileSize, contextTokens: 0 }, 6e9)?.level).toBe(level);
  });

  test('returns null when the device does not report its memory', () => {
    expect(getMemoryFit(oversized, null)).toBeNull();
  });
});

describe('listPickerItems', () => {
  function listModels(filter: Partial<ModelFilter>, recentModelIds: string[] = []) {
    const models = [local, ollama, hosted, free, paid, video];
    return listPickerItems(
      { models, recentModelIds, access: LOCAL_PROFILE },
      { source: 'all', capabilities: [], query: '', ...filter },
    );
  }

  test.each<[string, Partial<ModelFilter>, Model[]]>([
    ['one source', { source: 'openrouter' }, [free, paid, video]],
    ['one capability', { capabilities: ['video'] }, [video]],
    ['all of two capabilities', { capabilities: ['code', 'vision'] }, [hosted, paid]],
    ['name words in any order and case', { query: ' MAX front ' }, [paid]],
    ['pattern characters as text', { query: '.*' }, []],
  ])('filters by %s', (_, filter, expectedModels) => {
    expect(listModels(filter).map((item) => item.model)).toEqual(expectedModels);
  });

  test('lists selectable recent models first and locked models last', () => {
    const items = listModels({}, [free.id, paid.id, local.id]);

    expect(items.map(({ section, model }) => [section, model])).toEqual([
      ['recent', free],
      ['recent', local],
      ['ready', ollama],
      ['more', hosted],
      ['more', paid],
      ['more', video],
    ]);
  });
});
