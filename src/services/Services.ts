import type { ComponentType } from 'react';
import type { ArchiveReader } from './ArchiveReader';
import type { DatabaseDriver } from './DatabaseDriver';
import type { Directories } from './Directories';
import type { DocumentPicker } from './DocumentPicker';
import type { Environment, PlatformName } from './Environment';
import type { Feedback } from './Feedback';
import type { FileSystem } from './FileSystem';
import type { HttpTransport } from './HttpTransport';
import type { ImageExporter, ImageSharer } from './ImageExporter';
import type { KeyboardHost } from './KeyboardHost';
import type { Keychain } from './Keychain';
import type { KeyValueDriver } from './KeyValueDriver';
import type { MappedFiles } from './MappedFiles';
import type { Scheduler } from './Scheduler';
import type { ReadableStore } from './Store';
import type { GlobeControlProps, PasteControlProps } from './SystemControls';
import type { SystemSetup } from './SystemSetup';
import type { TextProxy } from './TextProxy';
import type { Translator } from './Translator';

export interface StorageServices {
  directories: Directories;
  databaseDriver: DatabaseDriver;
  keyValueDriver: KeyValueDriver;
  scheduler: Scheduler;
}

export interface CommonServices extends StorageServices {
  platform: PlatformName;
  mappedFiles: MappedFiles;
  feedback: Feedback;
  keychain: Keychain;
  httpTransport: HttpTransport;
  translator: Translator;
  imageExporter: ImageExporter;
}

/** What an entry point hands to the keyboard. */
export interface KeyboardServices extends CommonServices {
  host: KeyboardHost;
  textProxy: TextProxy;
  GlobeControl: ComponentType<GlobeControlProps>;
  PasteControl: ComponentType<PasteControlProps>;
}

/** What an entry point hands to the companion app. */
export interface AppServices extends CommonServices {
  environment: ReadableStore<Environment>;
  systemSetup: SystemSetup;
  fileSystem: FileSystem;
  archiveReader: ArchiveReader;
  documentPicker: DocumentPicker;
  imageSharer: ImageSharer;
}
