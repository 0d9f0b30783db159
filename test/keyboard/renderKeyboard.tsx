import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Keyboard } from '../../src/keyboard/Keyboard';
import { KeyboardProvider } from '../../src/keyboard/KeyboardProvider';
import { getCenter, type Frame } from '../../src/keyboard/layout/keyGeometry';
import { createSessionFixture } from '../support/createSessionFixture';

/** The keys' area starts here on the page. */
const KEYS_PAGE_Y = 52;

export const getKey = (keyId: string) => screen.getByTestId(`key-${keyId}`);

/** Sends responder events, in order, for one finger on the centre of a key. */
export function sendKeyEvents(keyId: string, ...eventNames: string[]) {
  const { x, y } = getCenter(
    StyleSheet.flatten(getKey(keyId).props.style) as Frame,
  );
  const touch = {
    identifier: 0,
    locationX: x,
    locationY: y,
    pageX: x,
    pageY: y + KEYS_PAGE_Y,
  };
  const handlers = screen.getByTestId('keys').props;
  act(() =>
    eventNames.forEach(name =>
      handlers[`onResponder${name}`]({
        nativeEvent: { changedTouches: [touch] },
        preventDefault() {},
      }),
    ),
  );
}

export function tapKeys(...keyIds: string[]) {
  keyIds.forEach(keyId =>
    sendKeyEvents(keyId, 'Grant', 'Start', 'End', 'Release'),
  );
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
