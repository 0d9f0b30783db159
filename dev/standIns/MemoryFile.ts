/** The contents of one file. The buffer grows geometrically, so appends take amortized constant time. */
export class MemoryFile {
  private buffer = new Uint8Array(0);
  size = 0;

  /** Returns a view that the next write may change or invalidate. */
  getView(offset = 0, length = this.size): Uint8Array {
    return this.buffer.subarray(offset, Math.min(offset + length, this.size));
  }

  write(offset: number, bytes: Uint8Array): void {
    const end = offset + bytes.length;
    if (end > this.buffer.length) {
      const buffer = new Uint8Array(Math.max(end, this.buffer.length * 2));
      buffer.set(this.getView());
      this.buffer = buffer;
    }
    this.buffer.set(bytes, offset);
    this.size = Math.max(this.size, end);
  }

  truncate(size: number): void {
    this.buffer.fill(0, size, this.size);
    this.size = Math.min(this.size, size);
  }
}
