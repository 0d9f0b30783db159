import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PushedScreen } from '../../components/PushedScreen';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useStrings } from '../../hooks/useStrings';
import { setupStrings } from '../../localization/setupStrings';
import { SPACING } from '../../styles/metrics';
import { SetupButton } from './SetupButton';
import { SetupSteps } from './SetupSteps';

const FULL_ACCESS_USES = [
  { id: 'ai', icon: 'sparkles-outline', accent: 'violet' },
  { id: 'paste', icon: 'clipboard-outline', accent: 'amber' },
  { id: 'haptics', icon: 'pulse', accent: 'cyan' },
  { id: 'statistics', icon: 'stats-chart-outline', accent: 'green' },
] as const;

export function SetupGuideScreen() {
  const { platform } = useAppServices();
  const strings = useStrings(setupStrings);
  return (
    <PushedScreen title={strings.title} footer={<SetupButton />}>
      <Card>
        <SetupSteps />
      </Card>
      {platform === 'ios' && (
        <Card title={strings.fullAccessTitle}>
          <AppText tone="secondary">{strings.fullAccessIntroduction}</AppText>
          {FULL_ACCESS_USES.map(({ id, icon, accent }) => (
            <View key={id} style={styles.use}>
              <IconTile icon={icon} accent={accent} size={28} />
              <AppText style={styles.useText}>
                {strings.fullAccessUses[id]}
              </AppText>
            </View>
          ))}
        </Card>
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  use: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  useText: { flex: 1 },
});
