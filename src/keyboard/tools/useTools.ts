import type { BufferTools } from '../../buffer/tools/BufferTools';
import { useKeyboardRuntime } from '../KeyboardRuntime';

/** For the views inside `ToolPanel`, which never opens in a keyboard without tools. */
export function useTools(): BufferTools {
  const { tools } = useKeyboardRuntime();
  if (tools === null) {
    throw new Error('useTools: KeyboardRuntime.tools is null');
  }
  return tools;
}
