import type { Store } from '../../src/services/Store';
import type { KeyboardSession } from '../../src/session/KeyboardSession';
import { isFieldElement, type DomTextProxy } from '../standIns/DomTextProxy';
import type { MemoryKeyboardHost } from '../standIns/MemoryKeyboardHost';
import type { PreviewControls } from './controls';

/** No event reports a focused field that was unmounted, or a value that a script set. */
const FIELD_POLL_INTERVAL_MS = 100;
const MIN_TABLET_SIZE = 600;

/** On a phone, only a completed tap outside the field and the keyboard takes the focus away. */
export function connectFocus(textProxy: DomTextProxy): void {
  const synchronize = () => textProxy.synchronize();
  document.addEventListener('focusin', ({ target }) => {
    if (isFieldElement(target)) {
      // Keeps a touch device's own keyboard down.
      target.setAttribute('virtualkeyboardpolicy', 'manual');
    }
    synchronize();
  });
  document.addEventListener('selectionchange', synchronize);
  // An edit fires `select`, on which react-native-web would end every touch that is still down.
  window.addEventListener('select', event => event.stopPropagation(), true);
  setInterval(synchronize, FIELD_POLL_INTERVAL_MS);

  // Decided at the press, because the rising keyboard may be under the pointer at the release.
  let keepsFocus = true;
  function handlePress(event: MouseEvent): void {
    const isOnField = isFieldElement(event.target);
    keepsFocus =
      isOnField ||
      event
        .composedPath()
        .some(
          node => node instanceof HTMLElement && 'keepsFocus' in node.dataset,
        );
    if (!isOnField) {
      event.preventDefault();
    }
  }
  function handleClick(): void {
    if (!keepsFocus) {
      textProxy.focus.getState().field?.blur();
      synchronize();
    }
    keepsFocus = true;
  }
  document.addEventListener('mousedown', handlePress, true);
  document.addEventListener('click', handleClick, true);
}

/** Derives the keyboard host's state from the controls, the focus and the window. */
export function connectHost(
  host: MemoryKeyboardHost,
  textProxy: DomTextProxy,
  controls: Store<PreviewControls>,
): void {
  function updateHost(): void {
    const {
      platform,
      colorScheme,
      language,
      prefersReducedMotion,
      hasFullAccess,
      needsGlobeKey,
      isScreenReaderEnabled,
    } = controls.getState();
    const { innerWidth, innerHeight } = window;
    const usesSystemKeyboard =
      platform === 'ios' && textProxy.getTraits().isSecure;
    host.setState({
      colorScheme,
      language,
      prefersReducedMotion,
      needsGlobeKey,
      isScreenReaderEnabled,
      hasFullAccess: hasFullAccess || platform === 'android',
      isVisible:
        textProxy.focus.getState().field !== null && !usesSystemKeyboard,
      width: innerWidth,
      isLandscape: innerWidth > innerHeight,
      isTablet: Math.min(innerWidth, innerHeight) >= MIN_TABLET_SIZE,
    });
  }

  controls.subscribe(updateHost);
  textProxy.focus.subscribe(updateHost);
  window.addEventListener('resize', updateHost);
  host.subscribe(() => {
    if (!host.getState().isVisible && !textProxy.getTraits().isSecure) {
      textProxy.focus.getState().field?.blur();
    }
  });
  updateHost();
}

function getKeyAction(
  event: KeyboardEvent,
  session: KeyboardSession,
): (() => void) | undefined {
  const { isComposing, scheme } = session.mode.getState();
  const { highlightedIndex } = session.composition.getState();
  if (/^[1-9]$/.test(event.key) && isComposing && scheme.layoutId !== 't9') {
    return () => session.selectCandidate(Number(event.key) - 1);
  }
  if (event.key.length === 1) {
    return () => session.typeCharacter(event.key);
  }
  const moveBy = (step: number) => () =>
    isComposing
      ? session.highlightCandidate(highlightedIndex + step)
      : session.moveCaret(step);
  const actions: Record<string, () => void> = {
    Backspace: () => session.deleteBackward({ isRepeat: event.repeat }),
    Enter: () => session.pressReturn(),
    Escape: () => session.clearComposition(),
    ArrowLeft: moveBy(-1),
    ArrowRight: moveBy(1),
  };
  return event.shiftKey ? undefined : actions[event.key];
}

/** Sends the computer's keys to the session while the keyboard is shown. */
export function connectComputerKeys(
  session: KeyboardSession,
  host: MemoryKeyboardHost,
): void {
  document.addEventListener(
    'keydown',
    event => {
      const isTyping =
        event.isTrusted &&
        host.getState().isVisible &&
        !event.ctrlKey &&
        !event.metaKey &&
        !event.altKey;
      const action = isTyping ? getKeyAction(event, session) : undefined;
      if (action) {
        event.preventDefault();
        event.stopPropagation();
        action();
      }
    },
    true,
  );
}
