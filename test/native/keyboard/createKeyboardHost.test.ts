import { createKeyboardHost } from '../../../src/native/keyboard/createKeyboardHost';
import type { Spec } from '../../../src/native/specs/NativeKeyboardHost';

function createFixture() {
  const removeListener = jest.fn();
  const nativeModule = {
    startObserving: jest.fn(),
    setBackgroundColor: jest.fn(),
    onStateChange: jest.fn(),
    onMemoryWarning: jest.fn(() => ({ remove: removeListener })),
  };
  const host = createKeyboardHost(nativeModule as unknown as Spec);
  const [[emitState]] = nativeModule.onStateChange.mock.calls;
  return { host, nativeModule, emitState, removeListener };
}

test('the keyboard is hidden and has no Full Access until the host reports', () => {
  expect(createFixture().host.getState()).toMatchObject({
    isVisible: false,
    hasFullAccess: false,
  });
});

test('a repeated state notifies once', () => {
  const { host, emitState } = createFixture();
  const listener = jest.fn();
  host.subscribe(listener);
  const state = { ...host.getState(), isVisible: true };

  emitState(state);
  emitState({ ...state });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(host.getState().isVisible).toBe(true);
});

test('the background colour is sent as an RGB number', () => {
  const { host, nativeModule } = createFixture();

  host.setBackgroundColor('#151B28');

  expect(nativeModule.setBackgroundColor).toHaveBeenCalledWith(0x151b28);
});

test('unsubscribing from memory warnings removes the native listener', () => {
  const { host, removeListener } = createFixture();

  host.subscribeToMemoryWarning(() => {})();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
