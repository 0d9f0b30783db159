import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CHORD_KEY_ROWS,
  type KeyboardHalf,
} from '../../../engine/chord/chordKeys';

const COLUMN_COUNT = CHORD_KEY_ROWS[0].left.length;

interface HalfKeyGridProps {
  half: KeyboardHalf;
  renderKey(key: string): ReactNode;
}

/** The keys of one thumb, where the orthogonal layout has them. */
export function HalfKeyGrid({ half, renderKey }: HalfKeyGridProps) {
  return (
    <View style={styles.grid}>
      {CHORD_KEY_ROWS.map(row => (
        <View key={row.left} style={styles.row}>
          {Array.from(row[half], key => (
            <View key={key} style={styles.cell}>
              {renderKey(key)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { width: `${100 / COLUMN_COUNT}%` },
});
