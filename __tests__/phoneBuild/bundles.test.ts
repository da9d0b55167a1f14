import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageLock from '../../package-lock.json';
import { BUILD_TIMEOUT_MS, runExpo } from './runExpo';

const outputDirectory = fs.mkdtempSync(path.join(tmpdir(), 'satchel-export-'));

/** Returns the bundle's source files, relative to the project root. */
function listSources(platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')).sources)
    .map((source: string) => source.replace(/^\//, ''));
}

beforeAll(async () => {
  const args = ['export', '--platform=android', '--platform=ios', '--source-maps'];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  await runExpo([...args, '--output-dir', outputDirectory], path.join(__dirname, '../..'));
}, BUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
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
