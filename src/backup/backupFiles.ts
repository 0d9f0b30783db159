import type { AppServices } from '../services/Services';
import { formatLocalDate } from '../storage/formatLocalDate';
import { MAX_BACKUP_MEGABYTES } from '../storage/limits';
import type { AppStorage } from '../storage/repositories';
import { BackupError } from './BackupError';
import { decodeBackup, encodeBackup } from './backupFormat';
import type { Backup } from './backupSchema';

/** The file system passes bytes to the platform as base64 text, so a whole file at once would be held three times. */
const CHUNK_BYTE_COUNT = 256 * 1024;

type BackupServices = Pick<
  AppServices,
  'fileSystem' | 'documentPicker' | 'directories' | 'scheduler'
>;

/** Lets the user save a backup. Resolves to its file name, or to null when the user cancels. */
export async function exportBackup(
  { fileSystem, documentPicker, directories, scheduler }: BackupServices,
  storage: AppStorage,
): Promise<string | null> {
  const time = scheduler.getTime();
  const fileName = `tuiqiao-backup-${formatLocalDate(time)}.json`;
  const path = `${directories.temporary}/${fileName}`;
  await fileSystem.removePath(path);
  try {
    const bytes = encodeBackup(storage.exportUserData(), time);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      await fileSystem.appendBytes(
        path,
        bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
      );
    }
    return (await documentPicker.exportFile(path, fileName)) ? fileName : null;
  } finally {
    await fileSystem.removePath(path);
  }
}

/** Lets the user pick a backup, and changes nothing. Resolves to null when the user cancels. */
export async function pickBackup({
  fileSystem,
  documentPicker,
}: BackupServices): Promise<Backup | null> {
  const file = await documentPicker.pickFile('backup');
  if (file === null) {
    return null;
  }
  try {
    const size = await fileSystem.getFileSize(file.path);
    if (size > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
      throw new BackupError('tooLarge');
    }
    const bytes = new Uint8Array(size);
    for (let offset = 0; offset < size; offset += CHUNK_BYTE_COUNT) {
      bytes.set(
        await fileSystem.readBytes(file.path, offset, CHUNK_BYTE_COUNT),
        offset,
      );
    }
    return decodeBackup(bytes);
  } finally {
    await fileSystem.removePath(file.path);
  }
}
