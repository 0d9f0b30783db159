import {
  getImportFailure,
  ImportError,
  type ImportFailure,
} from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { getDirectory, getFileName } from './archivePaths';
import { getList, getString } from './config/ConfigNode';
import { resolveConfig, type ResolvedConfig } from './config/resolveConfig';
import { readSchema, type Schema } from './readSchema';
import type { SchemeArchive } from './SchemeArchive';

export type SchemaChoice = {
  id: string;
  name: string;
  /** True when the archive's `schema_list` names it, or when the archive has no list. */
  isListed: boolean;
} & (
  { schema: Schema; failure: null } | { schema: null; failure: ImportFailure }
);

const SCHEMA_SUFFIX = '.schema.yaml';
/** Rime's own copies of the resolved schemas, which lack their dictionaries. */
const BUILD_DIRECTORY = /(?:^|\/)build\/$/;

function resolveFile(
  task: ImportTask,
  archive: SchemeArchive,
  directory: string,
  fileId: string,
) {
  return resolveConfig(fileId, async id => {
    await task.pauseIfDue();
    const name = `${id}.yaml`;
    // A `.custom.yaml` in another directory is a template that the user has not applied.
    const path = id.endsWith('.custom')
      ? archive.pathIndex.findLocalPath(directory, name)
      : archive.pathIndex.findPath(directory, name);
    return path === null ? undefined : archive.readConfig(path);
  });
}

/** The shallowest copy of each schema, by id. */
function findSchemaDirectories(archive: SchemeArchive): Map<string, string> {
  const directories = new Map<string, string>();
  for (const path of archive.pathIndex.paths.filter(each =>
    each.endsWith(SCHEMA_SUFFIX),
  )) {
    const id = getFileName(path).slice(0, -SCHEMA_SUFFIX.length);
    if (!directories.has(id) && !BUILD_DIRECTORY.test(getDirectory(path))) {
      directories.set(id, getDirectory(path));
    }
  }
  return directories;
}

/** The list only orders the choices, so a broken `default.yaml` counts as no list. */
async function readSchemaList(
  task: ImportTask,
  archive: SchemeArchive,
  mainDirectory: string,
) {
  // The user's own list may lie above the directory of the schemas.
  const directory =
    archive.pathIndex.paths
      .filter(path => getFileName(path) === 'default.custom.yaml')
      .map(getDirectory)
      .find(each => mainDirectory.startsWith(each)) ?? mainDirectory;
  const config: ResolvedConfig | null = await resolveFile(
    task,
    archive,
    directory,
    'default',
  ).catch(() => null);
  return getList(config?.root ?? null, 'schema_list').map(item =>
    getString(item, 'schema'),
  );
}

async function readChoice(
  task: ImportTask,
  archive: SchemeArchive,
  directory: string,
  id: string,
) {
  let name = id;
  try {
    const config = await resolveFile(task, archive, directory, `${id}.schema`);
    name = getString(config.root, 'schema/name').trim() || id;
    await task.pauseIfDue();
    const schema = readSchema(archive, directory, config);
    return { id, name, schema, failure: null };
  } catch (error) {
    task.assertNotCancelled();
    return { id, name, schema: null, failure: getImportFailure(error) };
  }
}

/** The schemas of `schema_list` in its order, then the others, shortest id first. */
export async function listSchemas(
  task: ImportTask,
  archive: SchemeArchive,
): Promise<SchemaChoice[]> {
  const directories = findSchemaDirectories(archive);
  const [mainDirectory] = directories.values();
  if (mainDirectory === undefined) {
    const zipPath = archive.pathIndex.paths.find(path => /\.zip$/i.test(path));
    throw zipPath === undefined
      ? new ImportError('noSchema')
      : new ImportError('nestedArchive', getFileName(zipPath));
  }
  const listedIds = (await readSchemaList(task, archive, mainDirectory)).filter(
    id => directories.has(id),
  );
  const idsByLength = [...directories.keys()].sort(
    (left, right) => left.length - right.length || (left < right ? -1 : 1),
  );
  const choices: SchemaChoice[] = [];
  for (const id of new Set([...listedIds, ...idsByLength])) {
    task.assertNotCancelled();
    choices.push({
      ...(await readChoice(
        task,
        archive,
        directories.get(id) ?? mainDirectory,
        id,
      )),
      isListed: listedIds.length === 0 || listedIds.includes(id),
    });
    task.reportProgress(choices.length / directories.size);
  }
  return choices;
}
