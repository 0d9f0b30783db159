import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const WIDTH = 20;

/** Fades out the row that scrolls before it, so that a cut item reads as more to come. */
export const EdgeFade = memo(function EdgeFadeView({
  color,
}: {
  color: string;
}) {
  const gradientId = useId();
  return (
    <View style={styles.fade}>
      <Svg width={WIDTH} height="100%" style={styles.gradient} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={color} stopOpacity={0} />
            <Stop offset="1" stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  gradient: { position: 'absolute' },
  fade: {
    width: WIDTH,
    marginLeft: -WIDTH,
    alignSelf: 'stretch',
    pointerEvents: 'none',
  },
});
