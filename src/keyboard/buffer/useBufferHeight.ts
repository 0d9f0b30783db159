import { useStore } from '../../hooks/useStore';
import { MIN_TARGET_SIZE, PANEL_MARGIN } from '../../styles/keyboardMetrics';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useBufferState } from './useBuffer';

export const BLOCK_ROW_HEIGHT = 40;
export const BUFFER_PADDING = 4;

/** Seven targets and a label need this width; below it, buttons drop a label or an icon. */
const MIN_LABELLED_WIDTH = 360;
/** The companion's preview is low like a landscape keyboard, yet too narrow for controls beside the blocks. */
const MIN_WIDE_WIDTH = 520;

/** `wide` puts the controls beside the blocks, since a phone in landscape has no height to spare. */
export function useBufferLayout(): 'narrow' | 'regular' | 'wide' {
  return useStore(useKeyboardRuntime().services.host, state => {
    if (state.isLandscape && !state.isTablet && state.width >= MIN_WIDE_WIDTH) {
      return 'wide';
    }
    return state.width < MIN_LABELLED_WIDTH ? 'narrow' : 'regular';
  });
}

/** The height never follows the content: a change would move the host's controls under the user's finger. */
export function useBufferHeight(): number {
  const isOpen = useBufferState(state => state.isOpen);
  const isEditing = useBufferState(state => state.isEditing);
  const layout = useBufferLayout();
  const isLow = useStore(
    useKeyboardRuntime().services.host,
    state => state.isLandscape && !state.isTablet,
  );
  if (!isOpen) {
    return 0;
  }
  const contentHeight =
    layout === 'wide'
      ? 2 * MIN_TARGET_SIZE
      : (isLow ? 1.5 : 3) * BLOCK_ROW_HEIGHT +
        (isEditing ? 2 : 1) * MIN_TARGET_SIZE;
  return PANEL_MARGIN + BUFFER_PADDING + contentHeight;
}
