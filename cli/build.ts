import path from 'node:path';

import { buildSync } from 'esbuild';

// Usage: tsx cli/build.ts [outputPath]
const outputPath = process.argv[2] ?? path.join(__dirname, 'dist', 'satchel.cjs');

buildSync({
  entryPoints: [path.join(__dirname, 'main.ts')],
  outfile: outputPath,
  bundle: true,
  minify: true,
  platform: 'node',
  target: 'node20.19',
  format: 'cjs',
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'info',
});
