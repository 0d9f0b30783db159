import { getImportsDirectory } from '../engine/imported/importedFiles';
import type { Directories } from '../services/Directories';
import type { ImportServices } from './ImportServices';

type CleanupServices = Pick<
  ImportServices,
  'fileSystem' | 'directories' | 'schemes'
>;

/** Holds the extracted and the compiled files of the running import. */
export function getWorkDirectory(directories: Directories): string {
  return `${directories.temporary}/import`;
}

/** Removes the work directory and every directory that no scheme refers to. It must not run during an import. */
export async function removeStrayFiles({
  fileSystem,
  directories,
  schemes,
}: CleanupServices): Promise<void> {
  await fileSystem.removePath(getWorkDirectory(directories));
  const importsDirectory = getImportsDirectory(directories);
  if (!(await fileSystem.hasPath(importsDirectory))) {
    return;
  }
  const usedIds = schemes
    .listSchemes()
    .flatMap(({ id, importDetails }) => [id, importDetails?.dictionaryId]);
  for (const id of await fileSystem.listDirectory(importsDirectory)) {
    if (!usedIds.includes(id)) {
      await fileSystem.removePath(`${importsDirectory}/${id}`);
    }
  }
}
