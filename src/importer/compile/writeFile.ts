import type { FileSystem } from '../../services/FileSystem';
import type { ImportTask } from '../ImportTask';

/** The phone encodes a chunk as Base64 on the JavaScript thread, so it must be small. */
const CHUNK_BYTE_COUNT = 128 * 1024;

export async function writeFile(
  task: ImportTask,
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await fileSystem.appendBytes(
      path,
      bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    );
    task.reportProgress(offset / bytes.length);
    await task.pauseIfDue();
  }
}
