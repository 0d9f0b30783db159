import { BufferTools } from '../buffer/tools/BufferTools';
import { LexiconCatalog } from '../lexicon/LexiconCatalog';
import type { KeyboardServices } from '../services/Services';
import { createSession } from '../session/createSession';
import { createKeyboardStorage } from '../storage/createKeyboardStorage';
import type { KeyboardRuntime } from './KeyboardRuntime';

/** Builds the one runtime that serves every appearance of the keyboard, and ties it to the host's lifecycle. */
export function createKeyboardRuntime(
  services: KeyboardServices,
): KeyboardRuntime {
  const { host } = services;
  const storage = createKeyboardStorage(services);
  const lexicons = new LexiconCatalog(services.mappedFiles);
  const session = createSession({
    ...services,
    storage,
    lexicons,
    getEmojiVersion: () => host.getState().emojiVersion,
  });
  const tools = new BufferTools({
    ...services,
    buffer: session.buffer,
    storage,
  });

  let previousState = { isVisible: false, hasFullAccess: false };
  function applyHostState(): void {
    const { isVisible, hasFullAccess } = host.getState();
    const wasVisible = previousState.isVisible;
    if (
      isVisible === wasVisible &&
      hasFullAccess === previousState.hasFullAccess
    ) {
      return;
    }
    previousState = { isVisible, hasFullAccess };
    tools.closePanel();
    if (isVisible) {
      // Also when only Full Access has changed, which keeps the Buffer's draft.
      storage.open({ hasFullAccess });
      session.start();
    } else if (wasVisible) {
      session.end();
      storage.close();
    }
  }

  host.subscribe(applyHostState);
  host.subscribeToMemoryWarning(() => session.releaseCaches());
  applyHostState();
  return { session, tools, storage, lexicons, services };
}
