import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { getKeyHalf } from '../../../engine/chord/chordKeys';
import { formatSound } from '../../../engine/chord/chordOutput';
import {
  ZERO_INITIAL,
  type ChordGesture,
} from '../../../engine/chord/chordSchemes';
import { useColors } from '../../../hooks/useColors';
import { useStrings } from '../../../hooks/useStrings';
import { chordStrings } from '../../../localization/chordStrings';
import {
  MAX_CONTROL_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../../../styles/metrics';
import { ChordKeyCaps, HALF_ACCENTS } from './ChordKeyCaps';
import { HalfKeyGrid } from './HalfKeyGrid';

interface GestureChartProps {
  title: string;
  /** The gestures of one thumb. */
  gestures: readonly ChordGesture[];
}

export function GestureChart({ title, gestures }: GestureChartProps) {
  const strings = useStrings(chordStrings);
  const colors = useColors();
  const half = getKeyHalf(gestures[0].keys[0]) ?? 'left';
  const accent = colors.accents[HALF_ACCENTS[half]];
  const formatSounds = (sounds: readonly string[]) =>
    sounds.map(sound =>
      sound === ZERO_INITIAL ? strings.noInitial : formatSound(sound),
    );

  function renderKey(key: string) {
    const sounds = formatSounds(
      gestures.find(gesture => gesture.keys === key)?.sounds ?? [],
    );
    return (
      <View accessible style={[styles.key, { backgroundColor: accent.tint }]}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[
            styles.letter,
            ',.'.includes(key) && styles.lowPunctuation,
            { color: accent.text },
          ]}
        >
          {key.toUpperCase()}
        </AppText>
        <AppText
          variant={sounds.length > 1 ? 'label' : 'heading'}
          isCentered
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={sounds.length > 1 && styles.stackedSounds}
        >
          {sounds.join('\n')}
        </AppText>
      </View>
    );
  }

  return (
    <Card title={`${title} · ${strings.halves[half]}`}>
      <AppText variant="label" tone="secondary">
        {strings.tap}
      </AppText>
      <View style={styles.taps}>
        <HalfKeyGrid half={half} renderKey={renderKey} />
      </View>
      <AppText variant="label" tone="secondary">
        {strings.slide}
      </AppText>
      <View style={styles.slides}>
        {gestures
          .filter(({ keys }) => keys.length > 1)
          .map(({ keys, sounds }) => (
            <View key={keys} accessible style={styles.slide}>
              <ChordKeyCaps keys={Array.from(keys)} />
              <AppText variant="heading" style={styles.slideSounds}>
                {formatSounds(sounds).join(' ')}
              </AppText>
            </View>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  taps: { marginHorizontal: -2, marginTop: -SPACING.sm },
  key: {
    flex: 1,
    minHeight: 52,
    margin: 2,
    paddingTop: 3,
    alignItems: 'center',
    borderRadius: RADIUS.sm,
  },
  letter: { fontSize: 12, lineHeight: 16 },
  lowPunctuation: { top: -5, fontSize: 16, fontWeight: '800' },
  stackedSounds: { lineHeight: 15 },
  slides: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
  slide: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  slideSounds: { flex: 1, fontSize: 15 },
});
