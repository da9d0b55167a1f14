import { createAttachmentService } from '@/services/attachments/createAttachmentService';

import { createTestAdapters } from '../../support/createTestAdapters';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

async function attachImage(fileName = 'IMG_0001.HEIC') {
  const adapters = createTestAdapters();
  const service = createAttachmentService({ adapters });
  adapters.pickers.queueFile(fileName, JPEG_BYTES);
  const attachment = await service.pickImage();
  if (!attachment) throw new Error('pickImage returned null');
  return { adapters, service, attachment };
}

test('names a converted image as a JPEG', async () => {
  const { attachment } = await attachImage('IMG_0001.HEIC');

  expect(attachment).toMatchObject({ fileName: 'IMG_0001.jpg', mimeType: 'image/jpeg', bytes: 4 });
});

test('derives the stored path from the id, not from the file name', async () => {
  const { attachment } = await attachImage('../../photo.png');

  expect(attachment.localPath).toBe(`attachments/${attachment.id}.jpg`);
});

test('reads the stored image as base64 for a prompt', async () => {
  const { service, attachment } = await attachImage();

  expect(await service.readPromptImage(attachment)).toEqual({
    mimeType: 'image/jpeg',
    base64: '/9j/2Q==',
  });
});

test('deletes the file of a discarded image', async () => {
  const { adapters, service, attachment } = await attachImage();

  await service.discardAttachment(attachment);

  expect(await adapters.files.listDirectory('attachments')).toEqual([]);
});

test('reports an image whose file is missing', async () => {
  const { adapters, service, attachment } = await attachImage();
  await adapters.files.deletePath(attachment.localPath);

  await expect(service.readPromptImage(attachment)).rejects.toMatchObject({
    code: 'attachment_image_missing',
  });
});

test('reports an image that the picker cannot decode', async () => {
  const adapters = createTestAdapters();
  adapters.pickers.pickImage = () => Promise.reject(new Error('Invalid image data'));

  await expect(createAttachmentService({ adapters }).pickImage()).rejects.toMatchObject({
    code: 'attachment_image_unreadable',
  });
});
