export interface PickedFile {
  uri: string;
  fileName: string;
  bytes: number;
}

/** Each picker resolves to null when the user cancels. */
export interface Pickers {
  pickFile(mimeTypes?: string[]): Promise<PickedFile | null>;
  /** Returns a JPEG without metadata whose longer side is at most `maxDimension` pixels. */
  pickImage(maxDimension: number): Promise<PickedFile | null>;
}
