/** Returns `previous` if it equals `next`, so that memoised components do not render again. */
export function reuseIfEqual<T>(previous: T | undefined, next: T): T {
  return previous !== undefined && JSON.stringify(previous) === JSON.stringify(next)
    ? previous
    : next;
}

/** Returns `nextRows` with every unchanged row replaced by its previous object. */
export function reuseUnchanged<Row extends { id: string }>(
  previousRows: Row[],
  nextRows: Row[],
): Row[] {
  const previousById = new Map(previousRows.map((row) => [row.id, row]));
  return nextRows.map((row) => reuseIfEqual(previousById.get(row.id), row));
}
