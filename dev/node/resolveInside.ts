import path from 'node:path';

/** Resolves `targetPath` against `directory`, and throws if the result is outside of it. */
export function resolveInside(directory: string, targetPath: string): string {
  const resolvedPath = path.resolve(directory, targetPath);
  const relativePath = path.relative(directory, resolvedPath);
  if (relativePath.split(path.sep)[0] === '..' || path.isAbsolute(relativePath)) {
    throw new RangeError(`Path ${JSON.stringify(targetPath)} is outside of ${directory}`);
  }
  return resolvedPath;
}
