import { ScrollView, StyleSheet } from 'react-native';
import { useBufferLayout } from '../buffer/useBufferHeight';
import { KeyboardButton } from '../components/KeyboardButton';

interface GridButton {
  testID: string;
  label: string;
  isSelected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ButtonGrid({ buttons }: { buttons: readonly GridButton[] }) {
  const cellStyle = styles[useBufferLayout()];
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.grid}>
      {buttons.map(button => (
        <KeyboardButton
          key={button.testID}
          {...button}
          variant={button.isSelected ? 'primary' : 'fill'}
          style={[styles.cell, cellStyle]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Yoga resolves a percentage `minWidth` against the grid's parent, so padding on the grid would drop a column.
  list: { marginHorizontal: 7 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: 4,
  },
  cell: { maxWidth: '100%' },
  narrow: { minWidth: '50%' },
  regular: { minWidth: '33.3%' },
  wide: { minWidth: '16.6%' },
});
