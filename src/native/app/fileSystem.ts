import {
  appendFile,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../../services/FileSystem';
import { decodeBase64, encodeBase64 } from './base64';

async function getFileSize(path: string): Promise<number> {
  return Number((await stat(path)).size);
}

export const fileSystem: FileSystem = {
  hasPath: exists,
  getFileSize,
  async readBytes(path, offset, length) {
    // `read` throws at the end of a file on Android, and takes length 0 as unlimited on iOS.
    const byteCount = Math.min(length, (await getFileSize(path)) - offset);
    return byteCount > 0
      ? decodeBase64(await read(path, byteCount, offset, 'base64'))
      : new Uint8Array(0);
  },
  appendBytes: (path, bytes) => appendFile(path, encodeBase64(bytes), 'base64'),
  listDirectory: readdir,
  createDirectory: path => mkdir(path),
  movePath: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),
  async removePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
