import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { useColors } from '../hooks/useColors';
import type { TabParameters } from './routes';

export const TAB_ICON_NAMES = {
  Home: 'home',
  Schemes: 'keypad',
  Tools: 'construct',
  Ai: 'sparkles',
  Stats: 'stats-chart',
} as const;

export const TAB_ICON_SIZE = { width: 54, height: 30 };

interface TabIconProps {
  tabName: keyof TabParameters;
  isFocused: boolean;
}

export function TabIcon({ tabName, isFocused }: TabIconProps) {
  const colors = useColors();
  const iconName = TAB_ICON_NAMES[tabName];
  return (
    <View
      style={[
        styles.pill,
        isFocused && { backgroundColor: colors.primaryFill },
      ]}
    >
      <Icon
        name={isFocused ? iconName : `${iconName}-outline`}
        color={isFocused ? colors.onPrimaryFill : colors.secondaryText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...TAB_ICON_SIZE,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
