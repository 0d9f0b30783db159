import type { GestureResponderEvent } from 'react-native';
import { TouchResponder } from '../../../src/keyboard/touch/TouchResponder';
import { createTouchFixture } from './createTouchFixture';

test('a finger above the keys is reported once, although iOS repeats its event', () => {
  const responder = new TouchResponder(createTouchFixture().tracker);
  const listener = jest.fn();
  responder.setOrigin({ x: 0, y: 52 });
  responder.subscribeToBarTouches(listener);
  const event = {
    nativeEvent: {
      timestamp: 1000,
      changedTouches: [{ identifier: '1', pageX: 30, pageY: 25 }],
    },
  } as GestureResponderEvent;

  responder.handlers.onResponderStart?.(event);
  responder.handlers.onResponderStart?.(event);

  expect(listener.mock.calls).toEqual([[{ x: 30, y: 25 }]]);
});
