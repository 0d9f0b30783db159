import { createImportServices } from '../../scripts/importForReplay';
import { getImportFailure } from '../../src/importer/ImportError';
import { importFile } from '../../src/importer/importFile';
import { ImportTask } from '../../src/importer/ImportTask';
import { openSchemeLexicon } from '../../src/screens/schemes/dictionary/openSchemeLexicon';
import type { Scheme } from '../../src/storage/models';
import { createSessionFixture } from './createSessionFixture';
import { ManualScheduler } from './ManualScheduler';
import { createZip, toBytes, type ArchiveFiles } from './rimeArchives';

/** The importer and the keyboard on one simulated phone. The importer's clock stands still, so it never pauses. */
export async function createImportFixture() {
  const phone = await createSessionFixture();
  const services = {
    ...createImportServices(phone),
    scheduler: new ManualScheduler(),
  };
  const { fileSystem } = phone.device;

  function pickFile(name: string, content: string | Uint8Array) {
    const path = `${services.directories.temporary}/picked`;
    fileSystem.writeFile(path, toBytes(content));
    return { name, path };
  }

  function importBytes(
    name: string,
    content: string | Uint8Array,
    schemaIds?: string[],
  ) {
    return importFile(
      ImportTask.start(services.scheduler),
      services,
      pickFile(name, content),
      async choices => schemaIds ?? [choices[0].id],
    );
  }

  function selectScheme({ id }: Scheme) {
    phone.appStorage.settings.updateSettings({ currentSchemeId: id });
    phone.reopenKeyboard();
  }

  return {
    ...phone,
    services,
    fileSystem,
    pickFile,
    importBytes,
    selectScheme,
    /** Imports the archive and makes its first scheme the keyboard's current one. */
    async importArchive(files: ArchiveFiles, schemaIds?: string[]) {
      const result = await importBytes('demo.zip', createZip(files), schemaIds);
      selectScheme(result.schemes[0]);
      return result;
    },
    /** Resolves to null when the import succeeds. */
    getFailure: (name: string, content: string | Uint8Array) =>
      importBytes(name, content).then(() => null, getImportFailure),
    /** The compiled entries as `code text`, in code order and then by rank. */
    listEntries(scheme: Scheme) {
      const lexicon = openSchemeLexicon(
        scheme,
        services.lexicons,
        services.directories,
      );
      return Array.from(
        { length: lexicon.entryCount },
        (_, index) => `${lexicon.getCode(index)} ${lexicon.getText(index)}`,
      );
    },
    listImportedSchemes: () =>
      services.schemes
        .listSchemes()
        .filter(({ source }) => source === 'imported'),
    listImportFiles: () =>
      fileSystem.listFiles().filter(path => /\/imported\/|\/tmp\//.test(path)),
  };
}
