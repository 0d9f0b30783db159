import { BufferController } from '../buffer/BufferController';
import type { Scheduler } from '../services/Scheduler';
import { KeyboardSession } from './KeyboardSession';
import type { SessionDependencies } from './SessionLifecycle';

/** Creates a session with its Buffer, and subscribes it to the field, the Buffer and the script setting. */
export function createSession(
  dependencies: Omit<SessionDependencies, 'buffer'> & { scheduler: Scheduler },
): KeyboardSession {
  const { textProxy, scheduler } = dependencies;
  const { settings } = dependencies.storage;
  const buffer = new BufferController({ textProxy, scheduler, settings });
  const session = new KeyboardSession({ ...dependencies, buffer });

  textProxy.subscribe(event =>
    event === 'fieldChange'
      ? session.handleFieldChange()
      : session.handleTextChange(),
  );
  buffer.state.subscribe(() => session.handleTextChange());

  let previousSettings = settings.getState();
  settings.subscribe(() => {
    const { script, traditionalRegion } = previousSettings;
    previousSettings = settings.getState();
    if (
      script !== previousSettings.script ||
      traditionalRegion !== previousSettings.traditionalRegion
    ) {
      session.reloadEngine();
    }
  });
  return session;
}
