import type { Availability, Capability, Model, ModelSource } from '@/types/model';

import { getAvailability, isSelectable } from './getAvailability';
import type { CatalogState } from './ModelCatalog';

export interface ModelFilter {
  source: ModelSource | 'all';
  /** A model must have all of them. */
  capabilities: Capability[];
  isFreeOnly?: boolean;
  query: string;
}

/** A chip of the picker that can be set before it opens. */
export type FilterChip = Capability | 'free';

export type PickerSection = 'recent' | 'ready' | 'more';

export interface PickerItem {
  section: PickerSection;
  model: Model;
  availability: Availability;
}

function createMatcher(filter: ModelFilter): (model: Model) => boolean {
  const { source, capabilities, isFreeOnly, query } = filter;
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  return (model) =>
    (source === 'all' || model.source === source) &&
    (!isFreeOnly || model.access === 'free') &&
    capabilities.every((capability) => model.capabilities.includes(capability)) &&
    words.every((word) => model.name.toLowerCase().includes(word));
}

/** Lists the matching models: recent ones, then the other selectable ones, then the rest. */
export function listPickerItems(
  { models, recentModelIds, access }: Pick<CatalogState, 'models' | 'recentModelIds' | 'access'>,
  filter: ModelFilter,
): PickerItem[] {
  const sections: Record<PickerSection, PickerItem[]> = { recent: [], ready: [], more: [] };
  for (const model of models.filter(createMatcher(filter))) {
    const availability = getAvailability(model, access);
    const selectableSection = recentModelIds.includes(model.id) ? 'recent' : 'ready';
    const section = isSelectable(availability) ? selectableSection : 'more';
    sections[section].push({ section, model, availability });
  }
  const getRank = (item: PickerItem) => recentModelIds.indexOf(item.model.id);
  sections.recent.sort((left, right) => getRank(left) - getRank(right));
  return [...sections.recent, ...sections.ready, ...sections.more];
}
