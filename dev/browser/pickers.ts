import type { PickedFile, Pickers } from '@/adapters/Pickers';

import { DEVICE_LAYOUT } from '../deviceLayout';

function chooseFile(mimeTypes: string[]): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.filter((mimeType) => mimeType !== '*/*').join(',');
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function encodeJpeg(file: File, maxDimension: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

/** Picks with the browser's file dialog and uploads the file to the device host. */
export function createBrowserPickers(deviceUrl: string): Pickers {
  async function uploadFile(fileName: string, body: Blob): Promise<PickedFile> {
    const url = `${deviceUrl}/${DEVICE_LAYOUT.pickedDirectory}`;
    const response = await fetch(url, { method: 'POST', body });
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
    return { uri: await response.text(), fileName, bytes: body.size };
  }

  return {
    async pickFile(mimeTypes = []) {
      const file = await chooseFile(mimeTypes);
      return file && uploadFile(file.name, file);
    },
    async pickImage(maxDimension) {
      const file = await chooseFile(['image/*']);
      return file && uploadFile(file.name, await encodeJpeg(file, maxDimension));
    },
  };
}
