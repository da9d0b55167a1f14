const { availableParallelism } = require('node:os');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SUPPORT_DIRECTORY = '<rootDir>/__tests__/support/jest';
/** Packages that ship only ES modules, or that call `import()`. */
const ESM_PACKAGES = ['pptxgenjs', '@exodus/bytes', 'nanoid', '@clack', 'remend'];
/** Packages outside the `expo*` and `react-native*` patterns that ship untranspiled sources. */
const REACT_NATIVE_PACKAGES = ['@shopify/flash-list', 'nativewind', 'llama.rn'];

const sharedOptions = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The package exports only an `import` condition.
    '^remend$': '<rootDir>/node_modules/remend/dist/index.js',
  },
  setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setupCleanup.ts`],
};

function createNodeProject(displayName, directories) {
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/__tests__/@(${directories})/**/*.test.ts`],
    transform: { '\\.m?[jt]s$': `${SUPPORT_DIRECTORY}/esbuildTransformer.js` },
    transformIgnorePatterns: [`/node_modules/(?!.*(${ESM_PACKAGES.join('|')})/)`],
  };
}

function createPhoneProject(platform, { watchPlugins, ...preset }) {
  const transformedPackages = [
    '@?react-native',
    '@?expo',
    '@react-navigation',
    'standard-navigation',
    ...REACT_NATIVE_PACKAGES,
    ...ESM_PACKAGES,
  ];
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    testMatch: ['<rootDir>/__tests__/@(screens|components|hooks|adapters)/**/*.test.ts?(x)'],
    testEnvironment: `${SUPPORT_DIRECTORY}/PhoneEnvironment.js`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [`${SUPPORT_DIRECTORY}/phoneTransformer.js`, { platform }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-mathjax-svg/mathjax/',
    ],
    moduleNameMapper: {
      '\\.css$': `${SUPPORT_DIRECTORY}/emptyModule.js`,
      // Metro reads this entry point's `react-native` field, which Jest ignores.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...sharedOptions.moduleNameMapper,
      ...preset.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setupPhone.ts`, ...sharedOptions.setupFilesAfterEnv],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core free, which on two cores runs everything in one process.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createNodeProject('node', 'services|db|api|cli|i18n|store|types|dev|faults'),
    createNodeProject('interop', 'interop'),
    createNodeProject('phone-build', 'phoneBuild'),
    createPhoneProject('ios', getIOSPreset()),
    createPhoneProject('android', getAndroidPreset()),
  ],
};
