import { screen } from '@testing-library/react-native';
import { Clipboard } from 'react-native';
import { createStorageFixture } from '../support/createStorageFixture';
import { pressTexts, renderCompanionApp } from '../support/renderCompanionApp';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

test('opening a history of 3 entries shows them without reading the system clipboard', async () => {
  // React Native warns that its built-in Clipboard is deprecated.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { app, device } = await createStorageFixture();
  ['clip 1', 'clip 2', 'clip 3'].forEach(app.clipboard.addEntry);
  await renderCompanionApp(device);

  await pressTexts('Tools', 'Clipboard history');

  expect(
    screen.getAllByText(/^clip \d$/).map(row => row.props.children),
  ).toEqual(['clip 3', 'clip 2', 'clip 1']);
  expect(Clipboard.getString).not.toHaveBeenCalled();
}, 60_000);
