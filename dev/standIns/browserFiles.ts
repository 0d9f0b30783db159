import type { DocumentPicker } from '../../src/services/DocumentPicker';
import type { MemoryFileSystem } from './MemoryFileSystem';

export function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileName,
  }).click();
}

function chooseFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The browser's file chooser and downloads, over the simulated disk. */
export function createBrowserDocumentPicker(
  fileSystem: MemoryFileSystem,
  temporaryDirectory: string,
): DocumentPicker {
  return {
    async pickFile() {
      const file = await chooseFile();
      if (file === null) {
        return null;
      }
      const path = `${temporaryDirectory}/picked-${crypto.randomUUID()}`;
      fileSystem.writeFile(path, new Uint8Array(await file.arrayBuffer()));
      return { name: file.name, path };
    },
    async exportFile(path, fileName) {
      downloadFile(
        URL.createObjectURL(new Blob([fileSystem.readFile(path)])),
        fileName,
      );
      return true;
    },
  };
}
