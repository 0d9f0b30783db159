import { getArrayConstructor, type UintArray } from './format';

const INITIAL_CAPACITY = 256;

/** A growable typed array. */
export class UintList {
  /** The backing array, which is longer than the list and is replaced when the list grows. */
  values: UintArray;
  length = 0;

  constructor(elementByteCount: 2 | 4) {
    this.values = new (getArrayConstructor(elementByteCount))(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const ArrayType = getArrayConstructor(this.values.BYTES_PER_ELEMENT);
      const values = new ArrayType(this.length * 2);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  pushCharacters(text: string): void {
    for (let index = 0; index < text.length; index++) {
      this.push(text.charCodeAt(index));
    }
  }

  toArray(): UintArray {
    return this.values.subarray(0, this.length);
  }
}
