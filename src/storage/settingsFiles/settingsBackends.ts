import type { StorageServices } from '../../services/Services';
import { attemptWrite } from '../attemptWrite';
import type { SettingsBackend } from './MergedSettings';
import { SettingsFile, type SettingRecords } from './SettingsFile';

function createAppFile(
  { keyValueDriver, directories }: StorageServices,
  isReadOnly: boolean,
): SettingsFile {
  return new SettingsFile(keyValueDriver, {
    directory: directories.shared,
    id: 'appSettings',
    isReadOnly,
  });
}

/** The app cannot read the keyboard's container, so a keyboard with Full Access copies its choices here. */
function createMirrorFile({
  keyValueDriver,
  directories,
}: StorageServices): SettingsFile {
  return new SettingsFile(keyValueDriver, {
    directory: directories.shared,
    id: 'keyboardSettingsMirror',
    isReadOnly: false,
  });
}

export function createAppSettingsBackend(
  services: StorageServices,
): SettingsBackend {
  const appFile = createAppFile(services, false);
  const mirrorFile = createMirrorFile(services);
  return {
    readRecords: () => [appFile.readRecords(), mirrorFile.readRecords()],
    writeRecords: records => appFile.writeRecords(records),
  };
}

/** Never throws: a choice that cannot be stored lasts as long as the process. */
export class KeyboardSettingsBackend implements SettingsBackend {
  private readonly appFile: SettingsFile;
  private readonly keyboardFile: SettingsFile;
  private readonly mirrorFile: SettingsFile;
  private unsavedRecords: SettingRecords = {};
  private hasFullAccess = false;

  constructor(services: StorageServices) {
    this.appFile = createAppFile(services, true);
    this.mirrorFile = createMirrorFile(services);
    this.keyboardFile = new SettingsFile(services.keyValueDriver, {
      directory: services.directories.private,
      id: 'keyboardSettings',
      isReadOnly: false,
    });
  }

  /** Also stores the choices that an earlier write could not. */
  setFullAccess(hasFullAccess: boolean): void {
    this.hasFullAccess = hasFullAccess;
    this.writeRecords({});
  }

  readRecords(): SettingRecords[] {
    return [
      this.appFile.readRecords(),
      this.keyboardFile.readRecords(),
      this.unsavedRecords,
    ];
  }

  writeRecords(records: SettingRecords): void {
    this.unsavedRecords = { ...this.unsavedRecords, ...records };
    if (
      attemptWrite(() => this.keyboardFile.writeRecords(this.unsavedRecords))
    ) {
      this.unsavedRecords = {};
    }
    if (this.hasFullAccess) {
      attemptWrite(() =>
        this.mirrorFile.writeRecords(this.keyboardFile.readRecords()),
      );
    }
  }
}
