import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_SCHEME_OPTIONS } from '../../src/storage/builtinSchemes';
import {
  getKey,
  pressControls,
  renderKeyboard,
  runAccessibilityAction,
  tapKeys,
} from './renderKeyboard';

describe('bar', () => {
  test('a learned candidate is forgotten after a confirmation, and the composition stays', async () => {
    const { typeKeys, storage, getCompositionText } = await renderKeyboard();
    act(() => typeKeys('chifanle{Select:吃}{Select:烦}{Select:了},chifanle'));

    runAccessibilityAction('candidate-0', 'Forget');
    expect(screen.getByText('Forget “吃烦了”?')).toBeOnTheScreen();
    pressControls('forget-confirm');

    expect(storage.learning.findWords('pinyin', 'chi fan le')).toEqual([]);
    expect(getCompositionText()).toBe('chi fan le');
  });

  test('the candidate panel lists the learned words and forgets the chosen one', async () => {
    const { typeKeys, storage } = await renderKeyboard();
    act(() => typeKeys('chifanle{Select:吃}{Select:烦}{Select:了},chifanle'));

    pressControls('candidates-expand', 'candidates-forget');
    expect(screen.getByTestId('learned-word-0')).toHaveAccessibleName('吃烦了');
    pressControls('learned-word-0', 'forget-confirm');

    expect(storage.learning.findWords('pinyin', 'chi fan le')).toEqual([]);
    expect(screen.getByTestId('candidate-panel')).toBeOnTheScreen();
  });

  test('the candidate panel has no Forget button without a learned word', async () => {
    await renderKeyboard();
    tapKeys('n', 'i');

    pressControls('candidates-expand');

    expect(screen.queryByTestId('candidates-forget')).toBeNull();
  });

  test('a screen reader finds only the visible half of the bar', async () => {
    await renderKeyboard();
    expect(screen.queryByTestId('candidates-expand')).toBeNull();
    expect(screen.queryByTestId('composition')).toBeNull();

    tapKeys('n');

    expect(screen.queryByTestId('pet')).toBeNull();
    expect(screen.queryByTestId('buffer-toggle')).toBeNull();
    expect(screen.queryByTestId('suggestions-dismiss')).toBeNull();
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
      fireEvent(screen.getByTestId(testId), 'accessibilityTap'),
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
