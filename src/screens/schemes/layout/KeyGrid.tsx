import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { useColors } from '../../../hooks/useColors';
import { useStrings } from '../../../hooks/useStrings';
import {
  positionKeys,
  type PositionedKey,
} from '../../../keyboard/layout/keyGeometry';
import type { Layout } from '../../../keyboard/layout/Layout';
import { layoutEditorStrings } from '../../../localization/layoutEditorStrings';
import type { LayoutKey } from '../../../storage/models';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { countGraphemes } from '../../../text/graphemes';

const ROW_HEIGHT = 50;
const KEY_GAP = 4;
const LABEL_SIZE = 17;

interface KeyGridProps {
  layout: Layout;
  defaultLayout: Layout;
  customKeys: readonly LayoutKey[];
  onSelectKey(key: LayoutKey): void;
}

function KeyCap({
  gridKey,
  isCustom,
}: {
  gridKey: PositionedKey;
  isCustom: boolean;
}) {
  const colors = useColors();
  const fittingSize = gridKey.frame.width / countGraphemes(gridKey.label);
  const textProps = { numberOfLines: 1, allowFontScaling: false };
  return (
    <View
      style={[
        styles.cap,
        { backgroundColor: isCustom ? colors.primaryFill : colors.primaryTint },
      ]}
    >
      <AppText
        {...textProps}
        tone={isCustom ? 'onPrimary' : 'secondary'}
        style={styles.hint}
      >
        {gridKey.swipeOutput}
      </AppText>
      <AppText
        {...textProps}
        variant="body"
        tone={isCustom ? 'onPrimary' : 'text'}
        style={{ fontSize: Math.min(LABEL_SIZE, Math.floor(fittingSize)) }}
      >
        {gridKey.label}
      </AppText>
    </View>
  );
}

/** Function keys cannot be edited and are drawn blank. */
export function KeyGrid({
  layout,
  defaultLayout,
  customKeys,
  onSelectKey,
}: KeyGridProps) {
  const colors = useColors();
  const strings = useStrings(layoutEditorStrings);
  const [width, setWidth] = useState(0);
  const height = layout.rows.length * ROW_HEIGHT;
  const keys = positionKeys(layout, {
    keysWidth: width,
    keysHeight: height,
    columnGap: KEY_GAP,
    rowGap: KEY_GAP,
  });
  const renderKey = (key: PositionedKey) => {
    const { row, col, label, output, swipeOutput } = key;
    const cellStyle = [styles.cell, key.cell];
    return defaultLayout.rows[row][col].type === 'character' ? (
      <Touchable
        key={`${row},${col}`}
        aria-label={strings.editKey(label)}
        onPress={() => onSelectKey({ row, col, label, output, swipeOutput })}
        style={cellStyle}
      >
        <KeyCap
          gridKey={key}
          isCustom={customKeys.some(
            custom => custom.row === row && custom.col === col,
          )}
        />
      </Touchable>
    ) : (
      <View key={`${row},${col}`} style={cellStyle}>
        <View style={[styles.cap, { backgroundColor: colors.controlFill }]} />
      </View>
    );
  };
  return (
    <Card style={styles.card}>
      <View
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && keys.map(renderKey)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  cell: { position: 'absolute', padding: KEY_GAP / 2 },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  hint: { height: 13, fontSize: 10, lineHeight: 13 },
});
