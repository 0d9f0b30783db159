import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardButton } from '../components/KeyboardButton';

interface GridButton {
  testID: string;
  label: string;
  isSelected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ButtonGrid({ buttons }: { buttons: readonly GridButton[] }) {
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      {buttons.map(button => (
        <KeyboardButton
          key={button.testID}
          {...button}
          variant={button.isSelected ? 'primary' : 'fill'}
          style={styles.cell}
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
  cell: { minWidth: '33.3%', maxWidth: '100%', flexGrow: 1 },
});
