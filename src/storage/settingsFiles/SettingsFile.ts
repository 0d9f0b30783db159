import type {
  KeyValueDriver,
  KeyValueFile,
  OpenKeyValueOptions,
} from '../../services/KeyValueDriver';
import type { Settings } from '../settings';
import { isRecord } from '../valueChecks';
import { isValidSetting, SETTING_NAMES } from './isValidSetting';

/** One key holds all properties, so that a write of several is atomic. */
const DOCUMENT_KEY = 'settings';

export type SettingRecords = {
  [Name in keyof Settings]?: { value: unknown; writtenAt: number };
};

/** An MMKV file of timestamped settings. It opens on first use. */
export class SettingsFile {
  private file: KeyValueFile | null = null;

  constructor(
    private readonly driver: KeyValueDriver,
    private readonly options: OpenKeyValueOptions,
  ) {}

  /** Leaves out invalid properties, and returns none when the file is unreadable. */
  readRecords(): SettingRecords {
    const document = this.readDocument();
    const records: SettingRecords = {};
    for (const name of SETTING_NAMES) {
      const record = document[name];
      if (
        isRecord(record) &&
        typeof record.writtenAt === 'number' &&
        isValidSetting(name, record.value)
      ) {
        records[name] = { value: record.value, writtenAt: record.writtenAt };
      }
    }
    return records;
  }

  /** Keeps the other properties, including those that only a newer version knows. */
  writeRecords(records: SettingRecords): void {
    const document = this.readDocument();
    const text = JSON.stringify({ ...document, ...records });
    if (text !== JSON.stringify(document)) {
      this.getFile().setString(DOCUMENT_KEY, text);
    }
  }

  private getFile(): KeyValueFile {
    this.file ??= this.driver.openKeyValueFile(this.options);
    return this.file;
  }

  private readDocument(): Record<string, unknown> {
    try {
      const document: unknown = JSON.parse(
        this.getFile().getString(DOCUMENT_KEY) ?? '{}',
      );
      return isRecord(document) ? document : {};
    } catch {
      return {};
    }
  }
}
