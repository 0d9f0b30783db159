import { Inflate, strFromU8 } from 'fflate';
import type {
  ArchiveEntry,
  ArchiveReader,
} from '../../src/services/ArchiveReader';
import type { MemoryFileSystem } from './MemoryFileSystem';

interface ZipEntry extends ArchiveEntry {
  isEncrypted: boolean;
  method: number;
  checksum: number;
  compressedSize: number;
  localHeaderOffset: number;
}

// The record layouts are those of PKWARE's APPNOTE, section 4.3.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
const INPUT_CHUNK_SIZE = 64 * 1024;

/* eslint-disable no-bitwise -- CRC-32 and the flag field are bit arithmetic. */
const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit++) {
    value = (value >>> 1) ^ (value & 1 ? 0xedb88320 : 0);
  }
  return value;
});

function updateChecksum(checksum: number, bytes: Uint8Array): number {
  let value = ~checksum;
  for (let index = 0; index < bytes.length; index++) {
    value = (value >>> 8) ^ CRC_TABLE[(value ^ bytes[index]) & 0xff];
  }
  return ~value >>> 0;
}

/** Like the iOS library: UTF-8 whatever the entry's flag says, or else Latin-1. */
function decodeName(bytes: Uint8Array): string {
  const name = strFromU8(bytes);
  return name.includes('\ufffd') ? strFromU8(bytes, true) : name;
}

/** fflate's own listing hides the flags, offsets and checksums. */
function readCentralDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const read16 = (offset: number) => view.getUint16(offset, true);
  const read32 = (offset: number) => view.getUint32(offset, true);
  let endOffset = bytes.length - END_RECORD_SIZE;
  while (read32(endOffset) !== END_RECORD_SIGNATURE) {
    endOffset -= 1;
  }
  const entries: ZipEntry[] = [];
  let offset = read32(endOffset + 16);
  while (read32(offset) === CENTRAL_HEADER_SIGNATURE) {
    const nameEnd = offset + CENTRAL_HEADER_SIZE + read16(offset + 28);
    const path = decodeName(
      bytes.subarray(offset + CENTRAL_HEADER_SIZE, nameEnd),
    );
    entries.push({
      path,
      isDirectory: path.endsWith('/'),
      isEncrypted: (read16(offset + 8) & 1) === 1,
      method: read16(offset + 10),
      checksum: read32(offset + 16),
      compressedSize: read32(offset + 20),
      size: read32(offset + 24),
      localHeaderOffset: read32(offset + 42),
    });
    offset = nameEnd + read16(offset + 30) + read16(offset + 32);
  }
  return entries;
}

function getEntryData(bytes: Uint8Array, entry: ZipEntry): Uint8Array {
  const header = new DataView(
    bytes.buffer,
    bytes.byteOffset + entry.localHeaderOffset,
  );
  const start =
    entry.localHeaderOffset +
    LOCAL_HEADER_SIZE +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  return bytes.subarray(start, start + entry.compressedSize);
}

/**
 * Stands in for react-native-zip-archive: it reports declared sizes, refuses paths that leave the output directory, and
 * rejects encrypted or damaged entries. It also stops at the declared size, because its disk is memory.
 */
export class ZipArchiveReader implements ArchiveReader {
  constructor(private readonly fileSystem: MemoryFileSystem) {}

  async listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    return readCentralDirectory(this.viewFile(archivePath)).map(
      ({ path, size, isDirectory }) => ({ path, size, isDirectory }),
    );
  }

  async extractEntries(
    archivePath: string,
    entryPaths: readonly string[],
    outputDirectory: string,
  ): Promise<void> {
    const bytes = this.viewFile(archivePath);
    for (const entry of readCentralDirectory(bytes)) {
      if (entryPaths.includes(entry.path)) {
        await this.extractEntry(bytes, entry, outputDirectory);
      }
    }
  }

  private viewFile(path: string): Uint8Array {
    const file = this.fileSystem.findFile(path);
    if (file === undefined) {
      throw new Error(`ENOENT: archivePath ${path} does not exist`);
    }
    return file.getView();
  }

  private async extractEntry(
    bytes: Uint8Array,
    entry: ZipEntry,
    outputDirectory: string,
  ) {
    const segments = entry.path.split('/').filter(segment => segment !== '.');
    const isSupported = [STORED_METHOD, DEFLATED_METHOD].includes(entry.method);
    if (segments.includes('..') || entry.isEncrypted || !isSupported) {
      throw new Error(
        `extractEntries: entry ${entry.path} cannot be extracted`,
      );
    }
    const outputPath = [outputDirectory, ...segments].join('/');
    const data = getEntryData(bytes, entry);
    const chunks: Uint8Array[] = [];
    const inflater = new Inflate(chunk => chunks.push(chunk));
    let size = 0;
    let checksum = 0;
    this.fileSystem.writeFile(outputPath, new Uint8Array(0));
    for (let offset = 0; offset < data.length && size <= entry.size;) {
      const input = data.subarray(offset, (offset += INPUT_CHUNK_SIZE));
      if (entry.method === STORED_METHOD) {
        chunks.push(input);
      } else {
        inflater.push(input, offset >= data.length);
      }
      for (const chunk of chunks.splice(0)) {
        size += chunk.length;
        checksum = updateChecksum(checksum, chunk);
        await this.fileSystem.appendBytes(outputPath, chunk);
      }
      // The library works on a native thread, which leaves the JavaScript thread free.
      await new Promise(resolve => setTimeout(resolve));
    }
    if (size !== entry.size || checksum !== entry.checksum) {
      throw new Error(`extractEntries: entry ${entry.path} is damaged`);
    }
  }
}
