import { openAppStorage } from '../../src/storage/openAppStorage';
import { DEFAULT_SETTINGS } from '../../src/storage/settings';
import {
  createStorageFixture,
  startKeyboard,
} from '../support/createStorageFixture';

test('a choice made without Full Access survives a restart', async () => {
  const { device } = await createStorageFixture();

  startKeyboard(device, false).settings.updateSettings({
    currentSchemeId: 't9',
  });

  expect(startKeyboard(device, false).settings.getState().currentSchemeId).toBe(
    't9',
  );
});

test('the later write wins for each property', async () => {
  const { app, device } = await createStorageFixture();
  app.settings.updateSettings({ theme: 'jade' });
  const keyboard = startKeyboard(device, false);
  keyboard.settings.updateSettings({ script: 'traditional', theme: 'ink' });
  keyboard.close();
  device.scheduler.advanceTime(1000);

  app.settings.updateSettings({ script: 'simplified' });
  keyboard.open({ hasFullAccess: false });

  expect(keyboard.settings.getState()).toMatchObject({
    script: 'simplified',
    theme: 'ink',
  });
});

test('a write wins after the clock was set back', async () => {
  const { app, device } = await createStorageFixture();
  app.settings.updateSettings({ theme: 'jade' });
  jest.spyOn(device.scheduler, 'getTime').mockReturnValue(1000);

  startKeyboard(device).settings.updateSettings({ theme: 'ink' });

  expect(startKeyboard(device).settings.getState().theme).toBe('ink');
});

test('the app sees the choices of the keyboard once it has Full Access', async () => {
  const { app, device } = await createStorageFixture();
  startKeyboard(device, false).settings.updateSettings({
    script: 'traditional',
  });

  startKeyboard(device, true);
  app.reloadSettings();

  expect(app.settings.getState().script).toBe('traditional');
});

test('an invalid value is refused and changes nothing', async () => {
  const { app, device } = await createStorageFixture();

  expect(() =>
    app.settings.updateSettings({ theme: 'ink', timedIntervalSec: 11 }),
  ).toThrow('timedIntervalSec cannot be 11');
  expect(openAppStorage(device.app).settings.getState()).toEqual(
    DEFAULT_SETTINGS,
  );
});

test('an invalid stored value falls back to its default, and an unknown one is kept', async () => {
  const { app, device } = await createStorageFixture();
  const file = device.app.keyValueDriver.openKeyValueFile({
    directory: '/group',
    id: 'appSettings',
    isReadOnly: false,
  });
  file.setString(
    'settings',
    '{"theme":{"value":"neon","writtenAt":1},"pet":{"value":"fox","writtenAt":1},"future":7}',
  );

  app.settings.updateSettings({ haptics: false });

  expect(app.settings.getState()).toMatchObject({ theme: 'sky', pet: 'fox' });
  expect(file.getString('settings')).toContain('"future":7');
});

test('on a full disk the app reports the failure and keeps its value', async () => {
  const { app, device } = await createStorageFixture();
  device.fileSystem.setFreeSpace(0);

  expect(() => app.settings.updateSettings({ theme: 'ink' })).toThrow('ENOSPC');
  expect(app.settings.getState().theme).toBe('sky');
});

test('on a full disk the keyboard keeps a choice and stores it later', async () => {
  const { device } = await createStorageFixture();
  const keyboard = startKeyboard(device);
  device.fileSystem.setFreeSpace(0);
  keyboard.settings.updateSettings({ currentSchemeId: 't9' });
  keyboard.close();
  device.fileSystem.clearFaults();

  keyboard.open({ hasFullAccess: true });

  expect(startKeyboard(device).settings.getState().currentSchemeId).toBe('t9');
});

test('showing the keyboard again notifies no listener when nothing changed', async () => {
  const { app, device } = await createStorageFixture();
  app.settings.updateSettings({ shortcutActions: ['hide'] });
  const keyboard = startKeyboard(device);
  const listener = jest.fn();
  keyboard.settings.subscribe(listener);

  keyboard.close();
  keyboard.open({ hasFullAccess: true });

  expect(listener).not.toHaveBeenCalled();
});
