import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PushedScreen } from '../../components/PushedScreen';
import { useStrings } from '../../hooks/useStrings';
import { privacyStrings } from '../../localization/privacyStrings';
import { SPACING } from '../../styles/metrics';

const TOPICS = [
  { id: 'offline', icon: 'phone-portrait-outline', accent: 'green' },
  { id: 'ai', icon: 'sparkles-outline', accent: 'violet' },
  { id: 'clipboard', icon: 'clipboard-outline', accent: 'amber' },
  { id: 'learning', icon: 'school-outline', accent: 'cyan' },
  { id: 'passwords', icon: 'lock-closed-outline', accent: 'blue' },
] as const;

export function PrivacyScreen() {
  const { title, topics } = useStrings(privacyStrings);
  return (
    <PushedScreen title={title}>
      {TOPICS.map(({ id, icon, accent }) => (
        <Card key={id} style={styles.card}>
          <IconTile icon={icon} accent={accent} />
          <View style={styles.texts}>
            <AppText role="heading" variant="heading">
              {topics[id].title}
            </AppText>
            <AppText tone="secondary">{topics[id].detail}</AppText>
          </View>
        </Card>
      ))}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: SPACING.xs },
});
