import { memo, useCallback, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { getAccessibilityProps } from '../components/getAccessibilityProps';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useFeedback } from '../useFeedback';
import { usePalette } from '../usePalette';
import type { BlockDrag } from './BlockDrag';
import {
  BLOCK_HIT_SLOP,
  BlockFace,
  blockStyles,
  useBlockLabel,
  type BlockProps,
} from './BlockFace';
import { CaretLocator } from './CaretLocator';
import { useBufferAction, useBufferState } from './useBuffer';
import { useDragGesture } from './useDragGesture';
import type { Point } from './viewFrames';

interface EditableBlockProps extends BlockProps {
  drag: BlockDrag;
}

/** The check mark selects the block, a tap on the text puts the caret there, and a drag reorders. */
export const EditableBlock = memo(
  ({ drag, ...blockProps }: EditableBlockProps) => {
    const { block, index, end } = blockProps;
    const { session, services } = useKeyboardRuntime();
    const { editor } = session.buffer;
    const palette = usePalette();
    const feedback = useFeedback();
    const strings = useStrings(bufferStrings);
    const label = useBlockLabel(blockProps);
    const runAction = useBufferAction();
    const isSelected = useBufferState(state => state.selectedIds.has(block.id));
    const isDragged = useStore(
      drag.state,
      state => state.sourceIndex === index,
    );
    const dropSide = useStore(drag.state, ({ sourceIndex, targetIndex }) => {
      if (
        targetIndex !== index ||
        sourceIndex === null ||
        sourceIndex === index
      ) {
        return null;
      }
      return sourceIndex > index ? styles.dropBefore : styles.dropAfter;
    });
    const [tapPoint, setTapPoint] = useState<Point | null>(null);

    const setCaret = useCallback(
      (offset: number) => {
        setTapPoint(null);
        session.commitComposition();
        editor.setCaret(block.id, offset);
      },
      [session, editor, block.id],
    );
    const registerView = useCallback(
      (view: View) => drag.registerView(index, view),
      [drag, index],
    );
    const moveBlock = (targetIndex: number) =>
      runAction(() => editor.moveBlock(block.id, targetIndex));
    const { translation, responderProps } = useDragGesture({
      drag,
      index,
      onTap: setTapPoint,
      onDrop: moveBlock,
    });

    return (
      <View
        ref={registerView}
        collapsable={false}
        style={[styles.slot, isDragged && styles.raised]}
      >
        <Animated.View
          testID="buffer-block"
          accessible
          role="button"
          aria-label={label}
          accessibilityHint={strings.editAtEnd}
          hitSlop={BLOCK_HIT_SLOP}
          style={[
            blockStyles.target,
            isDragged && styles.dragged,
            { transform: translation.getTranslateTransform() },
          ]}
          {...responderProps}
          {...getAccessibilityProps(services.platform, () => setCaret(end), [
            { label: strings.moveEarlier, run: () => moveBlock(index - 1) },
            { label: strings.moveLater, run: () => moveBlock(index + 1) },
          ])}
        >
          <BlockFace
            {...blockProps}
            isSelected={isSelected}
            textOverlay={
              tapPoint && (
                <CaretLocator
                  fragment={blockProps}
                  point={tapPoint}
                  onLocate={setCaret}
                />
              )
            }
          />
        </Animated.View>
        <Pressable
          android_disableSound
          testID="buffer-block-check"
          role="checkbox"
          aria-checked={isSelected}
          aria-label={strings.select(label)}
          hitSlop={CHECK_HIT_SLOP}
          style={styles.check}
          onPress={() => {
            feedback.playHaptic('selection');
            editor.toggleSelection(block.id);
          }}
        />
        {dropSide && (
          <View
            style={[
              styles.dropMark,
              dropSide,
              { backgroundColor: palette.accentText },
            ]}
          />
        )}
      </View>
    );
  },
);

const CHECK_HIT_SLOP = { ...BLOCK_HIT_SLOP, left: 8 };

const styles = StyleSheet.create({
  slot: { maxWidth: '100%' },
  raised: { zIndex: 1 },
  dragged: { opacity: 0.92 },
  check: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 36 },
  dropMark: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    width: 4,
    borderRadius: 2,
  },
  dropBefore: { left: -2 },
  dropAfter: { right: -2 },
});
