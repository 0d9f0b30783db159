import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../hooks/useColors';
import { useStrings } from '../hooks/useStrings';
import { componentStrings } from '../localization/componentStrings';
import { MIN_TARGET_SIZE, SPACING } from '../styles/metrics';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { getDropIndex, getItemOffset, type Drag } from './reorderGeometry';
import { Touchable } from './Touchable';

const SHIFT_DURATION_MS = 140;
const DRAG_THRESHOLD = 4;

interface ReorderableItemProps {
  index: number;
  itemCount: number;
  label: string;
  /** The height of every item, gap included, in list order. */
  heights: readonly number[];
  drag: SharedValue<Drag | null>;
  onHeightChange(height: number): void;
  onMove(targetIndex: number): void;
  children: ReactNode;
}

/** Dragging the handle moves the item; tapping it shows buttons that do the same. */
export function ReorderableItem({
  index,
  itemCount,
  label,
  heights,
  drag,
  onHeightChange,
  onMove,
  children,
}: ReorderableItemProps) {
  const colors = useColors();
  const strings = useStrings(componentStrings);
  const [showsButtons, setShowsButtons] = useState(false);

  const pan = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(event => drag.set({ index, offset: event.translationY }))
    .onEnd((event, isCompleted) => {
      const offset = isCompleted ? event.translationY : 0;
      scheduleOnRN(onMove, getDropIndex({ index, offset }, heights));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const isDragged = currentDrag?.index === index;
    const offset = currentDrag ? getItemOffset(index, currentDrag, heights) : 0;
    const isShifting = currentDrag !== null && !isDragged;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        {
          translateY: isShifting
            ? withTiming(offset, { duration: SHIFT_DURATION_MS })
            : offset,
        },
        { scale: isDragged ? 1.02 : 1 },
      ],
    };
  }, [drag, heights, index]);

  return (
    <Animated.View
      style={[styles.item, animatedStyle]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <Card isPadded={false}>
        <View style={styles.line}>
          <View style={styles.content}>{children}</View>
          <GestureDetector gesture={pan}>
            <Touchable
              aria-label={strings.reorder(label)}
              aria-expanded={showsButtons}
              onPress={() => setShowsButtons(!showsButtons)}
              style={styles.handle}
            >
              <Icon
                name="reorder-three-outline"
                size={24}
                color={colors.secondaryText}
              />
            </Touchable>
          </GestureDetector>
        </View>
        {showsButtons && (
          <View style={styles.buttons}>
            <Button
              isCompact
              variant="secondary"
              icon="arrow-up"
              label={strings.moveUp}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
              style={styles.button}
            />
            <Button
              isCompact
              variant="secondary"
              icon="arrow-down"
              label={strings.moveDown}
              isDisabled={index === itemCount - 1}
              onPress={() => onMove(index + 1)}
              style={styles.button}
            />
          </View>
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  line: { flexDirection: 'row', paddingRight: SPACING.xs },
  content: { flex: 1, marginRight: -SPACING.md },
  handle: {
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: 0,
  },
  button: { flex: 1 },
});
