import type {
  KeyValueDriver,
  KeyValueFile,
  OpenKeyValueOptions,
} from '../../src/services/KeyValueDriver';
import type { MemoryFileSystem, WritePolicy } from './MemoryFileSystem';

/** Stands in for MMKV with one JSON file an id. */
export class MemoryKeyValueDriver implements KeyValueDriver {
  constructor(
    private readonly fileSystem: MemoryFileSystem,
    private readonly canWrite: WritePolicy = () => true,
  ) {}

  openKeyValueFile({
    directory,
    id,
    isReadOnly,
  }: OpenKeyValueOptions): KeyValueFile {
    const path = `${directory}/${id}`;
    const readValues = (): Record<string, string | undefined> =>
      JSON.parse(new TextDecoder().decode(this.fileSystem.readFile(path)));
    const assertWritable = () => {
      if (isReadOnly || !this.canWrite(path)) {
        throw new Error(`EACCES: key-value file ${path} is read-only`);
      }
    };
    const writeValues = (values: object) => {
      assertWritable();
      const bytes = new TextEncoder().encode(JSON.stringify(values));
      this.fileSystem.writeFile(path, bytes);
    };

    if (!this.fileSystem.findFile(path)?.size) {
      writeValues({});
    } else if (!isReadOnly) {
      assertWritable();
    }
    return {
      getString: key => readValues()[key],
      setString: (key, value) => writeValues({ ...readValues(), [key]: value }),
    };
  }
}
