import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createNativePickers } from '@/adapters/native/pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const pickers = createNativePickers();

function createCacheFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.write('abc');
  return file.uri;
}

function mockPhoto(width: number, height: number) {
  const asset = { uri: 'file:///photo.heic', fileName: 'photo.heic', width, height };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const saveAsync = jest.fn(async () => ({ uri: createCacheFile('encoded.jpg') }));
  const resize = jest.fn();
  const context = { resize, release() {}, renderAsync: async () => ({ width, height, saveAsync }) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize, saveAsync };
}

test.each([
  [4000, 3000, [[{ width: 1000 }]]],
  [3000, 4000, [[{ height: 1000 }]]],
  [800, 600, []],
])('fits a %i × %i photo within 1000 pixels', async (width, height, expectedCalls) => {
  const { resize } = mockPhoto(width, height);

  await pickers.pickImage(1000);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('returns a newly encoded JPEG, not the original with its metadata', async () => {
  const { saveAsync } = mockPhoto(800, 600);

  const image = await pickers.pickImage(1000);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(image?.uri).toBe('file:///mock/cache/encoded.jpg');
});

test('returns null when the photo picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickImage(1000)).toBeNull();
});

test('returns null when the file picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickFile()).toBeNull();
});

test('reads the size of a file whose provider reports none', async () => {
  const uri = createCacheFile('picked');
  const asset = { uri, name: 'notes.txt', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickers.pickFile()).toEqual({ uri, fileName: 'notes.txt', bytes: 3 });
});
