import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStore } from '../hooks/useStore';
import type { ModeState } from '../session/sessionState';
import { KeyActions } from './KeyActions';
import { useKeyboardRuntime, type KeyboardRuntime } from './KeyboardRuntime';
import { TouchResponder } from './touch/TouchResponder';
import { TouchTracker } from './touch/TouchTracker';
import { useFeedback, type KeyboardFeedback } from './useFeedback';
import { ViewController, type ViewState } from './ViewController';

/** The objects behind the keyboard's views. They keep their identity while it is mounted. */
interface Surface {
  view: ViewController;
  actions: KeyActions;
  tracker: TouchTracker;
  responder: TouchResponder;
}

export const SurfaceContext = createContext<Surface | null>(null);

function createSurface(
  runtime: KeyboardRuntime,
  feedback: KeyboardFeedback,
): Surface {
  const view = new ViewController(runtime);
  const actions = new KeyActions(runtime, view, feedback);
  const tracker = new TouchTracker({
    scheduler: runtime.services.scheduler,
    getMode: () => runtime.session.mode.getState(),
    emitEvent: event => actions.handleEvent(event),
  });
  return { view, actions, tracker, responder: new TouchResponder(tracker) };
}

/** Resets the surface, and so stops its timers, whenever the keyboard hides or the field changes. */
export function useSurfaceInstance(): Surface {
  const runtime = useKeyboardRuntime();
  const feedback = useFeedback();
  const surface = useMemo(
    () => createSurface(runtime, feedback),
    [runtime, feedback],
  );

  useEffect(() => {
    const { mode, composition } = runtime.session;
    let { sessionId, field } = mode.getState();
    function resetSurface() {
      surface.tracker.cancelTouches();
      surface.actions.reset();
      surface.view.reset();
    }
    resetSurface();
    const unsubscribeFromMode = mode.subscribe(() => {
      const state = mode.getState();
      const hasChanged =
        state.sessionId !== sessionId || state.field.kind !== field.kind;
      ({ sessionId, field } = state);
      if (hasChanged) {
        resetSurface();
      }
    });
    const unsubscribeFromComposition = composition.subscribe(() =>
      surface.view.handleCompositionChange(),
    );
    return () => {
      unsubscribeFromMode();
      unsubscribeFromComposition();
      resetSurface();
    };
  }, [runtime, surface]);

  return surface;
}

export function useSurface(): Surface {
  const surface = useContext(SurfaceContext);
  if (surface === null) {
    throw new Error('useSurface: no Keyboard is above this component');
  }
  return surface;
}

export function useViewState<Value>(
  selectValue: (state: ViewState) => Value,
): Value {
  return useStore(useSurface().view.state, selectValue);
}

export function useMode<Value>(
  selectValue: (state: ModeState) => Value,
): Value {
  return useStore(useKeyboardRuntime().session.mode, selectValue);
}
