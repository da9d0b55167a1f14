import { File } from 'expo-file-system';
import { extractText, isPasswordProtected } from 'expo-pdf-text-extract';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { FileSystem } from '../FileSystem';
import type { PageSize, Pdf } from '../Pdf';

async function printHtml(html: string, { width, height, margin }: PageSize): Promise<Uint8Array> {
  // `margins` applies on iOS only; Android reads the CSS rule.
  const pageStyle = Platform.OS === 'android' ? `<style>@page { margin: ${margin}pt }</style>` : '';
  const { uri } = await printToFileAsync({
    html: html + pageStyle,
    width: Math.round(width),
    height: Math.round(height),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Otherwise Android scales the document's text by the system font size.
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export function createNativePdf(files: Pick<FileSystem, 'getUri'>): Pdf {
  return {
    printHtml,
    async extractText(path) {
      const uri = files.getUri(path);
      return (await isPasswordProtected(uri)) ? null : extractText(uri);
    },
  };
}
