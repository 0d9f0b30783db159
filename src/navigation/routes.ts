import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { LayoutId } from '../storage/models';

export type TabParameters = {
  Home: undefined;
  Schemes: undefined;
  Tools: undefined;
  Ai: undefined;
  Stats: undefined;
};

export type StackParameters = {
  Tabs: NavigatorScreenParams<TabParameters>;
  SetupGuide: undefined;
  TypingGuide: undefined;
  About: undefined;
  Privacy: undefined;
  Licences: undefined;
  SchemeDetail: { schemeId: string };
  LayoutEditor: { schemeId: string; layoutId: LayoutId };
  Dictionary: { schemeId: string };
  ChordMappings: undefined;
  BufferTools: undefined;
  ShortcutBar: undefined;
  TimedInsertion: undefined;
  Appearance: undefined;
  Translation: undefined;
  ClipboardHistory: undefined;
  UserPhrases: undefined;
  LearnedWords: undefined;
  Backup: undefined;
  AiProvider: undefined;
  /** Without `presetId`, the screen creates a preset. */
  AiPreset: { presetId?: string };
  StatsCard: undefined;
};

export type ScreenProps<Name extends keyof StackParameters> = StackScreenProps<
  StackParameters,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParameters {}
  }
}
