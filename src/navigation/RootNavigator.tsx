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
import { ChordMappingsScreen } from '../screens/schemes/chords/ChordMappingsScreen';
import { DictionaryScreen } from '../screens/schemes/dictionary/DictionaryScreen';
import { LayoutEditorScreen } from '../screens/schemes/layout/LayoutEditorScreen';
import { SchemeDetailScreen } from '../screens/schemes/SchemeDetailScreen';
import { StatsCardScreen } from '../screens/stats/StatsCardScreen';
import { AppearanceScreen } from '../screens/tools/AppearanceScreen';
import { BufferToolsScreen } from '../screens/tools/BufferToolsScreen';
import { BackupScreen } from '../screens/tools/data/BackupScreen';
import { ClipboardHistoryScreen } from '../screens/tools/data/ClipboardHistoryScreen';
import { LearnedWordsScreen } from '../screens/tools/data/LearnedWordsScreen';
import { UserPhrasesScreen } from '../screens/tools/data/UserPhrasesScreen';
import { ShortcutBarScreen } from '../screens/tools/ShortcutBarScreen';
import { TimedInsertionScreen } from '../screens/tools/TimedInsertionScreen';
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
        <Stack.Screen name="SchemeDetail" component={SchemeDetailScreen} />
        <Stack.Screen name="LayoutEditor" component={LayoutEditorScreen} />
        <Stack.Screen name="Dictionary" component={DictionaryScreen} />
        <Stack.Screen name="ChordMappings" component={ChordMappingsScreen} />
        <Stack.Screen name="BufferTools" component={BufferToolsScreen} />
        <Stack.Screen name="ShortcutBar" component={ShortcutBarScreen} />
        <Stack.Screen name="TimedInsertion" component={TimedInsertionScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="Translation" component={TranslationScreen} />
        <Stack.Screen
          name="ClipboardHistory"
          component={ClipboardHistoryScreen}
        />
        <Stack.Screen name="UserPhrases" component={UserPhrasesScreen} />
        <Stack.Screen name="LearnedWords" component={LearnedWordsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="AiProvider" component={AiProviderScreen} />
        <Stack.Screen name="AiPreset" component={AiPresetScreen} />
        <Stack.Screen name="StatsCard" component={StatsCardScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
