import type { BufferController } from '../../buffer/BufferController';
import type { BufferState } from '../../buffer/bufferState';
import type { ToolState } from '../../buffer/tools/toolState';
import { useStore } from '../../hooks/useStore';
import { Store } from '../../services/Store';
import { useKeyboardRuntime } from '../KeyboardRuntime';

const NO_TOOLS = new Store<ToolState>({ panel: null, status: 'idle' });

export function useBufferState<Value>(
  selectValue: (state: BufferState) => Value,
): Value {
  return useStore(useKeyboardRuntime().session.buffer.state, selectValue);
}

export function useToolState<Value>(
  selectValue: (state: ToolState) => Value,
): Value {
  return useStore(useKeyboardRuntime().tools?.state ?? NO_TOOLS, selectValue);
}

/** Returns a function that runs a Buffer action after committing the composition, which belongs at the present caret. */
export function useBufferAction() {
  const { session } = useKeyboardRuntime();
  return (action: (buffer: BufferController) => void) => {
    session.commitComposition();
    action(session.buffer);
  };
}
