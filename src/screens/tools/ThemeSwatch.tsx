import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useEnvironment } from '../../hooks/useEnvironment';
import type { ThemeId } from '../../storage/settings';
import { KEYBOARD_THEMES } from '../../styles/keyboardThemes';

const KEY_ROWS = [
  ['key', 'key', 'key', 'key', 'key'],
  ['functionKey', 'key', 'key', 'key', 'functionKey'],
  ['functionKey', 'space', 'accentFill'],
] as const;

export function ThemeSwatch({ themeId }: { themeId: ThemeId }) {
  const colors = useColors();
  const palette = KEYBOARD_THEMES[themeId][useEnvironment().colorScheme];
  return (
    <View
      style={[
        styles.swatch,
        { backgroundColor: palette.background, borderColor: colors.separator },
      ]}
    >
      {KEY_ROWS.map((keys, row) => (
        <View key={row} style={styles.row}>
          {keys.map((key, column) => (
            <View
              key={column}
              style={[
                styles.key,
                key === 'space' && styles.space,
                { backgroundColor: palette[key === 'space' ? 'key' : key] },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    gap: 3,
    padding: 6,
    borderRadius: 10,
    borderWidth: StyleSheet.hairlineWidth,
  },
  row: { flexDirection: 'row', gap: 3 },
  key: { flex: 1, height: 11, borderRadius: 3 },
  space: { flex: 3.4 },
});
