import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY } from '../../styles/keyboardMetrics';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useToolsState } from '../useToolsState';
import {
  BLOCK_HIT_SLOP,
  BlockFace,
  blockStyles,
  useBlockLabel,
  type BlockProps,
} from './BlockFace';
import { useBufferState } from './useBuffer';

/** While a tool waits, a tap adds this block to its input or takes it out. */
export const SelectableBlock = memo((blockProps: BlockProps) => {
  const { id } = blockProps.block;
  const { editor } = useKeyboardRuntime().session.buffer;
  const isSelected = useBufferState(state => state.selectedIds.has(id));
  const isLocked = useToolsState(state => state.status === 'waiting');
  return (
    <Pressable
      android_disableSound
      testID="buffer-block"
      role="checkbox"
      aria-checked={isSelected}
      aria-label={useBlockLabel(blockProps)}
      disabled={isLocked}
      hitSlop={BLOCK_HIT_SLOP}
      style={({ pressed }) => [blockStyles.target, pressed && styles.pressed]}
      onPress={() => editor.toggleSelection(id)}
    >
      <BlockFace {...blockProps} caretOffset={null} isSelected={isSelected} />
    </Pressable>
  );
});

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
