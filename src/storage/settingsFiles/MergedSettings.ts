import type { Scheduler } from '../../services/Scheduler';
import type { Unsubscribe } from '../../services/Emitter';
import { Store } from '../../services/Store';
import {
  DEFAULT_SETTINGS,
  type Settings,
  type SettingsStore,
} from '../settings';
import { isValidSetting, SETTING_NAMES } from './isValidSetting';
import type { SettingRecords } from './SettingsFile';

export interface SettingsBackend {
  /** The records of each file. Of two with the same time, the earlier in the list wins. */
  readRecords(): SettingRecords[];
  writeRecords(records: SettingRecords): void;
}

/** For each property, the value that was written last to any of the backend's files. */
export class MergedSettings implements SettingsStore {
  private readonly store = new Store(DEFAULT_SETTINGS);

  constructor(
    private readonly backend: SettingsBackend,
    private readonly scheduler: Scheduler,
  ) {
    this.reload();
  }

  getState(): Settings {
    return this.store.getState();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  reload(): void {
    this.publish(this.readLatestRecords());
  }

  updateSettings(patch: Partial<Settings>): void {
    const latest = this.readLatestRecords();
    const records: SettingRecords = {};
    for (const name of SETTING_NAMES.filter(each => each in patch)) {
      const value = patch[name];
      if (!isValidSetting(name, value)) {
        throw new RangeError(
          `updateSettings: ${name} cannot be ${JSON.stringify(value)}`,
        );
      }
      // This write must win even if the device's clock was set back.
      const writtenAt = Math.max(
        this.scheduler.getTime(),
        (latest[name]?.writtenAt ?? 0) + 1,
      );
      records[name] = { value, writtenAt };
    }
    this.backend.writeRecords(records);
    this.publish({ ...latest, ...records });
  }

  private readLatestRecords(): SettingRecords {
    const latest: SettingRecords = {};
    for (const records of this.backend.readRecords()) {
      for (const name of SETTING_NAMES) {
        if (
          (records[name]?.writtenAt ?? -1) > (latest[name]?.writtenAt ?? -1)
        ) {
          latest[name] = records[name];
        }
      }
    }
    return latest;
  }

  /** An unchanged list or object keeps its identity, so that its views do not render again. */
  private publish(records: SettingRecords): void {
    const state = this.getState();
    const changes = SETTING_NAMES.map(
      name => [name, records[name]?.value ?? DEFAULT_SETTINGS[name]] as const,
    ).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(state[name]),
    );
    this.store.setState(Object.fromEntries(changes));
  }
}
