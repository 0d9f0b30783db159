import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { Accent } from '../styles/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TileAppearance {
  icon?: IconName;
  /** One or two characters, shown when `icon` is absent. */
  glyph?: string;
  accent?: Accent;
}

export function IconTile({
  icon,
  glyph,
  accent = 'blue',
  size = 36,
}: TileAppearance & { size?: number }) {
  const { text, tint } = useColors().accents[accent];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 3,
          backgroundColor: tint,
        },
      ]}
    >
      {icon ? (
        <Icon name={icon} color={text} size={Math.round(size * 0.55)} />
      ) : (
        <AppText
          variant="heading"
          allowFontScaling={false}
          style={{
            color: text,
            fontSize: size * (glyph?.length === 1 ? 0.47 : 0.38),
            lineHeight: size * 0.7,
          }}
        >
          {glyph}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
