import { act, screen } from '@testing-library/react-native';
import { encodeBackup } from '../../src/backup/backupFormat';
import { createStorageFixture } from '../support/createStorageFixture';
import { pressTexts, renderCompanionApp } from '../support/renderCompanionApp';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

test('the dialog closes and the button is busy before a restore blocks the thread', async () => {
  const { app, device } = await createStorageFixture();
  const path = `${device.app.directories.temporary}/backup.json`;
  device.fileSystem.writeFile(path, encodeBackup(app.exportUserData(), 0));
  await renderCompanionApp(device, {
    documentPicker: {
      pickFile: async () => ({ name: 'backup.json', path }),
      exportFile: async () => false,
    },
  });

  await pressTexts('Tools', 'Backup and restore', 'Choose backup', 'Restore');
  expect(screen.queryByText('Restore this backup?')).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose backup' })).toBeBusy();

  await act(async () => device.scheduler.advanceTime(50));
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
}, 60_000);
