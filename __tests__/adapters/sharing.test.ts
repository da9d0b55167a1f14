import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createNativeSharing } from '@/adapters/native/sharing';
import type { SharedFile } from '@/adapters/Sharing';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  android: { actionViewIntent: jest.fn() },
  ios: { openDocument: jest.fn() },
}));

const openViewer: jest.Mock = jest.mocked(
  Platform.OS === 'ios' ? BlobUtil.ios.openDocument : BlobUtil.android.actionViewIntent,
) as jest.Mock;

function createStoredFile(fileName: string): SharedFile {
  const file = new File(Paths.document, 'artifact-id');
  file.write('content');
  return { uri: file.uri, fileName, mimeType: 'application/pdf' };
}

afterEach(() => jest.resetAllMocks());

test.each([
  ['Q1 #2.pdf', 'Q1%20%232.pdf'],
  ['../../invoice.pdf', '.._.._invoice.pdf'],
])('shares a copy that is named after %s', async (fileName, expectedName) => {
  await createNativeSharing().shareFile(createStoredFile(fileName));

  expect(shareAsync).toHaveBeenCalledWith(`file:///mock/cache/shared/uuid/${expectedName}`, {
    mimeType: 'application/pdf',
  });
});

test('deletes the copies of the previous launch', async () => {
  await createNativeSharing().shareFile(createStoredFile('a.pdf'));

  createNativeSharing();

  expect(new File(Paths.cache, 'shared/uuid/a.pdf').exists).toBe(false);
});

test('passes a decoded absolute path to the system viewer', async () => {
  await createNativeSharing().viewFile(createStoredFile('a b.pdf'));

  expect(openViewer.mock.calls[0][0]).toBe('/mock/cache/shared/uuid/a b.pdf');
});

test('opens the share sheet when no app can view the file', async () => {
  openViewer.mockRejectedValue({ code: Platform.select({ ios: 'EINVAL', default: 'ENOAPP' }) });

  await createNativeSharing().viewFile(createStoredFile('a.pdf'));

  expect(shareAsync).toHaveBeenCalledTimes(1);
});
