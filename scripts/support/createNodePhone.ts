import { createCommonStandIns } from '../../dev/standIns/createCommonStandIns';
import { createSimulatedDevice } from '../../dev/standIns/createSimulatedDevice';
import { loadNodeSqlite } from '../../dev/standIns/loadNodeSqlite';
import { MemoryKeyboardHost } from '../../dev/standIns/MemoryKeyboardHost';
import { createKeyboardRuntime } from '../../src/keyboard/createKeyboardRuntime';
import type { KeyboardServices } from '../../src/services/Services';
import { MemoryTextProxy } from '../../src/session/MemoryTextProxy';
import { openAppStorage } from '../../src/storage/openAppStorage';
import { ManualScheduler } from '../../test/support/ManualScheduler';
import { readBundledFile } from './bundledFiles';

export type NodePhone = Awaited<ReturnType<typeof createNodePhone>>;

async function rejectImageExport(): Promise<never> {
  throw new Error('imageExporter: Node has no views to capture');
}

/** A fresh install in Node: the real keyboard runtime and storage over stand-ins, with the keyboard hidden. */
export async function createNodePhone(
  serviceOverrides: Partial<KeyboardServices> = {},
) {
  const scheduler = new ManualScheduler();
  const device = createSimulatedDevice(await loadNodeSqlite(), scheduler);
  const host = new MemoryKeyboardHost({ isVisible: false });
  const textProxy = new MemoryTextProxy();
  const standIns = createCommonStandIns(device, readBundledFile);
  const appStorage = openAppStorage(device.app);
  host.subscribe(() => device.setFullAccess(host.getState().hasFullAccess));
  const runtime = createKeyboardRuntime({
    ...device.keyboard,
    ...standIns,
    platform: 'ios',
    host,
    textProxy,
    imageExporter: {
      captureView: rejectImageExport,
      saveToPhotos: rejectImageExport,
    },
    GlobeControl: () => null,
    PasteControl: () => null,
    ...serviceOverrides,
  });
  return {
    ...standIns,
    scheduler,
    device,
    host,
    textProxy,
    appStorage,
    runtime,
    session: runtime.session,
  };
}
