import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

import { MODELS_DIRECTORY } from '@/services/models/modelRecords';

import packageJson from '../../package.json';
import { BUILD_TIMEOUT_MS, runExpo } from './runExpo';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES_PATH = 'android/app/src/main/res';

const projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'satchel-prebuild-'));

function readText(relativePath: string): string {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function parseElements(relativePath: string, tagName: string) {
  const document = parseDocument(readText(relativePath), { xmlMode: true });
  return DomUtils.getElementsByTagName(tagName, document);
}

function readAttributes(relativePath: string, tagName: string): Record<string, string>[] {
  return parseElements(relativePath, tagName).map((element) => element.attribs);
}

/** Returns the text of each value in Info.plist by its key, at any depth. A boolean is its tag name. */
function readInfoPlist(): Record<string, string> {
  const entries = parseElements('ios/Satchel/Info.plist', 'key').map((key) => {
    const value = DomUtils.nextElementSibling(key);
    return [DomUtils.textContent(key), value && (DomUtils.textContent(value) || value.name)];
  });
  return Object.fromEntries(entries);
}

function listUsageDescriptionKeys(text: string): string[] {
  return [...new Set(text.match(/NS\w+UsageDescription/g))].sort();
}

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), `${projectDirectory}/node_modules`);
  await runExpo(['prebuild', '--no-install'], projectDirectory);
}, BUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test("requests only the permissions in use once the libraries' manifests are merged", () => {
    const libraryManifestPaths = Object.keys(packageJson.dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => fs.existsSync(path.join(projectDirectory, manifestPath)));
    const permissions = [...libraryManifestPaths, MANIFEST_PATH].flatMap((manifestPath) =>
      readAttributes(manifestPath, 'uses-permission'),
    );

    // The app's manifest comes last, so its `tools:node` takes precedence.
    const mergeRules = new Map(
      permissions.map((item) => [item['android:name'], item['tools:node']]),
    );
    const names = [...mergeRules].filter(([, rule]) => rule !== 'remove').map(([name]) => name);

    expect(names.map((name) => name?.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('allows cleartext HTTP in a release build', () => {
    const [application] = readAttributes(MANIFEST_PATH, 'application');

    expect(application?.['android:usesCleartextTraffic']).toBe('true');
  });

  test('declares one foreground service, of type dataSync', () => {
    const services = readAttributes(MANIFEST_PATH, 'service');

    expect(services.map((service) => service['android:foregroundServiceType'])).toEqual([
      'dataSync',
    ]);
  });

  test.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    'excludes model files through %s',
    (attributeName) => {
      const resourceName = readAttributes(MANIFEST_PATH, 'application')[0]?.[attributeName];

      const exclusions = readAttributes(
        `${RESOURCES_PATH}/${resourceName?.slice(1)}.xml`,
        'exclude',
      );

      expect(exclusions).toContainEqual({ domain: 'file', path: MODELS_DIRECTORY });
    },
  );

  test('handles satchel:// links', () => {
    expect(readAttributes(MANIFEST_PATH, 'data')).toContainEqual({ 'android:scheme': 'satchel' });
  });

  test('rotates without recreating the activity', () => {
    expect(readAttributes(MANIFEST_PATH, 'activity')[0]).toMatchObject({
      'android:screenOrientation': 'unspecified',
      'android:configChanges': expect.stringContaining('orientation|screenSize'),
    });
  });

  test('draws edge to edge', () => {
    expect(readText('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
  });

  test.each([
    'drawable/ic_notification.xml',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  ])('has the resource %s', (resourcePath) => {
    expect(fs.existsSync(path.join(projectDirectory, RESOURCES_PATH, resourcePath))).toBe(true);
  });
});

describe('iOS', () => {
  test.each([
    'ios/Satchel/Info.plist',
    'ios/Satchel/Supporting/fr.lproj/InfoPlist.strings',
    'ios/Satchel/Supporting/es.lproj/InfoPlist.strings',
  ])('describes exactly the permissions in use in %s', (relativePath) => {
    expect(listUsageDescriptionKeys(readText(relativePath))).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  test("has no library's default permission text", () => {
    expect(readText('ios/Satchel/Info.plist')).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('allows cleartext HTTP on the local network only', () => {
    expect(readInfoPlist()).toMatchObject({
      NSAllowsArbitraryLoads: 'false',
      NSAllowsLocalNetworking: 'true',
    });
  });

  test('declares no background mode', () => {
    expect(readInfoPlist()).not.toHaveProperty('UIBackgroundModes');
  });

  test('handles satchel:// links', () => {
    expect(readInfoPlist().CFBundleURLSchemes?.split(/\s+/)).toContain('satchel');
  });

  test('targets iPhone and iPad', () => {
    expect(readText('ios/Satchel.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  test('raises the memory limit for local models', () => {
    expect(readText('ios/Satchel/Satchel.entitlements')).toContain('increased-memory-limit');
  });
});
