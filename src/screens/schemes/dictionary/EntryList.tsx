import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListCell } from '../../../components/ListCell';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import type { Lexicon } from '../../../lexicon/Lexicon';
import { SPACING } from '../../../styles/metrics';

const PAGE_ROW_COUNT = 200;
/** In heights of the list. */
const LOAD_THRESHOLD = 3;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

interface EntryListProps {
  lexicon: Lexicon;
  /** The entries to show, or null for all. */
  entryIndexes: readonly number[] | null;
  initialRow: number;
  onTopRowChange?(row: number): void;
}

/**
 * FlashList keeps a layout for each item, and no scroll view is tall enough for millions of rows, so the list holds a
 * range of rows around `initialRow` that grows as the user nears either end.
 */
export function EntryList({
  lexicon,
  entryIndexes,
  initialRow,
  onTopRowChange,
}: EntryListProps) {
  const contentStyle = useListContentStyle();
  const rowCount = entryIndexes?.length ?? lexicon.entryCount;
  const [initialStart] = useState(Math.max(0, initialRow - PAGE_ROW_COUNT));
  const [start, setStart] = useState(initialStart);
  const [end, setEnd] = useState(
    Math.min(rowCount, initialRow + PAGE_ROW_COUNT),
  );
  const rows = useMemo(
    () => Array.from({ length: end - start }, (_, index) => start + index),
    [start, end],
  );

  return (
    <FlashList
      testID="dictionary-entries"
      data={rows}
      keyExtractor={String}
      initialScrollIndex={
        initialRow > 0 ? initialRow - initialStart : undefined
      }
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [top] }) =>
        top && onTopRowChange?.(top.item)
      }
      onStartReached={() => setStart(Math.max(0, start - PAGE_ROW_COUNT))}
      onStartReachedThreshold={LOAD_THRESHOLD}
      onEndReached={() => setEnd(Math.min(rowCount, end + PAGE_ROW_COUNT))}
      onEndReachedThreshold={LOAD_THRESHOLD}
      renderItem={({ item: row }) => {
        const entryIndex = entryIndexes?.[row] ?? row;
        return (
          <ListCell isFirst={row === 0} isLast={row === rowCount - 1}>
            <View accessible testID="dictionary-entry" style={styles.row}>
              <AppText
                variant="body"
                selectable
                numberOfLines={3}
                style={styles.text}
              >
                {lexicon.getText(entryIndex)}
              </AppText>
              <AppText tone="secondary" numberOfLines={3} style={styles.code}>
                {lexicon.getCode(entryIndex)}
              </AppText>
            </View>
          </ListCell>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  code: { maxWidth: '55%', textAlign: 'right' },
});
