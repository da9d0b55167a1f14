/**
 * Splits items, in order, into pages of at most `pageHeight`, with the height spread evenly so that
 * the last page is not left with one item. An item taller than a page gets a page of its own.
 */
export function splitIntoPages<Item>(
  items: Item[],
  measureItem: (item: Item) => number,
  pageHeight: number,
): Item[][] {
  const heights = items.map(measureItem);

  function fillPages(targetHeight: number): Item[][] {
    const pages: Item[][] = [];
    let usedHeight = Infinity;
    for (const [index, item] of items.entries()) {
      const height = heights[index] ?? 0;
      if (usedHeight >= targetHeight || usedHeight + height > pageHeight) {
        pages.push([]);
        usedHeight = 0;
      }
      pages.at(-1)?.push(item);
      usedHeight += height;
    }
    return pages;
  }

  const fullPages = fillPages(pageHeight);
  const evenPages = fillPages(heights.reduce((sum, height) => sum + height, 0) / fullPages.length);
  return evenPages.length === fullPages.length ? evenPages : fullPages;
}
