export interface SharedFile {
  uri: string;
  /** The name that the receiving app sees. */
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the file in the system viewer, or in the share sheet if no app can view it. */
  viewFile(file: SharedFile): Promise<void>;
}
