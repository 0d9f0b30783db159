import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEnvironment } from '../hooks/useEnvironment';
import { AiPresetScreen } from '../screens/ai/AiPresetScreen';
import { AiProviderScreen } from '../screens/ai/AiProviderScreen';
import { AboutScreen } from '../screens/home/AboutScreen';
import { LicencesScreen } from '../screens/home/LicencesScreen';
import { PrivacyScreen } from '../screens/home/PrivacyScreen';
import { SetupGuideScreen } from '../screens/home/SetupGuideScreen';
import { TypingGuideScreen } from '../screens/home/TypingGuideScreen';
import { TranslationScreen } from '../screens/tools/translation/TranslationScreen';
import type { StackParameters } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParameters>();

function renderInBoundary({ children }: { children: ReactNode }) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

export function RootNavigator() {
  const { prefersReducedMotion } = useEnvironment();
  return (
    <Stack.Navigator
      detachInactiveScreens={false}
      screenOptions={{
        headerShown: false,
        animation: prefersReducedMotion ? 'fade' : 'slide_from_right',
        cardStyle: styles.card,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenLayout={renderInBoundary}>
        <Stack.Screen name="SetupGuide" component={SetupGuideScreen} />
        <Stack.Screen name="TypingGuide" component={TypingGuideScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="Translation" component={TranslationScreen} />
        <Stack.Screen name="AiProvider" component={AiProviderScreen} />
        <Stack.Screen name="AiPreset" component={AiPresetScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
