import { AppRegistry } from 'react-native';
import { createAppRoot } from '../../src/createAppRoot';
import { createKeyboardRuntime } from '../../src/keyboard/createKeyboardRuntime';
import type { AppServices } from '../../src/services/Services';
import { Store } from '../../src/services/Store';
import { openAppStorage } from '../../src/storage/openAppStorage';
import { createBrowserDocumentPicker } from '../standIns/browserFiles';
import { createCommonStandIns } from '../standIns/createCommonStandIns';
import { createSimulatedDevice } from '../standIns/createSimulatedDevice';
import { createSystemStandIns } from '../standIns/createSystemStandIns';
import { DomTextProxy } from '../standIns/DomTextProxy';
import { MemoryKeyboardHost } from '../standIns/MemoryKeyboardHost';
import { timerScheduler } from '../standIns/timerScheduler';
import { ZipArchiveReader } from '../standIns/ZipArchiveReader';
import { connectComputerKeys, connectFocus, connectHost } from './connectPage';
import {
  DEFAULT_CONTROLS,
  type PreviewControls,
  type SystemEvent,
} from './controls';
import { loadAssets } from './loadAssets';
import { loadPersistentFileSystem } from './persistFileSystem';
import { Phone } from './Phone';
import './PreviewApi';

function readInitialControls(): PreviewControls {
  return {
    ...DEFAULT_CONTROLS,
    ...JSON.parse(new URLSearchParams(location.search).get('controls') ?? '{}'),
  };
}

async function startPhone(): Promise<void> {
  const [{ sqlite3, dictionaries }, disk] = await Promise.all([
    loadAssets(),
    loadPersistentFileSystem(),
  ]);
  const { fileSystem } = disk;
  const controls = new Store(readInitialControls());
  const systemLog = new Store<{ events: readonly SystemEvent[] }>({
    events: [],
  });
  const device = createSimulatedDevice(sqlite3, timerScheduler, fileSystem);
  const host = new MemoryKeyboardHost({ isVisible: false });
  const textProxy = new DomTextProxy();
  const standIns = {
    platform: controls.getState().platform,
    ...createCommonStandIns(device, fileName => dictionaries.get(fileName)),
    ...createSystemStandIns(controls, host, event =>
      systemLog.setState({ events: [...systemLog.getState().events, event] }),
    ),
  };

  function applyControls(): void {
    const {
      hasFullAccess,
      platform,
      translatorMode,
      httpMode,
      colorScheme,
      language,
    } = controls.getState();
    device.setFullAccess(hasFullAccess || platform === 'android');
    standIns.translator.setMode(translatorMode);
    standIns.httpTransport.setMode(httpMode);
    document.documentElement.dataset.colorScheme = colorScheme;
    document.documentElement.lang =
      language === 'zh-Hant' ? language : 'zh-Hans';
  }
  controls.subscribe(applyControls);
  applyControls();
  connectHost(host, textProxy, controls);
  connectFocus(textProxy);

  const keyboard = createKeyboardRuntime({
    ...standIns,
    ...device.keyboard,
    host,
    textProxy,
  });
  connectComputerKeys(keyboard.session, host);
  const appServices: AppServices = {
    ...standIns,
    ...device.app,
    environment: controls,
    fileSystem,
    archiveReader: new ZipArchiveReader(fileSystem),
    documentPicker: createBrowserDocumentPicker(
      fileSystem,
      device.app.directories.temporary,
    ),
  };

  AppRegistry.registerComponent('Phone', () => Phone);
  AppRegistry.runApplication('Phone', {
    rootTag: document.getElementById('root'),
    initialProps: {
      controls,
      host,
      textProxy,
      keyboard,
      createCompanion: () => createAppRoot(appServices),
    },
  });
  window.preview = {
    ...disk,
    controls,
    systemLog,
    httpRequests: standIns.httpTransport.requests,
    appServices,
    keyboard,
    openStorage: () => openAppStorage(device.app),
  };
  window.parent.postMessage('previewReady', location.origin);
}

startPhone();
