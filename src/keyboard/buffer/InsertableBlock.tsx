import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { getAccessibilityProps } from '../components/getAccessibilityProps';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { usePalette } from '../usePalette';
import {
  BLOCK_HIT_SLOP,
  BlockFace,
  blockStyles,
  useBlockLabel,
  type BlockProps,
} from './BlockFace';
import { ProgressFill } from './ProgressFill';
import { useBufferAction } from './useBuffer';
import { HOLD_DURATION_MS, useHoldGesture } from './useHoldGesture';

interface InsertableBlockProps extends BlockProps {
  /** True from the end of a hold until the finger lifts. */
  onHeldChange(isHeld: boolean): void;
}

/** A tap inserts this block; a hold inserts all. */
export const InsertableBlock = memo(
  ({ onHeldChange, ...blockProps }: InsertableBlockProps) => {
    const { id } = blockProps.block;
    const { session, services } = useKeyboardRuntime();
    const { timedInsertion } = session.buffer;
    const palette = usePalette();
    const strings = useStrings(bufferStrings);
    const runAction = useBufferAction();
    const countdown = useStore(timedInsertion.state, state =>
      state.countdown?.blockId === id ? state.countdown : null,
    );
    const insertBlock = () => runAction(buffer => buffer.insertBlock(id));
    const insertAll = () => runAction(buffer => buffer.insertAllBlocks());
    const { viewRef, isPressed, responderProps } = useHoldGesture({
      onTap: insertBlock,
      onHold() {
        onHeldChange(true);
        insertAll();
      },
      onEnd: () => onHeldChange(false),
    });

    return (
      <View
        ref={viewRef}
        testID="buffer-block"
        accessible
        role="button"
        aria-label={useBlockLabel(blockProps)}
        accessibilityHint={strings.insert}
        hitSlop={BLOCK_HIT_SLOP}
        style={[blockStyles.target, isPressed && styles.pressed]}
        {...responderProps}
        {...getAccessibilityProps(services.platform, insertBlock, [
          { label: strings.insertAll, run: insertAll },
        ])}
      >
        <BlockFace
          {...blockProps}
          background={
            <>
              {isPressed && (
                <ProgressFill
                  durationMs={HOLD_DURATION_MS}
                  color={palette.accentText}
                />
              )}
              {countdown && (
                <ProgressFill
                  key={countdown.endTime}
                  durationMs={countdown.durationMs}
                  color={palette.accentText}
                  style={styles.countdown}
                />
              )}
            </>
          }
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  countdown: { height: 3, opacity: 1 },
});
