import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useSchemes } from '../../hooks/useAppState';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStoredData } from '../../hooks/useStoredData';
import { useStrings } from '../../hooks/useStrings';
import { homeStrings } from '../../localization/homeStrings';
import { navigationStrings } from '../../localization/navigationStrings';
import { TAB_ICON_NAMES } from '../../navigation/TabIcon';
import { formatLocalDate } from '../../storage/formatLocalDate';
import type { AppStorage } from '../../storage/repositories';
import { SPACING } from '../../styles/metrics';

const LINKS = [
  { tabName: 'Schemes', accent: 'blue' },
  { tabName: 'Tools', accent: 'cyan' },
  { tabName: 'Ai', accent: 'violet' },
  { tabName: 'Stats', accent: 'green' },
] as const;

function readOverview(storage: AppStorage) {
  return {
    providerName: storage.ai.getProvider()?.name,
    dailyStats: storage.statistics.listDailyStats(),
  };
}

function useCaptions() {
  const { scheduler } = useAppServices();
  const { language } = useEnvironment();
  const strings = useStrings(homeStrings);
  const schemes = useSchemes();
  const { providerName, dailyStats } = useStoredData(readOverview);
  const today = formatLocalDate(scheduler.getTime());
  const todayCount =
    dailyStats.find(({ date }) => date === today)?.characterCount ?? 0;
  return {
    Schemes: strings.activeSchemeCount(
      schemes.filter(scheme => scheme.active).length,
    ),
    Tools: strings.toolsSummary,
    Ai: providerName ?? strings.aiNotConfigured,
    Stats: strings.todayCount(todayCount.toLocaleString(language)),
  };
}

export function TabLinks() {
  const navigation = useNavigation();
  const { tabs } = useStrings(navigationStrings);
  const captions = useCaptions();
  return (
    <View style={styles.grid}>
      {LINKS.map(({ tabName, accent }) => (
        <Touchable
          key={tabName}
          style={styles.link}
          onPress={() => navigation.navigate('Tabs', { screen: tabName })}
        >
          <Card style={styles.card}>
            <IconTile
              icon={`${TAB_ICON_NAMES[tabName]}-outline`}
              accent={accent}
            />
            <View style={styles.texts}>
              <AppText variant="body">{tabs[tabName]}</AppText>
              <AppText variant="caption" tone="secondary" numberOfLines={2}>
                {captions[tabName]}
              </AppText>
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  link: { flexBasis: '45%', flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1 },
});
