import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { IconTile, type TileAppearance } from './IconTile';
import {
  SegmentedControl,
  type SegmentedControlProps,
} from './SegmentedControl';

interface SegmentedRowProps<Value>
  extends
    TileAppearance,
    Pick<SegmentedControlProps<Value>, 'options' | 'value' | 'onChange'> {
  title: string;
}

/** The control wraps below the title when both do not fit on one line. */
export function SegmentedRow<Value extends string | number>({
  title,
  icon,
  glyph,
  accent,
  ...controlProps
}: SegmentedRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <IconTile icon={icon} glyph={glyph} accent={accent} />
        <AppText variant="body" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} label={title} isFullWidth />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  heading: {
    // On a shared line the heading takes the free width; on a line of its own the control does.
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flexShrink: 1 },
  control: { flexGrow: 1 },
});
