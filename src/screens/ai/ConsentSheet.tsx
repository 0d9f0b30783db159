import { StyleSheet, View } from 'react-native';
import { grantConsent } from '../../ai/access';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { useStorageWrite } from '../../hooks/useStoredData';
import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../localization/aiStrings';
import { commonStrings } from '../../localization/commonStrings';
import { RADIUS, SPACING } from '../../styles/metrics';

const POINTS = [
  { name: 'presets', icon: 'sparkles-outline' },
  { name: 'test', icon: 'pulse-outline' },
  { name: 'key', icon: 'key-outline' },
  { name: 'privacy', icon: 'shield-checkmark-outline' },
] as const;

interface ConsentSheetProps {
  isOpen: boolean;
  host: string;
  confirmLabel: string;
  /** Runs after the consent has been saved. */
  onGranted?(): void;
  onClose(): void;
}

export function ConsentSheet({
  isOpen,
  host,
  confirmLabel,
  onGranted,
  onClose,
}: ConsentSheetProps) {
  const { scheduler } = useAppServices();
  const colors = useColors();
  const strings = useStrings(aiStrings);
  const common = useStrings(commonStrings);
  const writeStorage = useStorageWrite();

  function confirmConsent() {
    const isSaved = writeStorage(storage =>
      grantConsent(storage.ai, host, scheduler.getTime()),
    );
    onClose();
    if (isSaved) {
      onGranted?.();
    }
  }

  return (
    <Sheet isOpen={isOpen} title={strings.consentTitle} onClose={onClose}>
      <View
        style={[
          styles.row,
          styles.host,
          { backgroundColor: colors.controlFill },
        ]}
      >
        <Icon name="lock-closed" size={18} color={colors.successText} />
        <AppText testID="consent-host" variant="heading" style={styles.text}>
          {host}
        </AppText>
      </View>
      {POINTS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon name={icon} color={colors.primaryText} />
          <AppText style={styles.text}>{strings.consentPoints[name]}</AppText>
        </View>
      ))}
      <Button
        label={confirmLabel}
        style={styles.confirm}
        onPress={confirmConsent}
      />
      <Button label={common.cancel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  host: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.md },
  text: { flex: 1, minWidth: 0 },
  confirm: { marginTop: SPACING.xs },
});
