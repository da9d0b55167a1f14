const fs = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest').default;

const esbuildTransformer = require('./esbuildTransformer');

/** Files that need no Babel plugin: the layers without React, and large libraries without Flow types. */
const PLAIN_FILE_PATTERNS = [
  /^src\/(api|db|i18n|services|store|types)\//,
  /^node_modules\/(react-native-reanimated|@react-navigation|@shopify|@exodus|remend)\//,
];

function createBabelTransformer(platform) {
  return babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
    plugins: ['@babel/plugin-transform-dynamic-import'],
  });
}

/** Jest's cache is per project. This one lets the iOS and Android projects compile a file once. */
function readThroughCache(cacheFilePath, transformFile) {
  if (fs.existsSync(cacheFilePath)) return JSON.parse(fs.readFileSync(cacheFilePath, 'utf8'));
  const result = transformFile();
  const temporaryPath = `${cacheFilePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(cacheFilePath), { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cacheFilePath);
  return result;
}

/** Compiles as Metro does, with the React Compiler, at a fraction of babel-jest's cost on a cold cache. */
exports.createTransformer = ({ platform }) => {
  const platformTransformer = createBabelTransformer(platform);
  const commonTransformer = createBabelTransformer('ios');

  function selectTransformer(source, filePath, { config }) {
    // Outside production, `process.env.EXPO_OS` is the only value that Babel inlines per platform.
    if (source.includes('EXPO_OS')) return platformTransformer;
    const relativePath = path.relative(config.rootDir, filePath);
    const isPlain = PLAIN_FILE_PATTERNS.some((pattern) => pattern.test(relativePath));
    return isPlain ? esbuildTransformer : commonTransformer;
  }

  function getCacheKey(source, filePath, options) {
    const transformer = selectTransformer(source, filePath, options);
    return transformer.getCacheKey(source, filePath, { ...options, configString: '' });
  }

  return {
    getCacheKey,
    process(source, filePath, options) {
      const cacheKey = getCacheKey(source, filePath, options);
      return readThroughCache(path.join(options.config.cacheDirectory, 'phone', cacheKey), () =>
        selectTransformer(source, filePath, options).process(source, filePath, options),
      );
    },
  };
};
