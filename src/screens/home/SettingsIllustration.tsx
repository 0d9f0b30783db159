import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../styles/metrics';

export interface IllustratedRow {
  label: string;
  icon?: IconName;
  accessory?: 'chevron' | 'check' | 'switchOn' | 'switchOff';
  /** The row that the step asks the user to tap. */
  isTarget?: boolean;
}

function Accessory({
  kind,
}: {
  kind: NonNullable<IllustratedRow['accessory']>;
}) {
  const colors = useColors();
  if (kind === 'chevron') {
    return (
      <Icon name="chevron-forward" size={14} color={colors.secondaryText} />
    );
  }
  if (kind === 'check') {
    return (
      <Icon name="checkmark-circle" size={18} color={colors.primaryText} />
    );
  }
  const isOn = kind === 'switchOn';
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primaryFill : colors.switchTrack },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onPrimaryFill }]} />
    </View>
  );
}

/** A simplified drawing of a system settings page. The step's text describes it for screen readers. */
export function SettingsIllustration({
  rows,
}: {
  rows: readonly IllustratedRow[];
}) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.page, { backgroundColor: colors.controlFill }]}
    >
      {rows.map(({ label, icon, accessory, isTarget }) => (
        <View
          key={label}
          style={[
            styles.row,
            {
              backgroundColor: colors.card,
              borderColor: isTarget ? colors.primaryText : colors.card,
            },
          ]}
        >
          {icon && (
            <Icon
              name={icon}
              size={16}
              color={isTarget ? colors.primaryText : colors.secondaryText}
            />
          )}
          <AppText
            variant={isTarget ? 'label' : 'caption'}
            tone={isTarget ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          {accessory && <Accessory kind={accessory} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xs, padding: SPACING.sm, borderRadius: RADIUS.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
  },
  label: { flex: 1 },
  track: { width: 30, padding: 2, borderRadius: 9 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 14, height: 14, borderRadius: 7 },
});
