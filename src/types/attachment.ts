export interface ImageAttachment {
  kind: 'image';
  id: string;
  fileName: string;
  mimeType: string;
  /** Relative to the app's data directory. */
  localPath: string;
  bytes: number;
}

/** Only the extracted text of a document is kept. */
export interface DocumentAttachment {
  kind: 'document';
  id: string;
  fileName: string;
  bytes: number;
  text: string;
}

export type Attachment = ImageAttachment | DocumentAttachment;

export const ATTACHMENT_DIRECTORY = 'attachments';
