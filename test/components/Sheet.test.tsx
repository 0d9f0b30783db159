import { fireEvent, screen } from '@testing-library/react-native';
import { createStorageFixture } from '../support/createStorageFixture';
import { pressTexts, renderCompanionApp } from '../support/renderCompanionApp';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

test('TalkBack cannot reach the screen behind a sheet until the sheet closes', async () => {
  const { app, device } = await createStorageFixture();
  app.clipboard.addEntry('clip 1');
  await renderCompanionApp(device, { platform: 'android' });

  await pressTexts('Tools', 'Clipboard history', 'clip 1');
  expect(screen.queryByLabelText('Delete clip 1')).toBeNull();

  // The library's stand-in has no portal, so it draws the sheet inside the hidden screen.
  fireEvent.press(
    screen.getByLabelText('Close', { includeHiddenElements: true }),
  );
  expect(screen.getByLabelText('Delete clip 1')).toBeOnTheScreen();
}, 60_000);
