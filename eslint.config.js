const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PLATFORM_MODULES = {
  regex: '^(react($|-|/)|expo($|-|/)|@expo|@react-|@shopify/|nativewind|llama\\.rn|zustand$)',
  message: 'This layer is plain TypeScript, so that the CLI can reuse it.',
};

const NATIVE_IO_MODULES = {
  regex: `^(${[
    'expo/fetch',
    'expo-(clipboard|constants|crypto|device|document-picker|file-system|haptics|image-manipulator)',
    'expo-(image-picker|keep-awake|localization|pdf-text-extract|print|secure-store|sharing)',
    'expo-(speech|speech-recognition|sqlite)',
    'llama\\.rn',
    'react-native-(background-actions|blob-util|mmkv)',
    '@react-native-community/netinfo',
  ].join('|')})($|/)`,
  message: 'Only src/adapters/native imports a native module that does I/O.',
};

const NODE_MODULES = { regex: '^node:', message: 'The phone has no Node modules.' };

function forbidLayers(...layers) {
  return {
    regex: `^(@/|(\\.\\./)+|\\./src/)(${layers.join('|')})($|/)`,
    message: 'Imports point one way; see docs/architecture.md.',
  };
}

const OUTSIDE_PRODUCTION = {
  regex: '^(\\./|(\\.\\./)+)(dev|server|e2e|bench|__tests__)/',
  message: 'Production code imports neither dev tooling nor the server.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [OUTSIDE_PRODUCTION, ...patterns] }] },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'theme'];
const PHONE_RULES = [NODE_MODULES, NATIVE_IO_MODULES, forbidLayers('adapters/native')];
const PLAIN_RULES = [...PHONE_RULES, PLATFORM_MODULES];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '**/ios/',
    '**/android/',
    'dev/.data/',
    'src/api/schema.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript checks these, without parsing every dependency a second time.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-namespace': 'error',
    },
  },
  {
    files: ['index.tsx', '{src,cli,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  // Playwright's `use` callback is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['index.tsx', 'cli/**']),
  restrictImports(['src/**'], ...PHONE_RULES),
  restrictImports(['src/screens/**'], ...PHONE_RULES, forbidLayers('db')),
  restrictImports(
    ['src/{components,hooks,theme}/**'],
    ...PHONE_RULES,
    forbidLayers('screens', 'db'),
  ),
  restrictImports(['src/services/**'], ...PLAIN_RULES, forbidLayers(...UI_LAYERS)),
  restrictImports(
    ['src/{store,db,api,adapters,i18n}/**'],
    ...PLAIN_RULES,
    forbidLayers(...UI_LAYERS, 'services'),
  ),
  restrictImports(
    ['src/types/**'],
    ...PLAIN_RULES,
    forbidLayers(...UI_LAYERS, 'services', 'store', 'db', 'adapters'),
  ),
  restrictImports(
    ['src/adapters/native/**'],
    NODE_MODULES,
    forbidLayers('screens', 'services', 'store', 'db'),
  ),
]);
