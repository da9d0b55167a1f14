import type { SharedFile, Sharing } from '@/adapters/Sharing';

function downloadBlob(blob: Blob, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = fileName;
  anchor.click();
}

async function readFile({ uri, mimeType }: SharedFile): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return new Blob([await response.blob()], { type: mimeType });
}

async function shareFile(file: SharedFile): Promise<void> {
  downloadBlob(await readFile(file), file.fileName);
}

/** Sharing downloads the content. Viewing opens a PDF in a new tab and downloads any other file. */
export function createBrowserSharing(): Sharing {
  return {
    shareFile,
    shareText: async (text) => downloadBlob(new Blob([text]), 'shared.txt'),
    async viewFile(file) {
      if (file.mimeType !== 'application/pdf') return shareFile(file);
      window.open(URL.createObjectURL(await readFile(file)));
    },
  };
}
