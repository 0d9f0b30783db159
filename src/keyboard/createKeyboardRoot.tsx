import type { ComponentType } from 'react';
import type { KeyboardServices } from '../services/Services';
import { createKeyboardRuntime } from './createKeyboardRuntime';
import { Keyboard } from './Keyboard';
import { KeyboardProvider } from './KeyboardProvider';

/** The runtime is created outside React, so that it outlives a remount of the root view. */
export function createKeyboardRoot(services: KeyboardServices): ComponentType {
  const runtime = createKeyboardRuntime(services);
  return function KeyboardRoot() {
    return (
      <KeyboardProvider runtime={runtime}>
        <Keyboard />
      </KeyboardProvider>
    );
  };
}
