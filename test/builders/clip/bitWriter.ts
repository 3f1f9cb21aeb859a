/** Writes the most significant bit first, as H.264 and AAC do. */
export class BitWriter {
  private readonly bytes: number[] = [];
  private pendingBits = 0;
  private pendingBitCount = 0;

  /** `bitCount` is at most 24. */
  writeBits(value: number, bitCount: number) {
    this.pendingBits = (this.pendingBits << bitCount) | value;
    this.pendingBitCount += bitCount;
    while (this.pendingBitCount >= 8) {
      this.pendingBitCount -= 8;
      this.bytes.push((this.pendingBits >>> this.pendingBitCount) & 0xff);
    }
    return this;
  }

  /** Unsigned exponential Golomb code. */
  writeUnsigned(value: number) {
    let bitCount = 1;
    while ((value + 1) >> bitCount) bitCount += 1;
    return this.writeBits(0, bitCount - 1).writeBits(value + 1, bitCount);
  }

  /** Signed exponential Golomb code. */
  writeSigned(value: number) {
    return this.writeUnsigned(value > 0 ? 2 * value - 1 : -2 * value);
  }

  alignToByte() {
    return this.writeBits(0, (8 - this.pendingBitCount) % 8);
  }

  /** The writer has to be aligned to a byte. */
  repeatByte(value: number, count: number) {
    for (let index = 0; index < count; index += 1) this.bytes.push(value);
    return this;
  }

  finishBytes() {
    return this.alignToByte().bytes;
  }
}
