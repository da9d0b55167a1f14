/**
 * Replaces the RPC stubs among an object's properties with ordinary async functions. A stub returns
 * a callable proxy instead of a Promise, which callers of an adapter do not expect.
 */
export function bindRemote<T extends object>(remote: T): T {
  const entries = Object.entries(remote).map(([name, value]) => [
    name,
    typeof value === 'function' ? async (...args: unknown[]) => await value(...args) : value,
  ]);
  return Object.fromEntries(entries);
}
