const { createHash } = require('node:crypto');

const esbuild = require('esbuild');

// Tests without React need no Babel plugin, and esbuild is much faster.
const OPTIONS = {
  format: 'cjs',
  jsx: 'automatic',
  target: 'node20',
  sourcemap: 'inline',
  supported: { 'dynamic-import': false },
};

module.exports = {
  getCacheKey: (source, filePath) =>
    createHash('sha256')
      .update(JSON.stringify([esbuild.version, OPTIONS, filePath, source]))
      .digest('hex'),
  process: (source, filePath) =>
    esbuild.transformSync(source, {
      ...OPTIONS,
      loader: filePath.endsWith('.ts') ? 'ts' : 'jsx',
      sourcefile: filePath,
    }),
};
