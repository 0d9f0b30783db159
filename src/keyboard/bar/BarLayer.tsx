import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface BarLayerProps {
  isVisible: boolean;
  barHeight: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Hides by moving out of its clipping parent, which needs no layout pass and keeps its native views.
 * `display: 'none'` would destroy them on iOS.
 */
export function BarLayer({
  isVisible,
  barHeight,
  style,
  children,
}: BarLayerProps) {
  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.layer,
        {
          height: barHeight,
          transform: [{ translateY: isVisible ? 0 : barHeight }],
        },
        style,
      ]}
      collapsable={false}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
  },
});
