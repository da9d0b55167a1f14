export type SectionedRow<Section, Item> =
  | { type: 'section'; section: Section }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens sorted items into the rows of a virtualised list, with a label row before each section. */
export function groupIntoSections<Section, Item>(
  items: readonly Item[],
  getSection: (item: Item) => Section,
): SectionedRow<Section, Item>[] {
  const sections = items.map(getSection);
  return items.flatMap((item, index): SectionedRow<Section, Item>[] => {
    const section = getSection(item);
    const isFirst = section !== sections[index - 1];
    const row = { type: 'item', item, isFirst, isLast: section !== sections[index + 1] } as const;
    return isFirst ? [{ type: 'section', section }, row] : [row];
  });
}
