import { useMemo, type ComponentType } from 'react';
import { useStore } from '../../src/hooks/useStore';
import { Keyboard } from '../../src/keyboard/Keyboard';
import { KeyboardProvider } from '../../src/keyboard/KeyboardProvider';
import type { KeyboardRuntime } from '../../src/keyboard/KeyboardRuntime';
import type { ReadableStore } from '../../src/services/Store';
import type { DomTextProxy } from '../standIns/DomTextProxy';
import type { MemoryKeyboardHost } from '../standIns/MemoryKeyboardHost';
import type { PreviewControls } from './controls';
import { HostApp } from './HostApp';

interface PhoneProps {
  controls: ReadableStore<PreviewControls>;
  host: MemoryKeyboardHost;
  textProxy: DomTextProxy;
  keyboard: KeyboardRuntime;
  createCompanion(): ComponentType;
}

/** The foreground app above the keyboard, which stays mounted while hidden, as it does on a phone. */
export function Phone({
  controls,
  host,
  textProxy,
  keyboard,
  createCompanion,
}: PhoneProps) {
  const app = useStore(controls, state => state.app);
  const language = useStore(controls, state => state.language);
  const isVisible = useStore(host, state => state.isVisible);
  const height = useStore(host.requests, state => state.height);
  const isSecure = useStore(
    textProxy.focus,
    ({ field }) => field?.type === 'password',
  );
  // Switching to the companion app launches it afresh.
  const Companion = useMemo(
    () => (app === 'companion' ? createCompanion() : null),
    [app, createCompanion],
  );

  return (
    <div className="phone" data-app={app}>
      <div className="foreground-app">
        {Companion ? <Companion /> : <HostApp language={language} />}
      </div>
      <div
        className="keyboard"
        data-testid="keyboard-window"
        data-keeps-focus
        hidden={!isVisible}
        style={{ height }}
      >
        <KeyboardProvider runtime={keyboard}>
          <Keyboard />
        </KeyboardProvider>
      </div>
      {isSecure && !isVisible && (
        <div
          className="system-keyboard"
          data-testid="system-keyboard"
          data-keeps-focus
        >
          iOS shows its own keyboard in a secure field.
        </div>
      )}
    </div>
  );
}
