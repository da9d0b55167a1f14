import { SatchelError } from '@/types/SatchelError';

const MAX_CELL_COUNT = 200_000;
export const MAX_SLIDE_COUNT = 200;
const MAX_CONTENT_BYTES = 5_000_000;
export const MAX_MEDIA_BYTES = 200_000_000;

export function assertCellCount(cellCount: number): void {
  if (cellCount <= MAX_CELL_COUNT) return;
  throw new SatchelError(
    'file_too_many_cells',
    `cellCount ${cellCount} exceeds MAX_CELL_COUNT ${MAX_CELL_COUNT}`,
    { params: { cellCount, maxCellCount: MAX_CELL_COUNT } },
  );
}

export function assertSlideCount(slideCount: number): void {
  if (slideCount <= MAX_SLIDE_COUNT) return;
  throw new SatchelError(
    'file_too_many_slides',
    `slideCount ${slideCount} exceeds MAX_SLIDE_COUNT ${MAX_SLIDE_COUNT}`,
    { params: { slideCount, maxSlideCount: MAX_SLIDE_COUNT } },
  );
}

export function assertContentSize(content: string): void {
  const contentBytes = new TextEncoder().encode(content).length;
  if (contentBytes <= MAX_CONTENT_BYTES) return;
  throw new SatchelError(
    'file_content_too_large',
    `contentBytes ${contentBytes} exceeds MAX_CONTENT_BYTES ${MAX_CONTENT_BYTES}`,
    { params: { maxBytes: MAX_CONTENT_BYTES } },
  );
}

export function assertMediaSize(mediaBytes: number): void {
  if (mediaBytes <= MAX_MEDIA_BYTES) return;
  throw new SatchelError(
    'file_media_too_large',
    `mediaBytes ${mediaBytes} exceeds MAX_MEDIA_BYTES ${MAX_MEDIA_BYTES}`,
    { params: { maxBytes: MAX_MEDIA_BYTES } },
  );
}
