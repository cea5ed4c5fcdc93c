const INITIAL_CAPACITY = 16 * 1024;

/** A growable, reusable buffer. Appending to it allocates nothing, unlike joining strings. */
export class ByteBuffer {
  private bytes = new Uint8Array(INITIAL_CAPACITY);
  private length = 0;

  appendBytes(bytes: Uint8Array): void {
    const offset = this.reserveBytes(bytes.length);
    this.bytes.set(bytes, offset);
  }

  /** Appends one byte a character. `text` must have no character code above 255. */
  appendLatin1(text: string): void {
    const offset = this.reserveBytes(text.length);
    for (let index = 0; index < text.length; index++) {
      this.bytes[offset + index] = text.charCodeAt(index);
    }
  }

  /** Empties the buffer and returns a view of its content, valid until the next append. */
  takeBytes(): Uint8Array {
    const content = this.bytes.subarray(0, this.length);
    this.length = 0;
    return content;
  }

  /** Returns the offset of `byteCount` new bytes. */
  private reserveBytes(byteCount: number): number {
    const offset = this.length;
    this.length += byteCount;
    if (this.length > this.bytes.length) {
      const resized = new Uint8Array(this.length * 2);
      resized.set(this.bytes);
      this.bytes = resized;
    }
    return offset;
  }
}
