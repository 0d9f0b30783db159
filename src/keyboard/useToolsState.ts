import { useCallback, useSyncExternalStore } from 'react';
import type { BufferTools } from '../buffer/tools/BufferTools';
import { useKeyboardRuntime } from './KeyboardRuntime';

type ToolsState = ReturnType<BufferTools['state']['getState']>;

/** Undefined in the app's live preview, which has no tools. */
export function useToolsState<Value>(
  selectValue: (state: ToolsState) => Value,
): Value | undefined {
  const { tools } = useKeyboardRuntime();
  const subscribe = useCallback(
    (listener: () => void) => tools?.state.subscribe(listener) ?? (() => {}),
    [tools],
  );
  return useSyncExternalStore(subscribe, () =>
    tools === null ? undefined : selectValue(tools.state.getState()),
  );
}
