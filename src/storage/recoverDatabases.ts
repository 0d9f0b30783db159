import type { AppServices } from '../services/Services';
import { getDatabaseFiles } from './database/databaseFiles';

type FileServices = Pick<
  AppServices,
  'directories' | 'fileSystem' | 'scheduler'
>;

/** The journal comes first: left behind, SQLite would apply it to the next file of the same name. */
const FILE_SUFFIXES = ['-journal', ''];

/** Renames a damaged shared database, so that the next `openAppStorage` creates an empty one. */
export async function renameDamagedDatabase({
  directories,
  fileSystem,
  scheduler,
}: FileServices): Promise<void> {
  const { directory, fileName } = getDatabaseFiles(directories).shared;
  const targetPath = `${directory}/damaged-${scheduler.getTime()}-${fileName}`;
  for (const suffix of FILE_SUFFIXES) {
    const sourcePath = `${directory}/${fileName}${suffix}`;
    if (await fileSystem.hasPath(sourcePath)) {
      await fileSystem.movePath(sourcePath, targetPath + suffix);
    }
  }
}

/** Deletes a damaged clipboard database. The caller closes the storage first. */
export async function removeClipboardDatabase({
  directories,
  fileSystem,
}: FileServices): Promise<void> {
  const { directory, fileName } = getDatabaseFiles(directories).clipboard;
  for (const suffix of FILE_SUFFIXES) {
    await fileSystem.removePath(`${directory}/${fileName}${suffix}`);
  }
}
