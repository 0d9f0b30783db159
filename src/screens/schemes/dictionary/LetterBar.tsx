import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { MIN_TARGET_SIZE, SPACING } from '../../../styles/metrics';
import type { LetterSection } from './searchLexicon';

interface LetterBarProps {
  sections: readonly LetterSection[];
  /** The letter of the topmost visible entry. */
  currentLetter: string | undefined;
  onSelect(section: LetterSection): void;
}

export function LetterBar({
  sections,
  currentLetter,
  onSelect,
}: LetterBarProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.letters}
    >
      {sections.map(section => (
        <Button
          key={section.letter}
          isCompact
          variant={section.letter === currentLetter ? 'primary' : 'plain'}
          label={section.letter.toUpperCase()}
          style={styles.letter}
          onPress={() => onSelect(section)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.xs },
  letters: { paddingHorizontal: SPACING.md },
  letter: { minWidth: MIN_TARGET_SIZE },
});
