import { useEffect, useState } from 'react';
import { useStore } from '../hooks/useStore';
import { useKeyboardRuntime } from './KeyboardRuntime';

/** Tells the host nothing before the keyboard first appears: until then its size and the settings are defaults. */
export function useHostUpdates(height: number, backgroundColor: string): void {
  const { host } = useKeyboardRuntime().services;
  const isVisible = useStore(host, state => state.isVisible);
  const [hasAppeared, setHasAppeared] = useState(false);
  if (isVisible && !hasAppeared) {
    setHasAppeared(true);
  }

  useEffect(() => {
    if (hasAppeared) {
      host.setHeight(height);
      host.setBackgroundColor(backgroundColor);
    }
  }, [host, hasAppeared, height, backgroundColor]);

  useEffect(() => {
    if (hasAppeared) {
      host.notifyReady();
    }
  }, [host, hasAppeared]);
}
