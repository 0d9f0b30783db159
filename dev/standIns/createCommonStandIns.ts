import type { Feedback } from '../../src/services/Feedback';
import type { SimulatedDevice } from './createSimulatedDevice';
import { createMappedFiles } from './createMappedFiles';
import { FakeHttpTransport } from './FakeHttpTransport';
import { FakeTranslator } from './FakeTranslator';
import { MemoryKeychain } from './MemoryKeychain';

const SILENT_FEEDBACK: Feedback = { playHaptic() {}, playKeySound() {} };

/** The stand-ins that the app and the keyboard share, in the browser and in Node. */
export function createCommonStandIns(
  device: SimulatedDevice,
  readBundledFile: (fileName: string) => ArrayBuffer | undefined,
) {
  const { scheduler, keyValueDriver } = device.app;
  device.fileSystem.createDirectorySync('/keychain');
  return {
    mappedFiles: createMappedFiles(device.fileSystem, readBundledFile),
    feedback: SILENT_FEEDBACK,
    keychain: new MemoryKeychain(
      keyValueDriver.openKeyValueFile({
        directory: '/keychain',
        id: 'secrets',
        isReadOnly: false,
      }),
    ),
    httpTransport: new FakeHttpTransport(scheduler),
    translator: new FakeTranslator(scheduler),
  };
}
