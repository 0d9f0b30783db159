import { act } from '@testing-library/react-native';
import type { ViewProps } from 'react-native';

export interface TestTouch {
  identifier: number;
  pageX: number;
  pageY: number;
}

export const FIRST_TOUCH: TestTouch = { identifier: 0, pageX: 20, pageY: 20 };

/** Calls the handlers of `view`, in order, for an event in which `touch` changed. */
export function sendTouchEvent(
  view: { props: ViewProps },
  touch: TestTouch,
  ...handlerNames: (keyof ViewProps)[]
): void {
  const event = {
    nativeEvent: { changedTouches: [touch] },
    preventDefault() {},
  };
  handlerNames.forEach(name =>
    act(() => (view.props[name] as (touchEvent: object) => void)(event)),
  );
}
