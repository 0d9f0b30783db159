import { act, screen } from '@testing-library/react-native';
import { DEFAULT_SCHEME_OPTIONS } from '../../src/storage/builtinSchemes';
import {
  getKey,
  pressControls,
  renderKeyboard,
  runAccessibilityAction,
  sendKeyEvents,
  tapKeys,
} from './renderKeyboard';

const NO_CAPITALS = { capitalization: 'none' };

/** A view gets a new props object whenever its component renders. */
function getKeyProps() {
  return new Map(
    screen
      .getAllByTestId(/^key-(?!preview)/)
      .map(key => [key.props.testID, key.props]),
  );
}

describe('typing', () => {
  test('a key press re-renders the bar and the pressed key, and no other key', async () => {
    const { scheduler } = await renderKeyboard();
    tapKeys('n');
    act(() => scheduler.advanceTime(100));
    const propsBefore = getKeyProps();
    const surfacePropsBefore = screen.getByTestId('keys').props;

    sendKeyEvents('i', 'Grant', 'Start');
    sendKeyEvents('i', 'End', 'Release');
    act(() => scheduler.advanceTime(100));

    const renderedKeyIds = [...getKeyProps()]
      .filter(([testId, props]) => props !== propsBefore.get(testId))
      .map(([testId]) => testId);
    expect(renderedKeyIds).toEqual(['key-i']);
    expect(screen.getByTestId('keys').props).toBe(surfacePropsBefore);
    expect(screen.getByTestId('composition')).toHaveTextContent('ni');
  });

  test('a touch that the system cancels types nothing', async () => {
    const { getCompositionText } = await renderKeyboard();

    sendKeyEvents('a', 'Grant', 'Start', 'End', 'Terminate');
    await act(async () => {});

    expect(getCompositionText()).toBe('');
  });

  test('Shift separates syllables while composing', async () => {
    const { textProxy } = await renderKeyboard();

    tapKeys('x', 'i', 'shift', 'a', 'n', 'space');

    expect(textProxy.getText()).toBe('西安');
  });

  test('a double tap on Shift locks capitals until the next tap', async () => {
    const { textProxy } = await renderKeyboard({
      schemeId: 'english',
      field: NO_CAPITALS,
    });

    tapKeys('shift', 'shift', 'o', 'k', 'shift', 's');

    expect(textProxy.getText()).toBe('OKs');
  });

  test('the full stop stays half-width after a digit', async () => {
    const { textProxy } = await renderKeyboard();

    tapKeys('numbers', '3', '.', '5', '?', '.');

    expect(textProxy.getText()).toBe('3.5？。');
  });

  test('a stored custom key types its output', async () => {
    const { appStorage, textProxy, reopenKeyboard } = await renderKeyboard();
    appStorage.layouts.saveCustomKeys('standard', [
      { row: 0, col: 0, label: '邮', output: 'me@a.example', swipeOutput: '' },
    ]);
    act(reopenKeyboard);

    tapKeys('q');

    expect(textProxy.getText()).toBe('me@a.example');
  });

  test('haptics and sound follow the settings', async () => {
    const feedback = { playHaptic: jest.fn(), playKeySound: jest.fn() };
    await renderKeyboard({
      settings: { haptics: false, keySound: true },
      services: { feedback },
    });

    tapKeys('a', 'delete');

    expect(feedback.playHaptic).not.toHaveBeenCalled();
    expect(feedback.playKeySound.mock.calls).toEqual([
      ['character'],
      ['delete'],
    ]);
  });
});

describe('fields', () => {
  test.each([
    ['send', 'Send'],
    ['search', 'Search'],
    ['newline', 'Return'],
  ])('Return in a %s field reads %s', async (returnKey, expectedLabel) => {
    await renderKeyboard({ field: { returnKey } });

    expect(getKey('return')).toHaveTextContent(expectedLabel);
  });

  test('an email field has @ on the letter page', async () => {
    const { textProxy } = await renderKeyboard({
      field: { kind: 'email', ...NO_CAPITALS },
    });

    tapKeys('a', ',', 'b', '.', 'c');

    expect(textProxy.getText()).toBe('a@b.c');
  });

  test('a number field opens the number pad', async () => {
    const { textProxy } = await renderKeyboard();

    act(() => textProxy.focusField({ kind: 'number' }));

    expect(screen.queryByTestId('key-q')).toBeNull();
    expect(getKey('7')).toBeOnTheScreen();
  });

  test('a secure field has no preview and no shortcuts, and remembers no symbol', async () => {
    const { storage, textProxy } = await renderKeyboard({
      field: { isSecure: true, ...NO_CAPITALS },
    });

    sendKeyEvents('a', 'Grant', 'Start');
    expect(screen.queryByTestId('key-preview')).toBeNull();
    expect(screen.queryByTestId('buffer-toggle')).toBeNull();
    sendKeyEvents('a', 'End', 'Release');
    tapKeys('numbers', 'symbols');
    pressControls('symbol-#');

    expect(textProxy.getText()).toBe('a#');
    expect(storage.settings.getState().recentSymbols).toEqual([]);
  });
});

describe('host', () => {
  test('gets the height of the bar and the keys', async () => {
    const { host, storage } = await renderKeyboard();
    expect(host.requests.getState().height).toBe(268);

    act(() => storage.settings.updateSettings({ keyboardHeight: 'large' }));

    expect(host.requests.getState().height).toBe(294);
  });

  test('hiding during a held Delete leaves no timer', async () => {
    const { host, scheduler } = await renderKeyboard();
    sendKeyEvents('delete', 'Grant', 'Start');

    act(() => host.setState({ isVisible: false }));

    expect(scheduler.getTimerCount()).toBe(0);
  });

  test('the keyboard reopens on its letters, with no panel', async () => {
    const { reopenKeyboard } = await renderKeyboard();
    tapKeys('numbers', 'symbols');

    act(reopenKeyboard);

    expect(getKey('q')).toBeOnTheScreen();
  });

  test('the globe key becomes the emoji key when the system has a switch of its own', async () => {
    const { host } = await renderKeyboard();

    act(() => host.setState({ needsGlobeKey: false }));

    expect(getKey('emoji')).toHaveAccessibleName('Emoji');
  });
});

describe('bar', () => {
  test('a learned candidate is forgotten after a confirmation, and the composition stays', async () => {
    const { typeKeys, storage, getCompositionText } = await renderKeyboard();
    act(() => typeKeys('chifanle{Select:吃}{Select:烦}{Select:了},chifanle'));

    runAccessibilityAction('candidate-0', 'longpress');
    expect(screen.getByText('Forget “吃烦了”?')).toBeOnTheScreen();
    pressControls('forget-confirm');

    expect(storage.learning.findWords('pinyin', 'chi fan le')).toEqual([]);
    expect(getCompositionText()).toBe('chi fan le');
  });

  test('a wide bar loads enough candidates to fill it', async () => {
    const { host } = await renderKeyboard();
    act(() => host.setState({ width: 844, isLandscape: true }));

    tapKeys('y', 'i');

    expect(screen.getByTestId('candidate-17')).toBeOnTheScreen();
  });

  test('a scheme whose dictionary is missing gets a notice that can be dismissed', async () => {
    const { appStorage, reopenKeyboard } = await renderKeyboard();
    appStorage.schemes.addSchemes([
      {
        ...DEFAULT_SCHEME_OPTIONS,
        id: 'broken',
        name: '仓颉',
        kind: 'imported',
        source: 'imported',
        importDetails: {
          importedAt: 1,
          engineKind: 'table',
          dictionaryId: 'missing',
          entryCount: 1,
          extraKeys: '',
        },
      },
    ]);
    act(reopenKeyboard);

    pressControls('pet', 'scheme-broken');
    expect(screen.getByTestId('keyboard-notice')).toHaveTextContent(
      /仓颉 could not be opened/,
    );
    pressControls('keyboard-notice-dismiss');

    expect(screen.queryByTestId('keyboard-notice')).toBeNull();
  });

  test('a hint is shown once', async () => {
    const { reopenKeyboard } = await renderKeyboard({
      settings: { dismissedHints: ['longPress'] },
    });
    tapKeys('numbers');
    expect(screen.getByTestId('keyboard-notice')).toHaveTextContent(/Swipe up/);

    pressControls('keyboard-notice-dismiss');
    act(reopenKeyboard);
    tapKeys('numbers');

    expect(screen.queryByTestId('keyboard-notice')).toBeNull();
  });

  test('an AI shortcut says that it needs Full Access', async () => {
    await renderKeyboard({ hasFullAccess: false });

    expect(screen.getByTestId('shortcut-preset:polish')).toHaveProp(
      'accessibilityHint',
      'Needs Full Access',
    );
  });

  test('the shortcut of a deleted preset is left out', async () => {
    await renderKeyboard({
      settings: { shortcutActions: ['preset:deleted', 'script'] },
    });

    expect(
      screen.getAllByTestId(/^shortcut-/).map(button => button.props.testID),
    ).toEqual(['shortcut-script']);
  });

  test('the pet shows typing, then rests', async () => {
    const { scheduler } = await renderKeyboard();

    tapKeys('delete');
    expect(screen.getByTestId('pet')).toHaveAccessibleName('Panda, Typing');
    act(() => scheduler.advanceTime(2000));

    expect(screen.getByTestId('pet')).toHaveAccessibleName('Panda, Idle');
  });

  test('the settings panel switches the scheme and returns to its keys', async () => {
    await renderKeyboard();

    pressControls('pet', 'scheme-t9');

    expect(getKey('7')).toHaveAccessibleName('PQRS');
  });
});

describe('accessibility actions', () => {
  test('activate keys and candidates', async () => {
    const { textProxy } = await renderKeyboard();

    ['key-w', 'key-o', 'candidate-0'].forEach(testId =>
      runAccessibilityAction(testId, 'activate'),
    );

    expect(textProxy.getText()).toBe('我');
  });

  test('type a swipe symbol and move the caret', async () => {
    const { textProxy } = await renderKeyboard();

    runAccessibilityAction('key-q', 'Type 1');
    runAccessibilityAction('key-space', 'Move cursor left');
    runAccessibilityAction('key-w', 'Type 2');

    expect(textProxy.getText()).toBe('21');
  });

  test('open the Buffer', async () => {
    const { buffer } = await renderKeyboard();

    runAccessibilityAction('key-space', 'Open Buffer');

    expect(buffer.state.getState().isOpen).toBe(true);
  });
});
