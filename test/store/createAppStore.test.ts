import type { SetupStatus, SystemSetup } from '../../src/services/SystemSetup';
import { createKeyboardStorage } from '../../src/storage/createKeyboardStorage';
import { openAppStorage } from '../../src/storage/openAppStorage';
import { createAppStore } from '../../src/store/createAppStore';
import { refreshSetupStatus } from '../../src/store/setupSlice';
import { reloadStoredData } from '../../src/store/storedDataSlice';
import { createTestDevice } from '../support/createTestDevice';

const ENABLED_STATUS: SetupStatus = {
  keyboardEnabled: 'on',
  keyboardSelected: 'on',
  fullAccess: 'on',
};

async function createStoreFixture() {
  const device = await createTestDevice();
  const storage = openAppStorage(device.app);
  const getStatus = jest.fn().mockResolvedValue(ENABLED_STATUS);
  const systemSetup = { getStatus } as Partial<SystemSetup> as SystemSetup;
  return {
    device,
    storage,
    getStatus,
    store: createAppStore({ storage, systemSetup }),
  };
}

test('a reload picks up a choice made on the keyboard', async () => {
  const { device, store } = await createStoreFixture();
  device.setFullAccess(true);
  const keyboardStorage = createKeyboardStorage(device.keyboard);
  keyboardStorage.open({ hasFullAccess: true });
  keyboardStorage.settings.updateSettings({ script: 'traditional' });
  keyboardStorage.close();

  store.dispatch(reloadStoredData());

  expect(store.getState().storedData.settings.script).toBe('traditional');
});

test('a failed reload keeps the previous schemes', async () => {
  const { storage, store } = await createStoreFixture();
  jest.spyOn(storage.schemes, 'listSchemes').mockImplementation(() => {
    throw new Error('database is locked');
  });

  store.dispatch(reloadStoredData());

  expect(store.getState().storedData.schemes).toHaveLength(7);
});

test('a failed status query turns a known status into unconfirmed', async () => {
  const { getStatus, store } = await createStoreFixture();
  await store.dispatch(refreshSetupStatus());
  getStatus.mockRejectedValue(new Error('unavailable'));

  await store.dispatch(refreshSetupStatus());

  expect(store.getState().setup.status.keyboardEnabled).toBe('unconfirmed');
});
