import type { PickedFile } from '../services/DocumentPicker';
import { getWorkDirectory, removeStrayFiles } from './importDirectories';
import { ImportError } from './ImportError';
import type { ImportResult } from './ImportResult';
import type { ImportServices } from './ImportServices';
import type { ImportTask } from './ImportTask';
import { installSchemes } from './installSchemes';
import { FILE_LIMIT_BYTES } from './limits';
import { listSchemas, type SchemaChoice } from './rime/listSchemas';
import { planRimeScheme } from './rime/planRimeScheme';
import { SchemeArchive } from './rime/SchemeArchive';
import type { SchemePlan } from './SchemePlan';
import { planTextScheme } from './text/planTextScheme';
import { TextFile } from './TextFile';

/** Resolves to the ids of the schemas to import. None cancels the import. */
type ChooseSchemas = (
  choices: readonly SchemaChoice[],
) => Promise<readonly string[]>;

/** `PK`, then a record type: a control character, which no line of text has. */
function isZipSignature([first, second, third]: Uint8Array): boolean {
  return first === 0x50 && second === 0x4b && third < 0x09;
}

/** Documents, other archives and binary dictionaries. Some are ZIP files, and none can be saved as UTF-8. */
const UNSUPPORTED_FILE_NAME =
  /\.(?:xlsx?|numbers|ods|docx?|pages|pdf|rar|7z|t?gz|tar|scel|bdict|qpyd)$/i;

/** The part of the progress that reading an archive's schemas takes. */
const INSPECTION_SHARE = 0.03;

async function planArchive(
  task: ImportTask,
  services: ImportServices,
  file: PickedFile,
  chooseSchemas: ChooseSchemas,
): Promise<SchemePlan[]> {
  const archive = await SchemeArchive.open(
    services,
    file.path,
    `${getWorkDirectory(services.directories)}/extracted`,
  );
  const choices = await listSchemas(task, archive);
  const ids = await chooseSchemas(choices);
  if (ids.length === 0) {
    throw new ImportError('cancelled');
  }
  const plans: SchemePlan[] = [];
  for (const id of ids) {
    const choice = choices.find(each => each.id === id);
    if (choice === undefined) {
      throw new ImportError('unknownSchema', id);
    }
    if (choice.schema === null) {
      const { code, subject, ...details } = choice.failure;
      throw new ImportError(code, subject, details);
    }
    plans.push(
      await planRimeScheme(
        task,
        archive,
        services.lexicons,
        choice.name,
        choice.schema,
      ),
    );
  }
  return plans;
}

async function planFile(
  task: ImportTask,
  services: ImportServices,
  file: PickedFile,
  chooseSchemas: ChooseSchemas,
): Promise<SchemePlan[]> {
  const { fileSystem } = services;
  const size = await fileSystem.getFileSize(file.path);
  if (size >= FILE_LIMIT_BYTES) {
    throw new ImportError('fileTooLarge');
  }
  if (UNSUPPORTED_FILE_NAME.test(file.name)) {
    throw new ImportError('unsupportedFormat', file.name);
  }
  const isArchive =
    /\.zip$/i.test(file.name) ||
    isZipSignature(await fileSystem.readBytes(file.path, 0, 3));
  return isArchive
    ? planArchive(task, services, file, chooseSchemas)
    : [
        await planTextScheme(
          task,
          new TextFile(fileSystem, file.path, file.name, size),
        ),
      ];
}

/**
 * Imports a Rime archive or a text dictionary, completely or not at all, and removes `file`. Only one import may run
 * at a time.
 */
export async function importFile(
  task: ImportTask,
  services: ImportServices,
  file: PickedFile,
  chooseSchemas: ChooseSchemas,
): Promise<ImportResult> {
  const workDirectory = getWorkDirectory(services.directories);
  const path = `${workDirectory}/input`;
  try {
    await removeStrayFiles(services);
    await services.fileSystem.createDirectory(workDirectory);
    await services.fileSystem.movePath(file.path, path);
    const plans = await planFile(
      task.createSubtask(0, INSPECTION_SHARE),
      services,
      { name: file.name, path },
      chooseSchemas,
    );
    return await installSchemes(
      task.createSubtask(INSPECTION_SHARE, 1),
      services,
      plans,
      `${workDirectory}/staged`,
    );
  } finally {
    // A failure here must not hide the import's outcome. The next start removes what is left.
    await removeStrayFiles(services).catch(() => {});
  }
}
