import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { formatChordOutput } from '../../../engine/chord/chordOutput';
import type { Chord } from '../../../engine/chord/listSchemeChords';
import { SPACING } from '../../../styles/metrics';
import { ChordKeyCaps } from './ChordKeyCaps';

interface ChordRowProps {
  chord: Chord;
  caption?: string;
  trailing?: ReactNode;
  onPress(): void;
}

export function ChordRow({ chord, caption, trailing, onPress }: ChordRowProps) {
  return (
    <View style={styles.row}>
      <Touchable
        testID={`chord-${chord.keys.join('')}`}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.texts}>
          <AppText variant="body" numberOfLines={2}>
            {formatChordOutput(chord.output)}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" tone="secondary">
              {caption}
            </AppText>
          )}
        </View>
        <ChordKeyCaps keys={chord.keys} />
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1 },
});
