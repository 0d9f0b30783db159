import type { BufferController } from '../../buffer/BufferController';
import type { BufferState } from '../../buffer/bufferState';
import { useStore } from '../../hooks/useStore';
import { useKeyboardRuntime } from '../KeyboardRuntime';

export function useBufferState<Value>(
  selectValue: (state: BufferState) => Value,
): Value {
  return useStore(useKeyboardRuntime().session.buffer.state, selectValue);
}

/** Returns a function that runs a Buffer action after committing the composition, which belongs at the present caret. */
export function useBufferAction() {
  const { session } = useKeyboardRuntime();
  return (action: (buffer: BufferController) => void) => {
    session.commitComposition();
    action(session.buffer);
  };
}
