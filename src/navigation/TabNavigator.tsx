import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../hooks/useColors';
import { useStrings } from '../hooks/useStrings';
import { navigationStrings } from '../localization/navigationStrings';
import { AiScreen } from '../screens/ai/AiScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SchemesScreen } from '../screens/schemes/SchemesScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import type { TabParameters } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TAB_ICON_SIZE, TabIcon } from './TabIcon';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<TabParameters>();

function renderInBoundary({
  route,
  children,
}: {
  route: { name: keyof TabParameters };
  children: ReactNode;
}) {
  return <ScreenBoundary tabName={route.name}>{children}</ScreenBoundary>;
}

function createIconRenderer(tabName: keyof TabParameters) {
  return ({ focused }: { focused: boolean }) => (
    <TabIcon tabName={tabName} isFocused={focused} />
  );
}

export function TabNavigator() {
  const colors = useColors();
  const strings = useStrings(navigationStrings);
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      detachInactiveScreens={false}
      screenLayout={renderInBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: strings.tabs[route.name],
        tabBarAccessibilityLabel: strings.tabs[route.name],
        tabBarIcon: createIconRenderer(route.name),
        tabBarIconStyle: TAB_ICON_SIZE,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Schemes" component={SchemesScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Ai" component={AiScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2 },
  label: {
    marginTop: 2,
    fontFamily: 'System',
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
  },
});
