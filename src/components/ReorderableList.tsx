import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { SPACING } from '../styles/metrics';
import { ReorderableItem } from './ReorderableItem';
import { moveItem, type Drag } from './reorderGeometry';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Names the item in its handle's accessibility label. */
  getLabel(item: Item): string;
  /** Returns a `Row`; the list draws the card and the handle. */
  renderItem(item: Item): ReactNode;
  onReorder(items: Item[]): void;
}

export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>) {
  const drag = useSharedValue<Drag | null>(null);
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({});
  const heights = items.map(item => heightsByKey[getKey(item)] ?? 0);
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <ReorderableItem
          key={getKey(item)}
          index={index}
          itemCount={items.length}
          label={getLabel(item)}
          heights={heights}
          drag={drag}
          onHeightChange={height =>
            setHeightsByKey(previous => ({
              ...previous,
              [getKey(item)]: height,
            }))
          }
          onMove={targetIndex => {
            if (targetIndex !== index) {
              onReorder(moveItem(items, index, targetIndex));
            }
            drag.set(null);
          }}
        >
          {renderItem(item)}
        </ReorderableItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -SPACING.sm },
});
