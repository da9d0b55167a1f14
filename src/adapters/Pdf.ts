/** In points, 72 to the inch. */
export interface PageSize {
  width: number;
  height: number;
  margin: number;
}

export interface Pdf {
  printHtml(html: string, pageSize: PageSize): Promise<Uint8Array>;
  /** Returns the text layer of the PDF at a path in the data directory, or null if it needs a password. */
  extractText(path: string): Promise<string | null>;
}
