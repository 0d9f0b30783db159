import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import { setupStrings } from '../../localization/setupStrings';
import { SPACING } from '../../styles/metrics';
import {
  SettingsIllustration,
  type IllustratedRow,
} from './SettingsIllustration';

function useIllustrations(): IllustratedRow[][] {
  const { platform } = useAppServices();
  const { appName } = useStrings(commonStrings);
  const labels = useStrings(setupStrings).systemLabels;
  const enableRow: IllustratedRow = {
    label: appName,
    accessory: 'switchOn',
    isTarget: true,
  };
  const pickerRows: IllustratedRow[] = [
    { label: labels.otherKeyboard, icon: 'globe-outline' },
    {
      label: appName,
      icon: 'globe-outline',
      accessory: 'check',
      isTarget: true,
    },
  ];
  return platform === 'ios'
    ? [
        [
          { label: labels.search, icon: 'search', accessory: 'chevron' },
          {
            label: labels.keyboards,
            icon: 'keypad',
            accessory: 'chevron',
            isTarget: true,
          },
        ],
        [enableRow, { label: labels.allowFullAccess, accessory: 'switchOff' }],
        pickerRows,
      ]
    : [
        [{ label: labels.otherKeyboard, accessory: 'switchOn' }, enableRow],
        [
          { label: labels.attention, icon: 'information-circle-outline' },
          { label: labels.confirm, accessory: 'check', isTarget: true },
        ],
        pickerRows,
      ];
}

export function SetupSteps() {
  const { platform } = useAppServices();
  const steps = useStrings(setupStrings).steps[platform];
  const illustrations = useIllustrations();
  return (
    <View style={styles.steps}>
      {steps.map((text, index) => (
        <View key={text} style={styles.step}>
          <IconTile glyph={String(index + 1)} size={28} />
          <View style={styles.content}>
            <AppText>{text}</AppText>
            <SettingsIllustration rows={illustrations[index]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.sm, paddingTop: 3 },
});
