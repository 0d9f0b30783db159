import { act, screen } from '@testing-library/react-native';
import {
  createTouch,
  getKey,
  liftTouch,
  pressControls,
  pressKey,
  renderKeyboard,
  sendTouchEvents,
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

    tapKeys('i');
    act(() => scheduler.advanceTime(100));

    const renderedKeyIds = [...getKeyProps()]
      .filter(([testId, props]) => props !== propsBefore.get(testId))
      .map(([testId]) => testId);
    expect(renderedKeyIds).toEqual(['key-i']);
    expect(screen.getByTestId('keys').props).toBe(surfacePropsBefore);
    expect(screen.getByTestId('composition')).toHaveTextContent('ni');
  });

  test('the preview outlasts the lift, so that the candidates are drawn first', async () => {
    const { scheduler } = await renderKeyboard();

    tapKeys('n');
    expect(screen.getByTestId('key-preview')).toHaveTextContent('n');
    act(() => scheduler.advanceTime(50));

    expect(screen.queryByTestId('key-preview')).toBeNull();
  });

  test('a touch that the system cancels types nothing', async () => {
    const { getCompositionText } = await renderKeyboard();

    sendTouchEvents(
      pressKey('a'),
      [],
      'ResponderEnd',
      'ResponderTerminate',
      'TouchCancel',
    );
    await act(async () => {});

    expect(getCompositionText()).toBe('');
  });

  test('overlapping keys are all typed although Fabric releases the responder at each lift', async () => {
    const { textProxy } = await renderKeyboard({
      schemeId: 'english',
      field: NO_CAPITALS,
    });
    const [second, third] = [createTouch('b', 1), createTouch('c', 0)];

    const first = pressKey('a');
    sendTouchEvents(second, [first, second], 'ResponderStart');
    liftTouch(first, [second]);
    sendTouchEvents(third, [second, third], 'ResponderGrant', 'ResponderStart');
    liftTouch(second, [third]);
    sendTouchEvents(third, [], 'TouchEnd');

    expect(textProxy.getText()).toBe('abc');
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

    const touch = pressKey('a');
    expect(screen.queryByTestId('key-preview')).toBeNull();
    expect(screen.queryByTestId('buffer-toggle')).toBeNull();
    liftTouch(touch);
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
    pressKey('delete');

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
