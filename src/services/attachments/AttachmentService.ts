import type { Attachment, DocumentAttachment, ImageAttachment } from '@/types/attachment';
import type { PromptImage } from '@/types/reply';

/** The pickers resolve to null when the user cancels, and throw a SatchelError that names the cause. */
export interface AttachmentService {
  /** Stores a downscaled JPEG without metadata under `attachments/`. */
  pickImage(): Promise<ImageAttachment | null>;
  /**
   * Extracts the complete text of a document. `onReadStart` is called once a file is chosen, so that
   * the caller can show progress. The prompt builder checks the text against the model's context.
   */
  pickDocument(onReadStart?: (fileName: string) => void): Promise<DocumentAttachment | null>;
  /** Deletes the stored file of an attachment that was not sent. */
  discardAttachment(attachment: Attachment): Promise<void>;
  readPromptImage(attachment: ImageAttachment): Promise<PromptImage>;
}
