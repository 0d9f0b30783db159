import {
  DESCRIPTOR_FIELD_COUNT,
  FIELD_BYTE_COUNT,
  FORMAT_VERSION,
  HEADER_FIELD_COUNT,
  MAGIC_NUMBER,
  SECTION_NAMES,
  getArrayConstructor,
  type Sections,
  type UintArray,
} from './format';
import type { Steps } from './steps';

/** Elements scanned or copied between two pauses. */
const CHUNK_LENGTH = 65536;

function combineBits(values: UintArray): number {
  let bits = 0;
  for (let index = 0; index < values.length; index++) {
    bits |= values[index];
  }
  return bits;
}

function* measureElementByteCount(values: UintArray): Steps<number> {
  let bits = 0;
  for (let start = 0; start < values.length; start += CHUNK_LENGTH) {
    bits |= combineBits(values.subarray(start, start + CHUNK_LENGTH));
    yield;
  }
  if (bits >>> 16 !== 0) {
    return 4;
  }
  return bits >>> 8 !== 0 ? 2 : 1;
}

/** Serializes `sections`, each with the narrowest element type that holds its values. */
export function* writeSections(
  sections: Partial<Sections>,
): Steps<Uint8Array<ArrayBuffer>> {
  const placements = [];
  let byteLength =
    (HEADER_FIELD_COUNT + SECTION_NAMES.length * DESCRIPTOR_FIELD_COUNT) *
    FIELD_BYTE_COUNT;
  for (const name of SECTION_NAMES) {
    const values = sections[name] ?? new Uint8Array(0);
    const elementByteCount = yield* measureElementByteCount(values);
    placements.push({ values, elementByteCount, byteOffset: byteLength });
    byteLength +=
      Math.ceil((values.length * elementByteCount) / FIELD_BYTE_COUNT) *
      FIELD_BYTE_COUNT;
  }

  const buffer = new ArrayBuffer(byteLength);
  const header = [MAGIC_NUMBER, FORMAT_VERSION, byteLength, placements.length];
  for (const { values, elementByteCount, byteOffset } of placements) {
    header.push(byteOffset, values.length, elementByteCount);
    const ArrayType = getArrayConstructor(elementByteCount);
    const target = new ArrayType(buffer, byteOffset, values.length);
    for (let start = 0; start < values.length; start += CHUNK_LENGTH) {
      target.set(values.subarray(start, start + CHUNK_LENGTH), start);
      yield;
    }
  }
  new Uint32Array(buffer).set(header);
  return new Uint8Array(buffer);
}
