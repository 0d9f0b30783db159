import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Keyboard } from '../../src/keyboard/Keyboard';
import { KeyboardProvider } from '../../src/keyboard/KeyboardProvider';
import { getCenter, type Frame } from '../../src/keyboard/layout/keyGeometry';
import { createSessionFixture } from '../support/createSessionFixture';

/** The keys' area starts here on the page. */
const KEYS_PAGE_Y = 52;

export const getKey = (keyId: string) => screen.getByTestId(`key-${keyId}`);

/** A finger on the centre of a key. */
export function createTouch(keyId: string, identifier = 0) {
  const { x, y } = getCenter(
    StyleSheet.flatten(getKey(keyId).props.style) as Frame,
  );
  return {
    identifier,
    locationX: x,
    locationY: y,
    pageX: x,
    pageY: y + KEYS_PAGE_Y,
  };
}

type Touch = ReturnType<typeof createTouch>;

/** Calls the keys' handlers, in order, for `touch`. `touches` are all the fingers that are down. */
export function sendTouchEvents(
  touch: Touch,
  touches: Touch[],
  ...eventNames: string[]
) {
  const handlers = screen.getByTestId('keys').props;
  const event = {
    nativeEvent: { changedTouches: [touch], touches },
    preventDefault() {},
  };
  act(() => eventNames.forEach(name => handlers[`on${name}`](event)));
}

export function pressKey(keyId: string): Touch {
  const touch = createTouch(keyId);
  sendTouchEvents(touch, [touch], 'ResponderGrant', 'ResponderStart');
  return touch;
}

export function liftTouch(touch: Touch, remainingTouches: Touch[] = []) {
  sendTouchEvents(
    touch,
    remainingTouches,
    'ResponderEnd',
    'ResponderRelease',
    'TouchEnd',
  );
}

export function tapKeys(...keyIds: string[]) {
  keyIds.forEach(keyId => {
    const touch = pressKey(keyId);
    liftTouch(touch);
  });
}

export function runAccessibilityAction(testId: string, actionName: string) {
  act(() =>
    screen
      .getByTestId(testId)
      .props.onAccessibilityAction({ nativeEvent: { actionName } }),
  );
}

export function pressControls(...testIds: string[]) {
  testIds.forEach(testId => fireEvent.press(screen.getByTestId(testId)));
}

export async function renderKeyboard(
  options?: Parameters<typeof createSessionFixture>[0],
) {
  const fixture = await createSessionFixture(options);
  render(
    <KeyboardProvider runtime={fixture.runtime}>
      <Keyboard />
    </KeyboardProvider>,
  );
  return fixture;
}
