import { listPickerItems, type ModelFilter } from '@/services/models/listPickerItems';
import type { Model } from '@/types/model';

import {
  FREE_MODEL,
  HOSTED_MODEL,
  LOCAL_MODEL,
  LOCAL_PROFILE,
  OLLAMA_MODEL,
  PAID_MODEL,
  VIDEO_MODEL,
} from './support/catalogModels';

function listModels(filter: Partial<ModelFilter>, recentModelIds: string[] = []) {
  const models = [LOCAL_MODEL, OLLAMA_MODEL, HOSTED_MODEL, FREE_MODEL, PAID_MODEL, VIDEO_MODEL];
  return listPickerItems(
    { models, recentModelIds, access: LOCAL_PROFILE },
    { source: 'all', capabilities: [], query: '', ...filter },
  );
}

test.each<[string, Partial<ModelFilter>, Model[]]>([
  ['one source', { source: 'openrouter' }, [FREE_MODEL, PAID_MODEL, VIDEO_MODEL]],
  ['one capability', { capabilities: ['video'] }, [VIDEO_MODEL]],
  ['all of two capabilities', { capabilities: ['code', 'vision'] }, [HOSTED_MODEL, PAID_MODEL]],
  ['name words in any order and case', { query: ' MAX front ' }, [PAID_MODEL]],
  ['pattern characters as text', { query: '.*' }, []],
])('filters by %s', (_, filter, expectedModels) => {
  expect(listModels(filter).map((item) => item.model)).toEqual(expectedModels);
});

test('lists selectable recent models first and unavailable models last', () => {
  const items = listModels({}, [FREE_MODEL.id, PAID_MODEL.id, LOCAL_MODEL.id]);

  expect(items.map(({ section, model }) => [section, model])).toEqual([
    ['recent', FREE_MODEL],
    ['recent', LOCAL_MODEL],
    ['ready', OLLAMA_MODEL],
    ['more', HOSTED_MODEL],
    ['more', PAID_MODEL],
    ['more', VIDEO_MODEL],
  ]);
});
