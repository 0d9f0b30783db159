import { useMemo } from 'react';
import { useMode } from './Surface';

/** Reads stored data once a session, since the app can change it only between sessions. `read` must be memoised. */
export function useSessionRead<Value>(read: () => Value): Value {
  const sessionId = useMode(mode => mode.sessionId);
  return useMemo(() => ({ sessionId, value: read() }), [read, sessionId]).value;
}
