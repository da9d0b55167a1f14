import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageLock from '../../package-lock.json';
import { BUILD_TIMEOUT_MS, runExpo } from './runExpo';

const outputDirectory = fs.mkdtempSync(path.join(tmpdir(), 'satchel-export-'));

const HERMES_COMPILER_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
/** The Hermes compiler has no build for Linux on Arm. */
const testWithHermes =
  process.platform === 'darwin' || (process.platform === 'linux' && process.arch === 'x64')
    ? test
    : test.skip;

function listBundleFiles(platform: string, extension: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

/** Returns the bundle's source files, relative to the project root. */
function listSources(platform: string): string[] {
  return listBundleFiles(platform, '.map')
    .flatMap((filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8')).sources)
    .map((source: string) => source.replace(/^\//, ''));
}

beforeAll(async () => {
  const args = ['export', '--platform=android', '--platform=ios', '--source-maps', '--no-bytecode'];
  await runExpo([...args, '--output-dir', outputDirectory], path.join(__dirname, '../..'));
}, BUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  // Expo's own bytecode step optimises, which takes minutes and accepts the same syntax.
  testWithHermes(
    'compiles to Hermes bytecode',
    () => {
      const outputPath = path.join(outputDirectory, `${platform}.hbc`);
      const args = [
        '-emit-binary',
        '-O0',
        '-w',
        '-out',
        outputPath,
        ...listBundleFiles(platform, '.js'),
      ];

      const { status, stderr } = spawnSync(HERMES_COMPILER_PATH, args, { encoding: 'utf8' });

      expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
    },
    BUILD_TIMEOUT_MS,
  );

  test('contains the native adapters', () => {
    expect(listSources(platform)).toContain('src/adapters/native/createNativeAdapters.ts');
  });

  test('contains no dev tooling, test, CLI or server file', () => {
    const pattern = /^(dev|__tests__|e2e|bench|cli|server)\//;

    expect(listSources(platform).filter((source) => pattern.test(source))).toEqual([]);
  });

  test('contains no development dependency', () => {
    const prefixes = Object.entries(packageLock.packages)
      .filter(([, entry]) => 'dev' in entry)
      .map(([packagePath]) => `${packagePath}/`);

    const sources = listSources(platform);

    expect(prefixes).not.toHaveLength(0);
    expect(prefixes.filter((prefix) => sources.some((item) => item.startsWith(prefix)))).toEqual(
      [],
    );
  });

  test('contains only the ExcelJS build that does not replace the global Promise', () => {
    expect(listSources(platform).filter((source) => source.includes('/exceljs/'))).toEqual([
      'node_modules/exceljs/dist/exceljs.bare.min.js',
    ]);
  });
});
