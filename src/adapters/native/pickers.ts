import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickedFile, Pickers } from '../Pickers';

const JPEG_QUALITY = 0.85;

async function pickFile(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  // On Android the picker's copy of a model would take minutes; `importFile` reads the content URI.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory });
  const asset = assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, fileName: asset.name, bytes: asset.size ?? new File(asset.uri).size };
}

/** Decoding and encoding converts HEIC, applies the orientation and drops all metadata. */
async function encodeJpeg(sourceUri: string, maxDimension: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > maxDimension) {
      context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
    }
    const image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    context.release();
  }
}

/** The system photo picker runs outside the app, so it needs no photo library permission. */
async function pickImage(maxDimension: number): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  const asset = assets?.[0];
  if (!asset) return null;
  const jpeg = new File(await encodeJpeg(asset.uri, maxDimension));
  return { uri: jpeg.uri, fileName: asset.fileName ?? jpeg.name, bytes: jpeg.size };
}

export function createNativePickers(): Pickers {
  return { pickFile, pickImage };
}
