import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createNativeFileSystem } from '@/adapters/native/fileSystem';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('react-native-blob-util', () => ({
  fs: { hash: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const files = createNativeFileSystem();

function failNextWrite(availableBytes: number): void {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableBytes);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Write failed');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  new Directory(Paths.document).list().forEach((entry) => entry.delete());
});

test('creates missing parent directories for a write', async () => {
  await files.writeBytes('a/b/c', Uint8Array.of(1, 2));

  expect([...(await files.readBytes('a/b/c'))]).toEqual([1, 2]);
});

test('appends to a new file and then to its end', async () => {
  await files.appendBytes('models/part', Uint8Array.of(1));
  await files.appendBytes('models/part', Uint8Array.of(2, 3));

  expect([...(await files.readBytes('models/part'))]).toEqual([1, 2, 3]);
});

test('returns the available bytes of a range that passes the end', async () => {
  await files.writeBytes('a', Uint8Array.of(1, 2, 3));

  expect([...(await files.readBytes('a', { offset: 1, length: 10 }))]).toEqual([2, 3]);
});

test('replaces the destination of a move', async () => {
  await files.writeBytes('new', Uint8Array.of(1));
  await files.writeBytes('old', Uint8Array.of(2, 2));

  await files.movePath('new', 'old');

  expect([await files.getSize('new'), await files.getSize('old')]).toEqual([null, 1]);
});

test.each([
  ['a file', 'a/b/c', ['b']],
  ['a directory tree', 'a/b', []],
  ['a missing path', 'missing', ['b']],
])('deletes %s', async (_, path, expectedNames) => {
  await files.writeBytes('a/b/c', Uint8Array.of(1));

  await files.deletePath(path);

  expect(await files.listDirectory('a')).toEqual(expectedNames);
});

test('lists a missing directory as empty', async () => {
  expect(await files.listDirectory('missing')).toEqual([]);
});

test.each([
  ["deletes the picker's copy in the cache", Paths.cache, false],
  ['keeps a source outside the cache', Paths.document, true],
])('%s after an import', async (_, directory, isSourceKept) => {
  const source = new File(directory, 'picked');
  source.write('abc');

  await files.importFile(source.uri, 'models/a');

  expect([source.exists, await files.getSize('models/a')]).toEqual([isSourceKept, 3]);
});

test('reports a failed write on a full disk as disk_full', async () => {
  failNextWrite(0);

  await expect(files.writeBytes('a', Uint8Array.of(1))).rejects.toMatchObject({
    code: 'disk_full',
  });
});

test('rethrows a failed write when the disk has space', async () => {
  failNextWrite(1_000_000_000);

  await expect(files.writeBytes('a', Uint8Array.of(1))).rejects.toThrow('Write failed');
});

test('passes a decoded absolute path to the native hash', async () => {
  await files.computeSha256('models/a b');

  expect(BlobUtil.fs.hash).toHaveBeenCalledWith('/mock/document/models/a b', 'sha256');
});

test('sets the backup exclusion flag on iOS only', async () => {
  await files.excludeFromBackup('models');

  expect(jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(
    Platform.select({ ios: [['/mock/document/models']], default: [] }),
  );
});
