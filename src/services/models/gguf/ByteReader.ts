/** Thrown by a read that ends at `endOffset`, past the available bytes. */
export class EndOfBytesError extends Error {
  readonly endOffset: number;

  constructor(endOffset: number, byteCount: number) {
    super(`endOffset ${endOffset} exceeds byteCount ${byteCount}`);
    this.endOffset = endOffset;
  }
}

/** A bounds-checked cursor over little-endian data. */
export class ByteReader {
  offset = 0;
  readonly view: DataView;
  private readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  /** Moves past `byteCount` bytes and returns the offset of the first. */
  consumeBytes(byteCount: number): number {
    const startOffset = this.offset;
    const endOffset = startOffset + byteCount;
    if (endOffset > this.bytes.length) throw new EndOfBytesError(endOffset, this.bytes.length);
    this.offset = endOffset;
    return startOffset;
  }

  readUint32(): number {
    return this.view.getUint32(this.consumeBytes(4), true);
  }

  /** Values above 2^53 lose precision, but stay larger than any file. */
  readUint64(): number {
    return this.readUint32() + this.readUint32() * 2 ** 32;
  }

  /** Reads UTF-8 text that follows its 64-bit byte count. */
  readString(): string {
    const startOffset = this.consumeBytes(this.readUint64());
    return new TextDecoder().decode(this.bytes.subarray(startOffset, this.offset));
  }
}
