import {
  DESCRIPTOR_FIELD_COUNT,
  FIELD_BYTE_COUNT,
  FORMAT_VERSION,
  HEADER_FIELD_COUNT,
  MAGIC_NUMBER,
  SECTION_NAMES,
  getArrayConstructor,
  type Sections,
} from './format';

export class LexiconFormatError extends Error {
  constructor(fileName: string, problem: string) {
    super(`Lexicon ${fileName} ${problem}`);
    this.name = 'LexiconFormatError';
  }
}

function readSectionCount(buffer: ArrayBuffer, fileName: string): number {
  if (buffer.byteLength < HEADER_FIELD_COUNT * FIELD_BYTE_COUNT) {
    throw new LexiconFormatError(
      fileName,
      `is truncated: ${buffer.byteLength} bytes cannot hold a header`,
    );
  }
  const [magicNumber, version, byteLength, sectionCount] = new Uint32Array(
    buffer,
    0,
    HEADER_FIELD_COUNT,
  );
  if (magicNumber !== MAGIC_NUMBER) {
    throw new LexiconFormatError(fileName, 'is not a lexicon file');
  }
  if (version !== FORMAT_VERSION) {
    throw new LexiconFormatError(
      fileName,
      `has format version ${version}, expected ${FORMAT_VERSION}`,
    );
  }
  if (buffer.byteLength < byteLength) {
    throw new LexiconFormatError(
      fileName,
      `is truncated: ${buffer.byteLength} bytes, expected ${byteLength}`,
    );
  }
  return sectionCount;
}

/** Returns views of `buffer`; nothing is copied. */
export function readSections(buffer: ArrayBuffer, fileName: string): Sections {
  const sectionCount = readSectionCount(buffer, fileName);
  const readSection = (index: number) => {
    if (index >= sectionCount) {
      return new Uint8Array(0);
    }
    const [byteOffset, elementCount, elementByteCount] = new Uint32Array(
      buffer,
      (HEADER_FIELD_COUNT + index * DESCRIPTOR_FIELD_COUNT) * FIELD_BYTE_COUNT,
      DESCRIPTOR_FIELD_COUNT,
    );
    const ArrayType = getArrayConstructor(elementByteCount);
    return new ArrayType(buffer, byteOffset, elementCount);
  };
  try {
    return Object.fromEntries(
      SECTION_NAMES.map((name, index) => [name, readSection(index)]),
    ) as Sections;
  } catch {
    throw new LexiconFormatError(fileName, 'has a section outside the file');
  }
}
