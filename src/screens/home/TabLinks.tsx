import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useSchemes } from '../../hooks/useAppState';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStoredData } from '../../hooks/useStoredData';
import { useStrings } from '../../hooks/useStrings';
import { homeStrings } from '../../localization/homeStrings';
import { navigationStrings } from '../../localization/navigationStrings';
import { TAB_ICON_NAMES } from '../../navigation/TabIcon';
import type { AppStorage } from '../../storage/repositories';
import { SPACING } from '../../styles/metrics';
import { useStatisticsSummary } from '../stats/useStatisticsSummary';

const LINKS = [
  { tabName: 'Schemes', accent: 'blue' },
  { tabName: 'Tools', accent: 'cyan' },
  { tabName: 'Ai', accent: 'violet' },
  { tabName: 'Stats', accent: 'green' },
] as const;

const getProvider = (storage: AppStorage) => storage.ai.getProvider();

function useCaptions() {
  const { language } = useEnvironment();
  const strings = useStrings(homeStrings);
  const schemes = useSchemes();
  const provider = useStoredData(getProvider);
  const todayCount = useStatisticsSummary(1).today.characterCount;
  return {
    Schemes: strings.activeSchemeCount(
      schemes.filter(scheme => scheme.active).length,
    ),
    Tools: strings.toolsSummary,
    Ai: provider?.name ?? strings.aiNotConfigured,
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
