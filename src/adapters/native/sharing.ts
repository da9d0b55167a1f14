import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { SharedFile, Sharing } from '../Sharing';
import { toAbsolutePath } from './fileSystem';

/** The codes with which Android and iOS report that no viewer handles a file. */
const NO_VIEWER_CODES = ['ENOAPP', 'EINVAL'];

function isNoViewerError(error: unknown): boolean {
  return NO_VIEWER_CODES.includes((error as { code?: string }).code ?? '');
}

async function openViewer(uri: string, mimeType: string): Promise<void> {
  const path = toAbsolutePath(uri);
  if (Platform.OS === 'ios') await BlobUtil.ios.openDocument(path);
  else await BlobUtil.android.actionViewIntent(path, mimeType);
}

export function createNativeSharing(): Sharing {
  // A receiving app may read a copy after the share sheet has closed, so copies last until the next launch.
  const copiesDirectory = new Directory(Paths.cache, 'shared');
  if (copiesDirectory.exists) copiesDirectory.delete();

  /** Stored files are named by id, and other apps show the name on disk. */
  async function createNamedCopy({ uri, fileName }: SharedFile): Promise<string> {
    const directory = new Directory(copiesDirectory, randomUUID());
    directory.create({ intermediates: true });
    const copy = new File(directory, fileName.replaceAll('/', '_'));
    await new File(uri).copy(copy);
    return copy.uri;
  }

  return {
    shareFile: async (file) => shareAsync(await createNamedCopy(file), { mimeType: file.mimeType }),
    shareText: async (text) => void (await Share.share({ message: text })),
    async viewFile(file) {
      const uri = await createNamedCopy(file);
      try {
        await openViewer(uri, file.mimeType);
      } catch (error) {
        if (!isNoViewerError(error)) throw error;
        await shareAsync(uri, { mimeType: file.mimeType });
      }
    },
  };
}
