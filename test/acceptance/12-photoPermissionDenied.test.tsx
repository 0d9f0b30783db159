import { screen } from '@testing-library/react-native';
import { createStorageFixture } from '../support/createStorageFixture';
import { pressTexts, renderCompanionApp } from '../support/renderCompanionApp';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

test('saving the card without photo permission shows an explanation and a settings link, and sharing still works', async () => {
  const { app, device } = await createStorageFixture();
  app.statistics.recordCharacters('pinyin', 1284);
  const { systemSetup, imageSharer } = await renderCompanionApp(device, {
    imageExporter: {
      captureView: async () => 'file:///card.png',
      saveToPhotos: async () => 'permissionDenied',
    },
  });

  await pressTexts('Stats', 'Create card', 'Save to Photos');
  expect(screen.getByText(/allow Tuiqiao to add photos/)).toBeOnTheScreen();

  await pressTexts('Open Settings', 'Share');
  expect(systemSetup.openAppSettings).toHaveBeenCalledTimes(1);
  expect(imageSharer.shareImage).toHaveBeenCalledWith('file:///card.png');
}, 60_000);
