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
    <ScrollView contentContainerStyle={styles.grid}>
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
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 7,
    paddingBottom: 4,
  },
  cell: { maxWidth: '100%' },
  narrow: { minWidth: '50%' },
  regular: { minWidth: '33.3%' },
  wide: { minWidth: '16.6%' },
});
